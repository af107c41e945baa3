import {createConnectionError} from '../errors';
import {FrameReader} from '../wire/framing';
import {decodeMessage} from '../wire/messages';

/** Audio shares the JS thread, so a long read yields to it after this much work. */
export const SLICE_DURATION_MS = 8;
const MIN_IDLE_MS = 2;
const MAX_BUFFERED_BYTE_COUNT = 32 * 1024 * 1024;

/** Decodes TLS reads into messages, in time slices, and reports the socket's end after the last one. */
export default class MessagePump {
  constructor({scheduler, onMessage, onSliceEnd, onEnd}) {
    Object.assign(this, {scheduler, onMessage, onSliceEnd, onEnd});
    this.reader = new FrameReader();
    this.sliceStartMs = 0;
    this.lastWorkMs = -Infinity;
    this.cancelNextSlice = null;
    this.endError = null;
    this.isStopped = false;
  }

  handleData(bytes) {
    this.reader.append(bytes);
    if (this.reader.bufferedByteCount > MAX_BUFFERED_BYTE_COUNT) {
      this.reportProtocolError(
        `buffered data exceeds ${MAX_BUFFERED_BYTE_COUNT} bytes`,
      );
    } else if (!this.cancelNextSlice) {
      // Reads that arrive back to back share one slice.
      const nowMs = this.scheduler.getTimeMs();
      if (nowMs - this.lastWorkMs >= MIN_IDLE_MS) {
        this.sliceStartMs = nowMs;
      }
      this.runSlice();
    }
  }

  /** A Reject or a kick is followed at once by the close, and must be delivered before it. */
  handleEnd(error) {
    this.endError = error;
    if (!this.cancelNextSlice) {
      this.onEnd(error);
    }
  }

  stop() {
    this.isStopped = true;
    this.cancelNextSlice?.();
  }

  runSlice() {
    while (!this.isStopped && this.dispatchNextFrame()) {
      const elapsedMs = this.scheduler.getTimeMs() - this.sliceStartMs;
      if (elapsedMs >= SLICE_DURATION_MS && !this.isStopped) {
        this.scheduleNextSlice();
        break;
      }
    }
    if (!this.isStopped) {
      this.onSliceEnd();
    }
    this.lastWorkMs = this.scheduler.getTimeMs();
    if (this.endError && !this.cancelNextSlice && !this.isStopped) {
      this.onEnd(this.endError);
    }
  }

  scheduleNextSlice() {
    this.cancelNextSlice = this.scheduler.setTimeout(() => {
      this.cancelNextSlice = null;
      this.sliceStartMs = this.scheduler.getTimeMs();
      this.runSlice();
    }, 0);
  }

  /** Returns whether a frame was consumed. */
  dispatchNextFrame() {
    let decoded;
    try {
      const frame = this.reader.readFrame();
      if (!frame) {
        return false;
      }
      decoded = decodeMessage(frame);
    } catch (error) {
      this.reportProtocolError(error.message);
      return false;
    }
    if (decoded) {
      this.onMessage(decoded.name, decoded.message);
    }
    return true;
  }

  reportProtocolError(cause) {
    this.onEnd(
      createConnectionError(
        'protocolError',
        `Invalid control stream: ${cause}`,
      ),
    );
  }
}
