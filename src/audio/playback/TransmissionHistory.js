import {SAMPLE_RATE} from '../constants';
import {getPacketSampleCount} from '../opusPacket';

const MAX_SAMPLES = 30 * SAMPLE_RATE;
// A longer silence ends a transmission whose terminator was lost.
const TRANSMISSION_TIMEOUT_MS = 5000;
// Packets this soon after the terminator, and numbered before it, were reordered.
const REORDER_WINDOW_MS = 300;

function belongsTo(transmission, packet, timeMs) {
  const {terminator, lastTimeMs} = transmission;
  if (!terminator) {
    return timeMs - lastTimeMs < TRANSMISSION_TIMEOUT_MS;
  }
  return (
    timeMs - lastTimeMs < REORDER_WINDOW_MS &&
    packet.frameNumber > 0 &&
    packet.frameNumber < terminator.frameNumber
  );
}

/** Keeps the last 30 s of the transmission that was heard most recently, in memory. */
export default class TransmissionHistory {
  constructor() {
    this.transmissionsBySpeaker = new Map();
    this.latest = null;
  }

  add(speakerKey, packet, timeMs) {
    const sampleCount = getPacketSampleCount(packet.opusData);
    let transmission = this.transmissionsBySpeaker.get(speakerKey);
    if (!transmission || !belongsTo(transmission, packet, timeMs)) {
      transmission = {packets: [], sampleCount: 0, terminator: null};
      this.removeExpired(timeMs);
      this.transmissionsBySpeaker.set(speakerKey, transmission);
    }
    transmission.lastTimeMs = timeMs;
    if (packet.isTerminator) {
      transmission.terminator = packet;
    }
    if (sampleCount === 0) {
      return;
    }
    transmission.packets.push(packet);
    transmission.sampleCount += sampleCount;
    while (transmission.sampleCount > MAX_SAMPLES) {
      const {opusData} = transmission.packets.shift();
      transmission.sampleCount -= getPacketSampleCount(opusData);
    }
    this.latest = transmission;
  }

  getLatestPackets() {
    return this.latest?.packets ?? [];
  }

  clear() {
    this.transmissionsBySpeaker.clear();
    this.latest = null;
  }

  removeExpired(timeMs) {
    this.transmissionsBySpeaker.forEach(({lastTimeMs}, speakerKey) => {
      if (timeMs - lastTimeMs >= TRANSMISSION_TIMEOUT_MS) {
        this.transmissionsBySpeaker.delete(speakerKey);
      }
    });
  }
}
