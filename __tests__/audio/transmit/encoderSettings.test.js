import fc from 'fast-check';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {getEncoderSettings} from '../../../src/audio/transmit/encoderSettings';
import {encodeTransmission} from '../../support/audioEngine';

test('stays within any bandwidth limit that Opus can meet', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 14000, max: 600000}),
      fc.nat(100),
      (maxBandwidth, lossPercent) => {
        const {bitrate, blocksPerPacket} = getEncoderSettings({
          maxBandwidth,
          lossPercent,
        });

        expect(bitrate + (40 * 8 * 100) / blocksPerPacket).toBeLessThanOrEqual(
          maxBandwidth,
        );
      },
    ),
    {seed: 1},
  );
});

test('uses 20 ms packets at the default limit of server 1.3', () => {
  expect(getEncoderSettings({maxBandwidth: 72000}).blocksPerPacket).toBe(2);
});

test('raises bitrate and FEC with the measured loss', () => {
  const clean = getEncoderSettings({maxBandwidth: 558000, lossPercent: 0});
  const lossy = getEncoderSettings({maxBandwidth: 558000, lossPercent: 15});

  expect(lossy.bitrate).toBeGreaterThan(clean.bitrate);
  expect(lossy.expectedLossPercent).toBe(15);
});

test('omits FEC under a limit that leaves no headroom for its variable bitrate', () => {
  const settings = getEncoderSettings({maxBandwidth: 20000, lossPercent: 15});

  expect(settings.expectedLossPercent).toBe(0);
});

test('sends FEC data before any loss is measured', async () => {
  // The second bit after the TOC byte of a 20 ms SILK or hybrid frame is its LBRR flag.
  const hasFec = ({opusData}) => (opusData[1] & 0x40) !== 0;

  const packets = encodeTransmission(
    await createWasmCodec(),
    readSpeechFixture(),
    {maxBandwidth: 72000, lossPercent: 0},
  );

  expect(packets.filter(hasFec).length).toBeGreaterThan(packets.length / 2);
});

test('leaves room on the tunnel for the backlog of a 3 s stall', () => {
  const {bitrate} = getEncoderSettings({maxBandwidth: 72000, isTunneled: true});

  // The server's window then holds 7.2 s of packets that arrived within 4.2 s.
  expect(((bitrate + 40 * 8 * 50) * 7.2) / 4.2).toBeLessThan(72000);
});
