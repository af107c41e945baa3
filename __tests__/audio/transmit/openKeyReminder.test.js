import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {OPEN_KEY_REMINDER_MS} from '../../../src/audio/transmit/createTransmitter';
import {createTestEngine, createTone} from '../../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

async function createKeyedCall({style = 'toggle', ...settings} = {}) {
  const call = await createTestEngine({codec, settings});
  call.engine.pressKey('remote', style);
  return call;
}

test('reminds after 60 s latched without speech', async () => {
  const {listen, cues} = await createKeyedCall();
  await listen(OPEN_KEY_REMINDER_MS - 1000);
  expect(cues).toEqual([]);

  await listen(1000);

  expect(cues).toEqual(['openKey']);
});

test('restarts the 60 s on speech', async () => {
  const {speak, listen, cues} = await createKeyedCall();
  await listen(OPEN_KEY_REMINDER_MS - 1000);

  speak(createTone(0.5));
  await listen(5000);

  expect(cues).toEqual([]);
});

test.each([{style: 'hold'}, {openKeyReminderOn: false}])(
  'stays quiet with %j',
  async options => {
    const {listen, cues} = await createKeyedCall(options);

    await listen(OPEN_KEY_REMINDER_MS + 1000);

    expect(cues).toEqual([]);
  },
);
