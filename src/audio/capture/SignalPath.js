import {BLOCK_SIZE} from '../constants';
import {AutomaticGain} from './AutomaticGain';
import {powerToDb} from './decibels';
import {DENOISER_DELAY_SAMPLES, DenoiserStream} from './DenoiserStream';
import {HighPassFilter} from './HighPassFilter';
import {InputNoiseEstimator} from './InputNoiseEstimator';
import {LookAhead} from './LookAhead';
import {VoiceGate} from './VoiceGate';
import {VoicingDetector} from './VoicingDetector';

const SPEECH_PROBABILITY_THRESHOLD = 0.5;

/**
 * The stages and their state for one continuous input stream. Each block takes
 * startBlock and then finishBlock, since inference may be asynchronous.
 */
export class SignalPath {
  constructor() {
    this.highPass = new HighPassFilter();
    this.denoiser = null;
    this.voicing = new VoicingDetector();
    this.gate = new VoiceGate();
    this.inputNoise = new InputNoiseEstimator();
    this.automaticGain = new AutomaticGain();
    this.lookAhead = null;

    this.highPassed = new Float32Array(BLOCK_SIZE);
    this.denoised = this.highPassed;
    this.denoisedPower = 0;
    this.speechProbability = 0;
    this.leveled = new Float32Array(BLOCK_SIZE);
  }

  /** Returns the model's output tensor, a promise of it, or null if `model` is null. */
  startBlock(block, model, minimumGain) {
    this.highPass.processBlock(block, this.highPassed);
    this.denoiser = model && (this.denoiser ?? new DenoiserStream(model));
    return this.denoiser?.startInference(this.highPassed, minimumGain) ?? null;
  }

  /** Returns the block to transmit. A null `outputTensor` bypasses the denoiser. */
  finishBlock(outputTensor, {vadMarginDb, useVoiceActivation}) {
    const {gate, automaticGain} = this;
    if (outputTensor) {
      this.denoiser.acceptOutput(outputTensor);
      this.denoised = this.denoiser.block;
      this.denoisedPower = this.denoiser.power;
      this.speechProbability = this.denoiser.speechProbability;
    } else {
      if (this.denoised !== this.highPassed) {
        // The floor followed the denoised level, and would take seconds to reach the raw noise.
        gate.raiseFloor(this.inputNoise.getNoiseDb());
      }
      this.denoised = this.highPassed;
      this.denoisedPower = this.highPass.outputPower;
      this.speechProbability = this.voicing.processBlock(this.highPassed);
    }
    const {denoised, denoisedPower, speechProbability} = this;
    gate.update(powerToDb(denoisedPower), speechProbability, vadMarginDb);
    this.inputNoise.update(powerToDb(this.highPass.outputPower), gate.isOpen);

    // The model marks a first consonant before the gate opens; the voicing check marks no pauses.
    const isSpeech = outputTensor
      ? speechProbability > SPEECH_PROBABILITY_THRESHOLD
      : gate.isOpen && gate.isLoud;
    if (isSpeech && gate.isOpen) {
      automaticGain.measureSpeech(denoisedPower);
    }
    automaticGain.updateGain(isSpeech, gate.floorDb);
    automaticGain.processBlock(denoised, this.leveled);

    this.lookAhead = useVoiceActivation
      ? (this.lookAhead ?? new LookAhead())
      : null;
    return (
      this.lookAhead?.processBlock(this.leveled, gate.isOpen) ?? this.leveled
    );
  }

  getDenoiserDelaySampleCount() {
    return this.denoiser ? DENOISER_DELAY_SAMPLES : 0;
  }

  getDelaySampleCount() {
    const lookAheadDelay = this.lookAhead?.getDelaySampleCount() ?? 0;
    return this.getDenoiserDelaySampleCount() + lookAheadDelay;
  }
}
