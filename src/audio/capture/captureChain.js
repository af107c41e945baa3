import {BLOCK_SIZE} from '../constants';
import {BlockSequencer} from './BlockSequencer';
import {Diagnostics} from './Diagnostics';
import {BLOCK_BUDGET_MS, LoadMonitor} from './LoadMonitor';
import {AutoProfile, PROFILES} from './profiles';
import {SignalPath} from './SignalPath';

const DEFAULT_SETTINGS = {
  profile: 'auto',
  vadMarginDb: 9,
  useVoiceActivation: false,
};
const PROFILE_BEFORE_AUTO_CHOICE = 'highway';

/**
 * Turns microphone blocks into blocks to transmit; docs/audio.md describes the stages.
 *
 * @param {object} dependencies
 * @param {() => Promise<import('./DenoiserStream').DenoiserModel>} dependencies.loadDenoiser
 * @param {() => number} dependencies.getTimeMs
 * @param {(block: Float32Array, isOpen: boolean) => void} dependencies.onOutput
 *   Called once per pushed block, in order. `block` is valid only during the call.
 * @param {(status: {autoChosen: ?string, disabledStages: string[], isDenoiserFailed: boolean}) => void} [dependencies.onStatus]
 * @param {(block: Float32Array) => void} [dependencies.onDenoised]
 *   Receives each block before automatic gain control and the look-ahead.
 */
export function createCaptureChain({
  loadDenoiser,
  getTimeMs,
  onOutput,
  onStatus,
  onDenoised,
}) {
  const loadMonitor = new LoadMonitor();
  const autoProfile = new AutoProfile();
  const sequencer = new BlockSequencer(processBlock);
  let settings = DEFAULT_SETTINGS;
  let path = new SignalPath();
  let diagnostics = null;
  let model = null;
  let isDenoiserFailed = false;
  let isClosed = false;
  let status = getStatus();
  const modelLoading = loadModel();

  async function loadModel() {
    try {
      model = await loadDenoiser();
    } catch {
      isDenoiserFailed = true;
    }
    publishStatus();
  }

  function getStatus() {
    return {
      autoChosen: settings.profile === 'auto' ? autoProfile.chosenName : null,
      disabledStages: loadMonitor.disabledStages,
      isDenoiserFailed,
    };
  }

  function publishStatus() {
    const next = getStatus();
    const hasChanged =
      next.autoChosen !== status.autoChosen ||
      next.disabledStages !== status.disabledStages ||
      next.isDenoiserFailed !== status.isDenoiserFailed;
    if (hasChanged && !isClosed) {
      status = next;
      onStatus?.(status);
    }
  }

  function getProfile() {
    const autoName = autoProfile.chosenName ?? PROFILE_BEFORE_AUTO_CHOICE;
    return PROFILES[settings.profile === 'auto' ? autoName : settings.profile];
  }

  function isSpectrumActive() {
    return diagnostics !== null && loadMonitor.isEnabled('spectrum');
  }

  function handleInferenceError() {
    isDenoiserFailed = true;
    return null;
  }

  function startInference(block) {
    const useModel = !isDenoiserFailed && loadMonitor.isEnabled('denoiser');
    const {minimumGain} = getProfile();
    try {
      return path.startBlock(block, useModel ? model : null, minimumGain);
    } catch {
      return handleInferenceError();
    }
  }

  function processBlock(block) {
    const startMs = getTimeMs();
    if (isSpectrumActive()) {
      diagnostics.inputAnalyzer.addBlock(block);
    }
    const inference = startInference(block);
    const elapsedMs = getTimeMs() - startMs;
    return inference?.then
      ? finishBlockLater(inference, elapsedMs)
      : finishBlock(inference, elapsedMs);
  }

  async function finishBlockLater(inference, elapsedMs) {
    const startedPath = path;
    const outputTensor = await inference.catch(handleInferenceError);
    // A reset during inference discards the block.
    if (path === startedPath) {
      finishBlock(outputTensor, elapsedMs);
    }
  }

  function finishBlock(outputTensor, earlierElapsedMs) {
    const startMs = getTimeMs();
    const output = path.finishBlock(outputTensor, settings);
    if (loadMonitor.isEnabled('auto')) {
      autoProfile.update(path.inputNoise.getNoiseDb());
    }
    diagnostics?.logBlock(path, startMs);
    if (isSpectrumActive()) {
      diagnostics.outputAnalyzer.addBlock(path.denoised);
    }
    loadMonitor.addBlock(earlierElapsedMs + getTimeMs() - startMs);
    onDenoised?.(path.denoised);
    onOutput(output, !settings.useVoiceActivation || path.gate.isOpen);
    publishStatus();
  }

  function computeSpectrum() {
    const startMs = getTimeMs();
    const spectrum = diagnostics.computeSpectrum(
      path.getDenoiserDelaySampleCount(),
    );
    loadMonitor.addOverhead(getTimeMs() - startMs);
    return spectrum;
  }

  /** Discards buffered audio and filter state; settings, Auto's choice and shed stages stay. */
  function reset() {
    sequencer.clear();
    path = new SignalPath();
  }

  /** Resolves once the model has loaded or failed and every pushed block has been output. */
  async function waitUntilIdle() {
    await modelLoading;
    await sequencer.draining;
  }

  return {
    reset,
    waitUntilIdle,

    /** Takes any subset of {profile, vadMarginDb, useVoiceActivation}. */
    configure(changes) {
      const next = {...settings, ...changes};
      if (next.profile !== 'auto' && !PROFILES[next.profile]) {
        throw new RangeError(`profile "${next.profile}" is not defined`);
      }
      settings = next;
      publishStatus();
    },

    pushBlock(block) {
      if (block.length !== BLOCK_SIZE) {
        throw new RangeError(
          `block length ${block.length} is not BLOCK_SIZE ${BLOCK_SIZE}`,
        );
      }
      if (!isClosed) {
        sequencer.pushBlock(block);
      }
    },

    /** Re-enables shed stages, and a loaded model whose inference failed. */
    restoreStages() {
      loadMonitor.restoreStages();
      isDenoiserFailed &&= model === null;
      publishStatus();
    },

    setSlowMode(isOn) {
      loadMonitor.isSlowMode = isOn;
    },

    setDiagnosticsEnabled(isOn) {
      diagnostics = isOn ? (diagnostics ?? new Diagnostics()) : null;
    },

    /** Returns how far the latest output block lags its input. */
    getDelaySampleCount: () => path.getDelaySampleCount(),

    getLevels: () => ({
      levelDb: path.gate.levelDb,
      floorDb: path.gate.floorDb,
      thresholdDb: path.gate.floorDb + settings.vadMarginDb,
      isVoice: path.gate.isOpen,
      speechProbability: path.speechProbability,
      inputNoiseDb: path.inputNoise.getNoiseDb(),
    }),

    getDiagnostics: () => ({
      spectrum: isSpectrumActive() ? computeSpectrum() : null,
      attenuationDb: diagnostics?.soundLog.attenuationDb ?? {
        highPass: 0,
        denoiser: 0,
      },
      gainDb: path.automaticGain.gainDb,
      isGateOpen: path.gate.isOpen,
      blockTimeMs: {
        mean: loadMonitor.meanMs,
        max: loadMonitor.maxMs,
        budget: BLOCK_BUDGET_MS,
      },
      log: diagnostics?.soundLog.entries ?? [],
    }),

    async close() {
      isClosed = true;
      reset();
      await waitUntilIdle();
      model?.close();
      model = null;
    },
  };
}
