import {dbToGain} from '../capture/decibels';
import {BLOCKS_PER_SECOND, BLOCK_SIZE, SAMPLE_RATE} from '../constants';
import CuePlayer from './CuePlayer';
import Speaker from './Speaker';

export const OUTPUT_CEILING = 0.95;
const LIMITER_RELEASE_PER_SAMPLE = 1 / (0.15 * SAMPLE_RATE);

const QUIET_NOISE_DB = -50;
const LOUD_NOISE_DB = -20;
export const MAX_NOISE_BOOST_DB = 9;
const BOOST_STEP_DB = 3 / BLOCKS_PER_SECOND;

// A speaker's level and jitter target are worth keeping between transmissions.
const SPEAKER_EXPIRY_MS = 10 * 60 * 1000;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * Sums speakers, clips and cues into output blocks. A source has
 * `addTo(mix, settings)`, `isFinished` and `close()`.
 */
export default class Mixer {
  constructor(codec) {
    this.codec = codec;
    this.settings = {evenOutRiders: false, volumeFollowsNoise: false};
    /** The noise level at the microphone in dBFS. */
    this.noiseDb = -Infinity;
    this.cues = new CuePlayer();
    this.speakers = new Map();
    this.clips = new Map();
    this.mix = new Float32Array(BLOCK_SIZE);
    this.boostDb = 0;
    this.limiterGain = 1;
  }

  get isPlayingLocalSound() {
    return this.clips.size > 0 || !this.cues.isFinished;
  }

  pushPacket(speakerKey, packet) {
    if (!this.speakers.has(speakerKey)) {
      this.speakers.set(speakerKey, new Speaker(this.codec));
    }
    this.speakers.get(speakerKey).push(packet);
  }

  removeSpeaker(speakerKey) {
    this.speakers.get(speakerKey)?.close();
    this.speakers.delete(speakerKey);
  }

  removeAllSpeakers() {
    this.speakers.forEach(speaker => speaker.close());
    this.speakers.clear();
  }

  /** Plays `source` until it finishes or is removed, then calls `onEnd`. */
  addClip(source, onEnd) {
    this.clips.set(source, onEnd);
  }

  removeClip(source) {
    const onEnd = this.clips.get(source);
    if (this.clips.delete(source)) {
      source.close();
      onEnd();
    }
  }

  removeAllClips() {
    [...this.clips.keys()].forEach(source => this.removeClip(source));
  }

  /** Returns the next block, which is valid until the next call. */
  renderBlock() {
    const {mix, settings} = this;
    mix.fill(0);
    let isAudible = this.isPlayingLocalSound;
    this.speakers.forEach((speaker, speakerKey) => {
      isAudible ||= !speaker.isFinished;
      speaker.addTo(mix, settings);
      if (speaker.buffer.silentMs > SPEAKER_EXPIRY_MS) {
        this.removeSpeaker(speakerKey);
      }
    });
    this.clips.forEach((onEnd, source) => {
      source.addTo(mix, settings);
      if (source.isFinished) {
        this.removeClip(source);
      }
    });
    this.cues.addTo(mix);
    this.updateBoost();
    if (isAudible) {
      this.applyBoostAndLimit();
    } else {
      this.limiterGain = 1;
    }
    return mix;
  }

  updateBoost() {
    const noiseRatio = this.settings.volumeFollowsNoise
      ? (this.noiseDb - QUIET_NOISE_DB) / (LOUD_NOISE_DB - QUIET_NOISE_DB)
      : 0;
    const targetDb = MAX_NOISE_BOOST_DB * clamp(noiseRatio, 0, 1);
    this.boostDb += clamp(
      targetDb - this.boostDb,
      -BOOST_STEP_DB,
      BOOST_STEP_DB,
    );
  }

  /** The limiter attacks within the sample, so it adds no delay. */
  applyBoostAndLimit() {
    const {mix} = this;
    const boost = dbToGain(this.boostDb);
    let gain = this.limiterGain;
    for (let index = 0; index < BLOCK_SIZE; index++) {
      const sample = mix[index] * boost;
      const magnitude = sample < 0 ? -sample : sample;
      gain += (1 - gain) * LIMITER_RELEASE_PER_SAMPLE;
      if (magnitude * gain > OUTPUT_CEILING) {
        gain = OUTPUT_CEILING / magnitude;
      }
      mix[index] = sample * gain;
    }
    this.limiterGain = gain;
  }
}
