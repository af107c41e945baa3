import fc from 'fast-check';
import {getEncoderSettings} from '../../../src/audio/transmit/encoderSettings';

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

test('keeps FEC on before any loss is measured', () => {
  expect(getEncoderSettings({}).expectedLossPercent).toBeGreaterThan(0);
});
