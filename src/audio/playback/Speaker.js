import {BLOCK_SIZE} from '../constants';
import JitterBuffer from './JitterBuffer';
import Leveler from './Leveler';

const block = new Float32Array(BLOCK_SIZE);

/** A mixer source for one voice: jitter buffer, leveler, then the user's volume. */
export default class Speaker {
  constructor(codec, options) {
    this.buffer = new JitterBuffer(codec, options);
    this.leveler = new Leveler();
    this.userGain = 1;
  }

  get isFinished() {
    return this.buffer.isEmpty;
  }

  push(packet) {
    this.userGain = packet.gain ?? 1;
    this.buffer.push(packet);
  }

  addTo(mix, {evenOutRiders}) {
    if (!this.buffer.read(block)) {
      return;
    }
    const samples = block;
    const gain =
      this.userGain * (evenOutRiders ? this.leveler.updateGain(samples) : 1);
    for (let index = 0, end = samples.length; index < end; index++) {
      mix[index] += gain * samples[index];
    }
  }

  close() {
    this.buffer.close();
  }
}

/** Returns a mixer source that plays stored packets once, at normal speed. */
export function createPacketClip(codec, packets) {
  const speaker = new Speaker(codec, {isLive: false});
  packets.forEach(packet => speaker.push(packet));
  return speaker;
}
