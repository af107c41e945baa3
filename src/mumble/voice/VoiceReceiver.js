import DEFAULT_USER_PREF from '../../utils/defaultUserPref';
import SpeakingTracker from './SpeakingTracker';

/** Applies the local mute and volume of each user to incoming voice. Names ignore letter case, as on the server. */
export default class VoiceReceiver {
  constructor({scheduler, users, onVoice, onSpeaking}) {
    Object.assign(this, {users, onVoice});
    this.prefsByUserName = new Map();
    this.speakingTracker = new SpeakingTracker({
      scheduler,
      onChange: onSpeaking,
    });
  }

  setUserPref(userName, {muted, volumePct}) {
    this.prefsByUserName.set(userName.toLowerCase(), {muted, volumePct});
  }

  getUserPref(userName) {
    return (
      this.prefsByUserName.get(userName.toLowerCase()) ?? DEFAULT_USER_PREF
    );
  }

  handlePacket(packet) {
    const {session, opusData, frameNumber, isTerminator} = packet;
    const user = this.users.get(session);
    const pref = user && this.getUserPref(user.name);
    if (!pref || pref.muted) {
      this.removeSpeaker(session);
      return;
    }
    this.speakingTracker.handlePacket(packet);
    this.onVoice({
      session,
      opusData,
      frameNumber,
      isTerminator,
      gain: pref.volumePct / 100,
    });
  }

  removeSpeaker(session) {
    this.speakingTracker.endSpeaking(session);
  }

  close() {
    this.speakingTracker.endAllSpeaking();
  }
}
