/** Ends a transmission whose terminator was lost. */
export const SPEAKING_TIMEOUT_MS = 500;
const CHECK_INTERVAL_MS = 100;

/** Derives who is speaking from voice packets, since no message announces it. */
export default class SpeakingTracker {
  constructor({scheduler, onChange}) {
    Object.assign(this, {scheduler, onChange});
    this.lastPacketTimesMs = new Map();
    this.cancelChecks = null;
  }

  handlePacket({session, isTerminator}) {
    if (isTerminator) {
      this.endSpeaking(session);
      return;
    }
    const wasSpeaking = this.lastPacketTimesMs.has(session);
    this.lastPacketTimesMs.set(session, this.scheduler.getTimeMs());
    if (!wasSpeaking) {
      this.cancelChecks ??= this.scheduler.setInterval(
        () => this.endTimedOutSpeaking(),
        CHECK_INTERVAL_MS,
      );
      this.onChange({session, isSpeaking: true});
    }
  }

  endSpeaking(session) {
    if (!this.lastPacketTimesMs.delete(session)) {
      return;
    }
    if (this.lastPacketTimesMs.size === 0) {
      this.cancelChecks();
      this.cancelChecks = null;
    }
    this.onChange({session, isSpeaking: false});
  }

  endAllSpeaking() {
    for (const session of this.lastPacketTimesMs.keys()) {
      this.endSpeaking(session);
    }
  }

  endTimedOutSpeaking() {
    const nowMs = this.scheduler.getTimeMs();
    for (const [session, timeMs] of this.lastPacketTimesMs) {
      if (nowMs - timeMs >= SPEAKING_TIMEOUT_MS) {
        this.endSpeaking(session);
      }
    }
  }
}
