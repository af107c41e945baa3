import {BLOCK_MS, BLOCK_SIZE, SAMPLES_PER_MS, SAMPLE_RATE} from '../constants';
import {CUES} from './cues';

const AMPLITUDE = 0.22;
const FADE_SAMPLES = 4 * SAMPLES_PER_MS;
const SEPARATOR = {isRest: true, durationMs: 60};
// Holding each noise value moves its energy into the band of a headset.
const NOISE_HOLD_SAMPLES = 8;

/** A mixer source that synthesises cues block by block, one after another. */
export default class CuePlayer {
  constructor() {
    this.clear();
  }

  get isFinished() {
    return this.notes.length === 0 && this.waitingNames.length === 0;
  }

  clear() {
    this.waitingNames = [];
    this.notes = [];
    this.elapsedMs = 0;
    this.phase = 0;
  }

  /** A cue that is already waiting moves to the end, so the last one heard is the latest state. */
  enqueue(name) {
    if (!CUES[name]) {
      throw new RangeError(`name "${name}" is not a key of CUES`);
    }
    this.waitingNames = this.waitingNames.filter(other => other !== name);
    this.waitingNames.push(name);
  }

  addTo(mix) {
    if (this.isFinished) {
      return;
    }
    if (this.notes.length === 0) {
      this.notes = [...CUES[this.waitingNames.shift()], SEPARATOR];
    }
    const [note] = this.notes;
    if (!note.isRest) {
      this.addNoteBlock(mix, note);
    }
    this.elapsedMs += BLOCK_MS;
    if (this.elapsedMs >= note.durationMs) {
      this.notes.shift();
      this.elapsedMs = 0;
    }
  }

  addNoteBlock(mix, {startHz, endHz, isNoise, durationMs}) {
    const start = this.elapsedMs * SAMPLES_PER_MS;
    const length = durationMs * SAMPLES_PER_MS;
    let value = 0;
    for (let index = 0; index < BLOCK_SIZE; index++) {
      const position = start + index;
      if (!isNoise) {
        const frequencyHz = startHz + ((endHz - startHz) * position) / length;
        this.phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
        value = Math.sin(this.phase);
      } else if (index % NOISE_HOLD_SAMPLES === 0) {
        value = 2 * Math.random() - 1;
      }
      const edgeDistance = Math.min(position, length - position, FADE_SAMPLES);
      mix[index] += (AMPLITUDE * value * edgeDistance) / FADE_SAMPLES;
    }
  }
}
