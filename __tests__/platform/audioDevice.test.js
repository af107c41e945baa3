import {AudioContext, AudioRecorder} from 'react-native-audio-api';
import {createAudioDevice} from '../../src/platform/audioDevice';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioRecorder: jest.fn(),
}));

function mockRecorder(startResult = {status: 'success'}) {
  const recorder = {
    onAudioReady(options, callback) {
      recorder.deliver = numFrames =>
        callback({
          numFrames,
          buffer: {getChannelData: () => new Float32Array(numFrames)},
        });
      return {status: 'success'};
    },
    start: async () => startResult,
    stop: async () => ({status: 'success'}),
    clearOnAudioReady: jest.fn(),
  };
  AudioRecorder.mockReturnValue(recorder);
  return recorder;
}

function mockContext() {
  const queuedBlocks = [];
  const samples = new Float32Array(480);
  const source = {
    connect() {},
    start() {},
    enqueueBuffer: () => String(queuedBlocks.push(samples.slice()) - 1),
  };
  const context = {
    createBufferQueueSource: () => source,
    createBuffer: () => ({getChannelData: () => samples}),
    resume: jest.fn(),
    close: jest.fn(),
  };
  AudioContext.mockReturnValue(context);
  return {context, source, queuedBlocks};
}

test('delivers whole capture blocks only', async () => {
  const recorder = mockRecorder();
  const onBlock = jest.fn();
  await createAudioDevice().startCapture(onBlock);

  recorder.deliver(480);
  recorder.deliver(112);

  expect(onBlock.mock.calls).toEqual([[new Float32Array(480)]]);
});

test('discards a capture block that arrives after the stop', async () => {
  const recorder = mockRecorder();
  const onBlock = jest.fn();
  const device = createAudioDevice();
  await device.startCapture(onBlock);
  await device.stopCapture();

  recorder.deliver(480);

  expect(onBlock).not.toHaveBeenCalled();
});

test('rejects and unsubscribes when the recorder returns an error result', async () => {
  const recorder = mockRecorder({status: 'error', message: 'ErrorInternal'});

  await expect(createAudioDevice().startCapture(jest.fn())).rejects.toThrow(
    'ErrorInternal',
  );
  expect(recorder.clearOnAudioReady).toHaveBeenCalled();
});

test('enqueues only the samples of a subarray', async () => {
  const {queuedBlocks} = mockContext();
  const device = createAudioDevice();
  await device.startPlayback(jest.fn());

  device.enqueuePlayback(new Float32Array(960).fill(0.5, 480).subarray(480));

  expect(queuedBlocks).toEqual([new Float32Array(480).fill(0.5)]);
});

test('keeps the queue length right when an ended event is lost', async () => {
  const {source} = mockContext();
  const device = createAudioDevice();
  await device.startPlayback(jest.fn());
  for (let index = 0; index < 3; index++) {
    device.enqueuePlayback(new Float32Array(480));
  }

  source.onBufferEnded({bufferId: '1'});

  expect(device.getQueuedBlockCount()).toBe(1);
});

test('closes a context that cannot start', async () => {
  const {context} = mockContext();
  context.resume.mockRejectedValue(new Error('Failed to resume'));

  await expect(createAudioDevice().startPlayback(jest.fn())).rejects.toThrow(
    'Failed to resume',
  );
  expect(context.close).toHaveBeenCalled();
});
