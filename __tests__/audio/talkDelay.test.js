import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {
  createTestEngine,
  createTone,
  findOnsetMs,
} from '../support/audioEngine';

const MAX_DELAY_MS = 180;
const NETWORK_DELAY_MS = 5;

test('push to talk with the denoiser is heard within 180 ms of simulated time', async () => {
  const codec = await createWasmCodec();
  const scheduler = createManualScheduler();
  const talker = await createTestEngine({codec, scheduler});
  const listener = await createTestEngine({codec, scheduler});
  talker.engine.on('packet', packet =>
    scheduler.setTimeout(
      () => listener.engine.receiveVoice('talker', packet),
      NETWORK_DELAY_MS,
    ),
  );
  await listener.listen(100);

  talker.engine.pressKey('test', 'hold');
  talker.speak(createTone(0.5));
  const delayMs = findOnsetMs(await listener.listen(500));

  expect(delayMs).toBeGreaterThan(0);
  expect(delayMs).toBeLessThanOrEqual(MAX_DELAY_MS);
});
