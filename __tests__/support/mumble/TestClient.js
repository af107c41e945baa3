import MumbleTransport from '../../../src/mumble/MumbleTransport';

const EVENT_NAMES = [
  'state',
  'channels',
  'users',
  'speaking',
  'voice',
  'ping',
  'config',
  'reject',
];

/** A transport with a record of everything that it has emitted. */
export default class TestClient {
  constructor({network, scheduler}) {
    this.transport = new MumbleTransport({network, scheduler});
    this.admin = this.transport.admin;
    this.events = {};
    this.eventNames = [];
    for (const name of EVENT_NAMES) {
      this.events[name] = [];
      this.transport.on(name, value => {
        this.events[name].push(value);
        this.eventNames.push(name);
      });
    }
  }

  get state() {
    return this.events.state.at(-1).state;
  }

  get error() {
    return this.events.state.at(-1).error;
  }

  get session() {
    return this.events.state.find(({state}) => state === 'connected')
      .ownSession;
  }

  get channels() {
    return this.events.channels.at(-1);
  }

  get users() {
    return this.events.users.at(-1);
  }

  get ownUser() {
    return this.users.get(this.session);
  }

  /** Sends `packetCount` packets at once, numbered as 20 ms each, and returns them. */
  sendPackets(packetCount, {byteCount = 60, firstIndex = 0} = {}) {
    const packets = Array.from({length: packetCount}, (_, index) => ({
      opusData: new Uint8Array(byteCount).fill(
        1 + ((firstIndex + index) % 255),
      ),
      frameNumber: (firstIndex + index) * 2,
      isTerminator: index === packetCount - 1,
    }));
    packets.forEach(packet => this.transport.sendVoice(packet));
    return packets;
  }

  /** Returns the received voice in the form that `sendPackets` returns. */
  getReceivedPackets() {
    return this.events.voice.map(({opusData, frameNumber, isTerminator}) => ({
      opusData: Uint8Array.from(opusData),
      frameNumber,
      isTerminator,
    }));
  }
}
