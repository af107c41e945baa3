import {splitBlocks} from '../../../dev/audio/synthesis';
import {createFakeDenoiser} from '../../../dev/denoiser/fakeDenoiser';
import {createCaptureChain} from '../../../src/audio/capture/captureChain';

/** Returns a chain whose model has loaded, with its outputs and statuses recorded. */
export async function createTestChain({
  loadDenoiser = async () => createFakeDenoiser(),
  getTimeMs = () => 0,
  ...settings
} = {}) {
  const outputs = [];
  const statuses = [];
  const chain = createCaptureChain({
    loadDenoiser,
    getTimeMs,
    onOutput: (block, isOpen) => outputs.push({block: block.slice(), isOpen}),
    onStatus: status => statuses.push(status),
  });
  chain.configure({profile: 'helmet', ...settings});
  await chain.waitUntilIdle();

  async function pushSamples(samples) {
    splitBlocks(samples).forEach(chain.pushBlock);
    await chain.waitUntilIdle();
  }
  return {chain, outputs, statuses, pushSamples};
}
