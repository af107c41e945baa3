import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {getPacketSampleCount} from '../../../src/audio/opusPacket';
import {
  createTestEngine,
  createTone,
  decodePackets,
  measureAudibleMs,
} from '../../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

const createCall = settings => createTestEngine({codec, settings});

async function createKeyedCall(style, settings) {
  const call = await createCall(settings);
  call.engine.pressKey('screen', style);
  await call.listen(200);
  return call;
}

describe('push to talk', () => {
  test('transmits nothing before a key press', async () => {
    const {speak, listen, packets} = await createCall();

    speak(createTone(1));
    await listen(1000);

    expect(packets).toEqual([]);
  });

  test('numbers 20 ms packets in 10 ms frames', async () => {
    const {packets} = await createKeyedCall('hold');

    const [first, second] = packets;
    expect(getPacketSampleCount(first.opusData)).toBe(960);
    expect(second.frameNumber - first.frameNumber).toBe(2);
  });

  test('sends the end of a word that follows the release', async () => {
    const {engine, speak, listen, packets} = await createKeyedCall('hold');

    speak(createTone(0.5));
    await listen(350);
    engine.releaseKey('screen');
    await listen(500);

    expect(
      measureAudibleMs(decodePackets(codec, packets)),
    ).toBeGreaterThanOrEqual(500);
  });

  test('ends with one terminator that holds Opus data', async () => {
    const {engine, listen, packets} = await createKeyedCall('hold');

    engine.releaseKey('screen');
    await listen(500);

    expect(packets.filter(packet => packet.isTerminator)).toEqual([
      packets.at(-1),
    ]);
    expect(getPacketSampleCount(packets.at(-1).opusData)).toBe(960);
  });

  test('restarts frame numbers after 5 s of silence', async () => {
    const {engine, listen, packets} = await createKeyedCall('hold');
    engine.releaseKey('screen');
    await listen(5500);

    engine.pressKey('screen', 'hold');
    await listen(20);

    expect(packets.at(-1).frameNumber).toBe(0);
  });

  test('sends 40 ms packets under a low bandwidth limit', async () => {
    const {engine, listen, packets} = await createKeyedCall('hold');

    engine.setLinkQuality({maxBandwidth: 32000, lossPercent: 0});
    await listen(100);

    expect(getPacketSampleCount(packets.at(-1).opusData)).toBe(1920);
  });
});

describe('the shared key', () => {
  test('stays keyed until every holding source releases', async () => {
    const {engine, getState} = await createKeyedCall('hold');

    engine.pressKey('remote', 'hold');
    engine.releaseKey('screen');

    expect(getState().isKeyed).toBe(true);
  });

  test('stays latched after the release of a toggle', async () => {
    const {engine, listen, getState} = await createKeyedCall('toggle');

    engine.releaseKey('screen');
    await listen(1000);

    expect(getState()).toMatchObject({isLatched: true, isTransmitting: true});
  });

  test.each(['toggle', 'hold'])(
    'ends a latch on a %s press and release from another source',
    async style => {
      const {engine, listen, getState} = await createKeyedCall('toggle');

      engine.pressKey('remote', style);
      engine.releaseKey('remote');
      await listen(300);

      expect(getState()).toMatchObject({isKeyed: false, isTransmitting: false});
    },
  );

  test('plays the key and unkey cues', async () => {
    const {engine, cues} = await createKeyedCall('hold', {cuesOn: true});

    engine.releaseKey('screen');

    expect(cues).toEqual(['key', 'unkey']);
  });

  test('keeps cues out of the transmission', async () => {
    const {packets} = await createKeyedCall('hold', {cuesOn: true});

    expect(measureAudibleMs(decodePackets(codec, packets))).toBe(0);
  });

  test.each([
    ['muted', engine => engine.setMuted(true)],
    ['deafened', engine => engine.setDeafened(true)],
    ['unheard by any session', engine => engine.setCanTransmit(false)],
  ])('answers a press with the blocked cue while %s', async (_, block) => {
    const {engine, listen, cues, packets} = await createCall();
    block(engine);

    engine.pressKey('screen', 'hold');
    await listen(100);

    expect({cues, packets}).toEqual({cues: ['blocked'], packets: []});
  });

  test('ends the transmission at once on mute', async () => {
    const {engine, packets, getState} = await createKeyedCall('toggle');

    engine.setMuted(true);

    expect(packets.at(-1).isTerminator).toBe(true);
    expect(getState()).toMatchObject({isKeyed: false, isTransmitting: false});
  });

  test('resumes a latched transmission after a reconnect', async () => {
    const {engine, listen, getState} = await createKeyedCall('toggle');
    engine.setCanTransmit(false);
    await listen(1000);

    engine.setCanTransmit(true);
    await listen(100);

    expect(getState().isTransmitting).toBe(true);
  });

  test('unlatches when the call ends', async () => {
    const {endCall, getState} = await createKeyedCall('toggle');

    endCall();

    expect(getState()).toMatchObject({isKeyed: false, isTransmitting: false});
  });
});

describe('hands-free modes', () => {
  test('transmits continuously with an open microphone', async () => {
    const {listen, packets} = await createCall({mode: 'open'});

    await listen(1020);

    expect(packets).toHaveLength(50);
  });

  test('transmits a whole sentence in voice activation, then stops', async () => {
    const {speak, listen, packets} = await createCall({mode: 'vad'});
    const speech = readSpeechFixture();
    await listen(1000);

    speak(speech);
    await listen(5000);

    expect(packets.at(-1).isTerminator).toBe(true);
    expect(measureAudibleMs(decodePackets(codec, packets))).toBeGreaterThan(
      0.9 * measureAudibleMs(speech),
    );
  });

  test('transmits on a key press in voice activation without speech', async () => {
    const {engine, listen, getState} = await createCall({mode: 'vad'});
    await listen(500);

    engine.pressKey('remote', 'hold');
    await listen(20);

    expect(getState().isTransmitting).toBe(true);
  });

  test('keeps speech from before an unmute out of the look-ahead', async () => {
    const {engine, speak, listen, packets} = await createCall({mode: 'vad'});
    engine.setMuted(true);
    await listen(500);
    speak(createTone(0.3));
    await listen(320);

    engine.setMuted(false);
    await listen(1500);

    expect(measureAudibleMs(decodePackets(codec, packets))).toBe(0);
  });
});
