import CryptState, {NONCE_LENGTH} from './CryptState';

const RESYNC_INTERVAL_MS = 5000;

// Server 1.5 takes a datagram that starts with byte 1 for a ping in its newer format, and then
// drops the voice inside. That byte is the nonce's, so 1 nonce in 256 is spent on a packet of
// an undefined type, which every server ignores.
const AMBIGUOUS_NONCE_BYTE = 1;
const FILLER_PACKET = new Uint8Array(32).fill(0xff);

const isBlock = bytes => bytes?.length === NONCE_LENGTH;

/**
 * The encrypted UDP socket of one login, with nonce resynchronisation.
 * The server binds the first source port for the whole login, so a closed socket is not reopened.
 */
export default class UdpLink {
  constructor({network, scheduler, control, onPacket, onResync, onClose}) {
    Object.assign(this, {
      network,
      scheduler,
      control,
      onPacket,
      onResync,
      onClose,
    });
    this.socket = null;
    this.crypt = null;
    this.resyncAllowedAtMs = 0;
  }

  open(endpoint) {
    this.socket = this.network.openUdp(endpoint, {
      onDatagram: datagram => this.handleDatagram(datagram),
      onClose: () => {
        this.socket = null;
        this.onClose();
      },
    });
  }

  close() {
    this.socket?.close();
    this.socket = null;
  }

  getCounters() {
    return this.crypt?.counters ?? {};
  }

  send(packet) {
    if (!this.socket || !this.crypt) {
      return;
    }
    if (this.crypt.encryptNonce[0] + 1 === AMBIGUOUS_NONCE_BYTE) {
      this.socket.send(this.crypt.encrypt(FILLER_PACKET));
    }
    this.socket.send(this.crypt.encrypt(packet));
  }

  /** CryptSetup carries the key, or the server's current nonce, or asks for ours when it is empty. */
  handleCryptSetup({key, clientNonce, serverNonce}) {
    if (isBlock(key) && isBlock(clientNonce) && isBlock(serverNonce)) {
      this.crypt = new CryptState({
        key,
        encryptNonce: clientNonce,
        decryptNonce: serverNonce,
      });
      this.postponeResync();
    } else if (this.crypt) {
      if (isBlock(serverNonce)) {
        this.crypt.resyncDecryptNonce(serverNonce);
      } else {
        this.control.send('CryptSetup', {clientNonce: this.crypt.encryptNonce});
      }
      this.onResync();
    }
  }

  handleDatagram(datagram) {
    const packet = this.crypt?.decrypt(datagram);
    if (packet) {
      this.postponeResync();
      this.onPacket(packet);
    } else if (
      this.crypt &&
      this.scheduler.getTimeMs() >= this.resyncAllowedAtMs
    ) {
      this.postponeResync();
      this.control.send('CryptSetup', {});
    }
  }

  postponeResync() {
    this.resyncAllowedAtMs = this.scheduler.getTimeMs() + RESYNC_INTERVAL_MS;
  }
}
