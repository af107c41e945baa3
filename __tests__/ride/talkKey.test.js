import {ALPINE_HOST} from '../../dev/fakeMumble';
import {createTestRide} from '../support/createTestRide';

async function joinWithOpenMicrophone(options) {
  const phone = await createTestRide(options);
  await phone.storage.audioSettings.update({mode: 'open'});
  await phone.ride.floating.setEnabled(true);
  await phone.addBinding();
  await phone.joinRide();
  await phone.advance(500);
  return {
    ...phone,
    async tapRemote() {
      phone.remoteInput.pressKey();
      phone.remoteInput.releaseKey();
      await phone.advance(500);
    },
  };
}

describe('with an open microphone', () => {
  test('a remote press ends the transmission with the unkey cue', async () => {
    const {tapRemote, getEngineState, cues} = await joinWithOpenMicrophone();

    await tapRemote();

    expect(getEngineState().isTransmitting).toBe(false);
    expect(cues).toEqual(['unkey']);
  });

  test('a second remote press resumes the transmission with the key cue', async () => {
    const {tapRemote, getEngineState, cues} = await joinWithOpenMicrophone();

    await tapRemote();
    await tapRemote();

    expect(getEngineState().isTransmitting).toBe(true);
    expect(cues).toEqual(['unkey', 'key']);
  });

  test('unmuting while no server can hear plays the blocked cue, not the key cue', async () => {
    const {tapRemote, controls, cues} = await joinWithOpenMicrophone();
    controls.setServerMute(ALPINE_HOST, true);
    await tapRemote();

    await tapRemote();

    expect(cues.at(-1)).toBe('blocked');
  });

  test('the overlay button mutes', async () => {
    const {floatingWindow, advance, getWindowContent} =
      await joinWithOpenMicrophone();

    floatingWindow.emit('talkDown');
    floatingWindow.emit('talkUp');
    await advance(500);

    expect(getWindowContent().status).toBe('Muted');
  });

  test('Picture in Picture says that play mutes, then that it unmutes', async () => {
    const {floatingWindow, advance, getWindowContent} =
      await joinWithOpenMicrophone({platform: 'ios'});
    expect(getWindowContent().buttonLabel).toBe('Tap play to mute');

    floatingWindow.emit('talkToggle');
    await advance(500);

    expect(getWindowContent().buttonLabel).toBe('Tap play to unmute');
  });

  test('the notification has no talk action', async () => {
    const {getNotification} = await joinWithOpenMicrophone();

    expect(getNotification().actions.map(({id}) => id)).toEqual([
      'mute',
      'disconnect',
    ]);
  });
});
