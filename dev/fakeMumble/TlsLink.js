import CodedError from '../../src/utils/CodedError';
import DelayLine from './DelayLine';

/** One TLS connection between the app and a fake server. */
export default class TlsLink {
  constructor({scheduler, getLatencyMs, callbacks, onClientClosed}) {
    Object.assign(this, {callbacks, onClientClosed});
    this.uplink = new DelayLine(scheduler, getLatencyMs);
    this.downlink = new DelayLine(scheduler, getLatencyMs);
    this.connection = null;
    this.isClientClosed = false;
    this.socket = {
      write: bytes => {
        const copy = Uint8Array.from(bytes);
        this.uplink.enqueue(
          () => this.connection?.handleData(copy),
          copy.length,
        );
      },
      getPendingByteCount: () => this.uplink.pendingByteCount,
      close: () => this.closeFromClient(),
    };
  }

  enqueueForClient(deliver) {
    if (!this.isClientClosed) {
      this.downlink.enqueue(deliver);
    }
  }

  sendToClient(bytes) {
    this.enqueueForClient(() => this.callbacks.onData(bytes));
  }

  isSilent() {
    return this.uplink.isPaused;
  }

  setSilent(isSilent) {
    this.uplink.setPaused(isSilent);
    this.downlink.setPaused(isSilent);
  }

  /** On a silent link the server does not learn of the close, so the old session lingers. */
  closeFromClient() {
    if (this.isClientClosed) {
      return;
    }
    this.isClientClosed = true;
    this.uplink.clear();
    this.downlink.clear();
    this.onClientClosed();
    if (!this.isSilent()) {
      this.connection?.close();
    }
  }

  closeFromServer() {
    this.enqueueForClient(() => this.reportClose(null));
  }

  reportFailure(code, details) {
    this.reportClose(
      new CodedError(code, `Simulated network error ${code}`, {
        reachedServer: this.connection !== null,
        ...details,
      }),
    );
  }

  reportClose(error) {
    if (!this.isClientClosed) {
      this.closeFromClient();
      this.callbacks.onClose(error);
    }
  }
}
