import {BLOCK_SIZE, SAMPLE_RATE} from '../../src/audio/constants';

// Runs on the audio thread, and converts between render quanta and blocks in both directions.
const PROCESSOR_SOURCE = `
registerProcessor('blocks', class extends AudioWorkletProcessor {
  queue = [];
  playedCount = 0;
  captured = new Float32Array(${BLOCK_SIZE});
  capturedCount = 0;

  constructor() {
    super();
    this.port.onmessage = ({data}) => this.queue.push(data);
  }

  process([[input = []] = []], [[output]]) {
    for (const sample of input) {
      this.captured[this.capturedCount++] = sample;
      if (this.capturedCount === ${BLOCK_SIZE}) {
        this.capturedCount = 0;
        this.port.postMessage(this.captured);
      }
    }
    for (let index = 0; index < output.length && this.queue.length; index++) {
      output[index] = this.queue[0][this.playedCount++];
      if (this.playedCount === ${BLOCK_SIZE}) {
        this.playedCount = 0;
        this.queue.shift();
        this.port.postMessage(null);
      }
    }
    return true;
  }
});`;

async function openProcessor(onMessage) {
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  const moduleUrl = URL.createObjectURL(
    new Blob([PROCESSOR_SOURCE], {type: 'text/javascript'}),
  );
  await context.audioWorklet.addModule(moduleUrl);
  URL.revokeObjectURL(moduleUrl);
  const node = new AudioWorkletNode(context, 'blocks', {
    channelCount: 1,
    channelCountMode: 'explicit',
    outputChannelCount: [1],
  });
  node.port.onmessage = ({data}) => onMessage(data);
  node.connect(context.destination);
  return {
    context,
    node,
    async close() {
      node.port.onmessage = null;
      await context.close();
    },
  };
}

/** The computer's microphone and speakers, through Web Audio. */
export function createBrowserAudioDevice() {
  let microphone = null;
  let capture = null;
  let playback = null;
  let queuedBlockCount = 0;

  return {
    async startCapture(onBlock) {
      microphone = await navigator.mediaDevices.getUserMedia({
        audio: {noiseSuppression: false, autoGainControl: false},
      });
      capture = await openProcessor(onBlock);
      capture.context.createMediaStreamSource(microphone).connect(capture.node);
    },

    async stopCapture() {
      microphone.getTracks().forEach(track => track.stop());
      await capture.close();
    },

    async startPlayback(onBlockPlayed) {
      queuedBlockCount = 0;
      playback = await openProcessor(() => {
        queuedBlockCount--;
        onBlockPlayed();
      });
    },

    enqueuePlayback(block) {
      queuedBlockCount++;
      playback.node.port.postMessage(block);
    },

    stopPlayback: () => playback.close(),
    getQueuedBlockCount: () => queuedBlockCount,
  };
}
