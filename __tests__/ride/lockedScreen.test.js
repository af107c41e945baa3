import {concatenateSignals, splitBlocks} from '../../dev/audio/synthesis';
import {ALPINE_HOST} from '../../dev/fakeMumble';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createScheduledAudioDevice} from '../../dev/standIns/scheduledAudioDevice';
import {
  createTone,
  decodePackets,
  measureAudibleMs,
} from '../support/audioEngine';
import {createTestRide} from '../support/createTestRide';

const [TONE_BLOCK] = splitBlocks(createTone(0.01));

afterEach(() => jest.useRealTimers());

/** Joins a call, then locks the screen and freezes every JS timer, as a phone may. */
async function joinAndLock() {
  const scheduler = createManualScheduler();
  const playedBlocks = [];
  const audioDevice = createScheduledAudioDevice({
    scheduler,
    readInput: block => block.set(TONE_BLOCK),
    writeOutput: block => playedBlocks.push(block),
  });
  const phone = await createTestRide({scheduler, audioDevice});
  await phone.addBinding();
  jest.useFakeTimers();
  await phone.joinRide();
  phone.appState.setForeground(false);
  const {controls, remoteInput, advance, services} = phone;

  return {
    ...phone,

    async measureHeardMs() {
      playedBlocks.length = 0;
      await advance(controls.speak(ALPINE_HOST, 'Ana', 2000) + 500);
      return measureAudibleMs(concatenateSignals(...playedBlocks));
    },

    async measureSentMs() {
      controls.clearRecords();
      remoteInput.pressKey();
      await advance(1000);
      remoteInput.releaseKey();
      await advance(500);
      return measureAudibleMs(
        decodePackets(services.codec, controls.getReceivedVoice()),
      );
    },
  };
}

test('acceptance check 12: audio continues both ways with the screen locked and JS timers frozen', async () => {
  const {advance, measureHeardMs, measureSentMs, getNotification, cues} =
    await joinAndLock();

  await advance(35000);

  expect(cues).not.toContain('linkLost');
  expect(getNotification()).not.toBeNull();
  expect(await measureHeardMs()).toBeGreaterThan(1000);
  expect(await measureSentMs()).toBeGreaterThan(900);
  expect(jest.getTimerCount()).toBe(0);
});

test('a dropped link reconnects with the screen locked and JS timers frozen', async () => {
  const {advance, controls, measureSentMs, getNotification} =
    await joinAndLock();
  controls.setUnreachable(ALPINE_HOST, true);
  controls.dropLink(ALPINE_HOST);
  await advance(12000);

  controls.setUnreachable(ALPINE_HOST, false);
  await advance(10000);

  expect(getNotification().title).toBe('Sunday ride · Ready');
  expect(await measureSentMs()).toBeGreaterThan(900);
});

test('audio returns both ways after a phone call with the screen locked', async () => {
  const {advance, audioSession, measureHeardMs, measureSentMs} =
    await joinAndLock();
  audioSession.startPhoneCall();
  await advance(5000);

  audioSession.endPhoneCall();
  await advance(500);

  expect(await measureHeardMs()).toBeGreaterThan(1000);
  expect(await measureSentMs()).toBeGreaterThan(900);
});
