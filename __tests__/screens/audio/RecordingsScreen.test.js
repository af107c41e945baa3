import {screen} from '@testing-library/react-native';
import {FREE_SPACE_INTERVAL_MS} from '../../../src/audio/recorder/createRecorder';
import {renderApplication} from '../../support/renderApplication';

const RECORD_SWITCH = 'Record my microphone';

async function openRecordings() {
  const app = await renderApplication();
  await app.navigate('Recordings');
  return {...app, getRecorderState: app.client.recorder.store.getState};
}

async function openWithRecording() {
  const app = await openRecordings();
  await app.press(RECORD_SWITCH);
  await app.advance(2900);
  await app.press(RECORD_SWITCH);
  return {
    ...app,
    recording: app.client.storage.recordings.store.getState().items[0],
  };
}

test('the recorder is off and empty on a fresh install', async () => {
  await openRecordings();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});

test('a finished recording is listed with its duration', async () => {
  await openWithRecording();

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('a running recording is visible on the tabs', async () => {
  const {press} = await openRecordings();
  await press(RECORD_SWITCH);

  await press('Back');

  expect(screen.getByText('REC')).toBeOnTheScreen();
});

test('switching to the other version keeps the position', async () => {
  const {press, advance, getRecorderState} = await openWithRecording();
  await press('Play raw');
  await advance(1500);

  await press('Play as heard');

  expect(getRecorderState().playback).toMatchObject({
    kind: 'processed',
    positionS: 1,
  });
});

test('a missing file is reported', async () => {
  const {press, services, recording} = await openWithRecording();
  await services.files.remove(recording.rawPath);

  await press('Play raw');

  expect(screen.getByText(/can't be played/)).toBeOnTheScreen();
});

test('the chosen version is shared', async () => {
  const {press, services, recording} = await openWithRecording();
  const shareFile = jest.spyOn(services.share, 'shareFile');
  await press(/^Share the recording/);

  await press(/as a WAV file/);

  expect(shareFile).toHaveBeenCalledWith({
    path: recording.rawPath,
    mimeType: 'audio/wav',
  });
});

test('deleting asks first and then removes the recording', async () => {
  const {press, services, recording} = await openWithRecording();
  await press(/^Delete the recording/);
  expect(await services.files.getSize(recording.rawPath)).not.toBeNull();

  await press('Delete');

  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});

test('a recorder stopped by low storage says why', async () => {
  const {press, advance, services} = await openRecordings();
  await press(RECORD_SWITCH);

  services.files.setFreeBytes(100e6);
  await advance(FREE_SPACE_INTERVAL_MS + 100);

  expect(screen.getByText(/Less than 200 MB is free/)).toBeOnTheScreen();
});

test('the recorder does not start without the microphone', async () => {
  const {press, services, getRecorderState} = await openRecordings();
  services.permissions.setAnswer('microphone', 'denied');

  await press(RECORD_SWITCH);

  expect(getRecorderState().isRecording).toBe(false);
  expect(
    screen.getByText('The recorder needs the microphone.'),
  ).toBeOnTheScreen();
});
