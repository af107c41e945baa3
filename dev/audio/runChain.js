import {createCaptureChain} from '../../src/audio/capture/captureChain';
import {DENOISER_DELAY_SAMPLES} from '../../src/audio/capture/DenoiserStream';
import {BLOCK_SIZE, SAMPLES_PER_MS} from '../../src/audio/constants';
import {concatenateSignals, generateSilence, splitBlocks} from './synthesis';

// Longer than the denoiser's delay plus the look-ahead.
const FLUSH_DURATION_S = 0.3;

/**
 * Runs a new capture chain over `samples` in voice activation.
 *
 * `denoised` precedes automatic gain control and the gate, and is aligned with
 * `samples`. `transmitted` joins the open blocks, and `transmittedSpansMs`
 * gives the input spans that they came from.
 */
export async function runChain(samples, {loadDenoiser, ...settings}) {
  const denoisedBlocks = [];
  const transmittedBlocks = [];
  const spans = [];
  let wasOpen = false;
  let denoiserDelay = DENOISER_DELAY_SAMPLES;
  const chain = createCaptureChain({
    loadDenoiser,
    // Offline processing has no deadline, so no stage is ever shed.
    getTimeMs: () => 0,
    onStatus({isDenoiserFailed}) {
      denoiserDelay = isDenoiserFailed ? 0 : DENOISER_DELAY_SAMPLES;
    },
    onDenoised: block => denoisedBlocks.push(block.slice()),
    onOutput(block, isOpen) {
      const end =
        denoisedBlocks.length * BLOCK_SIZE - chain.getDelaySampleCount();
      if (isOpen) {
        transmittedBlocks.push(block.slice());
        // A gate that reopens at once starts inside the previous span.
        const start = end - BLOCK_SIZE;
        if (!wasOpen && start > (spans.at(-1)?.end ?? -Infinity)) {
          spans.push({start, end});
        }
        spans.at(-1).end = end;
      }
      wasOpen = isOpen;
    },
  });
  chain.configure({...settings, useVoiceActivation: true});
  await chain.waitUntilIdle();
  const padded = concatenateSignals(samples, generateSilence(FLUSH_DURATION_S));
  for (const block of splitBlocks(padded)) {
    chain.pushBlock(block);
    await chain.waitUntilIdle();
  }
  await chain.close();

  const toMs = position =>
    Math.round(
      Math.min(samples.length, Math.max(0, position)) / SAMPLES_PER_MS,
    );
  return {
    denoised: joinBlocks(denoisedBlocks).slice(
      denoiserDelay,
      denoiserDelay + samples.length,
    ),
    transmitted: joinBlocks(transmittedBlocks),
    transmittedSpansMs: spans
      .map(({start, end}) => [toMs(start), toMs(end)])
      .filter(([startMs, endMs]) => startMs < endMs),
  };
}

/** A long file has more blocks than concatenateSignals can take as arguments. */
function joinBlocks(blocks) {
  const joined = new Float32Array(blocks.length * BLOCK_SIZE);
  blocks.forEach((block, index) => joined.set(block, index * BLOCK_SIZE));
  return joined;
}
