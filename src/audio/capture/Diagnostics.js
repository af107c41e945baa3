import {SoundLog} from './SoundLog';
import {BAND_FREQUENCIES_HZ, SpectrumAnalyzer} from './SpectrumAnalyzer';

/** Collects what the Diagnostics screen shows; exists only while that screen is open. */
export class Diagnostics {
  constructor() {
    this.soundLog = new SoundLog();
    this.inputAnalyzer = new SpectrumAnalyzer();
    this.outputAnalyzer = new SpectrumAnalyzer();
  }

  logBlock(path, timeMs) {
    this.soundLog.addBlock({
      inputPower: path.highPass.inputPower,
      highPassedPower: path.highPass.outputPower,
      denoisedPower: path.denoisedPower,
      gate: path.gate,
      timeMs,
    });
  }

  /** Delays the input like the denoiser does, so that both spectra show the same moment. */
  computeSpectrum(denoiserDelaySampleCount) {
    return {
      frequenciesHz: BAND_FREQUENCIES_HZ,
      beforeDb: this.inputAnalyzer.computeLevelsDb(denoiserDelaySampleCount),
      afterDb: this.outputAnalyzer.computeLevelsDb(0),
    };
  }
}
