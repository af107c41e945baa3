import {createStore} from 'zustand/vanilla';
import {getSpeakerKey} from './snapshot';

/**
 * Tracks who is heard on each session. `store` holds the speaker keys of the
 * users who are speaking. `events` receives `voice` (speakerKey, packet) and
 * `speakerRemoved` (speakerKey).
 */
export function createSpeakers(events) {
  const store = createStore(() => ({}));

  function setSpeaking(speakerKey, isSpeaking) {
    const {[speakerKey]: wasSpeaking = false, ...others} = store.getState();
    if (isSpeaking !== wasSpeaking) {
      store.setState(
        isSpeaking ? {...others, [speakerKey]: true} : others,
        true,
      );
    }
  }

  function watchSession(session) {
    const {serverId} = session;
    const knownUserSessions = new Set();
    let checkedUsers = null;

    function removeSpeaker(userSession) {
      const speakerKey = getSpeakerKey(serverId, userSession);
      knownUserSessions.delete(userSession);
      setSpeaking(speakerKey, false);
      events.emit('speakerRemoved', speakerKey);
    }

    session.on('voice', packet => {
      knownUserSessions.add(packet.session);
      events.emit('voice', getSpeakerKey(serverId, packet.session), packet);
    });
    session.on('speaking', ({session: userSession, isSpeaking}) => {
      if (isSpeaking) {
        knownUserSessions.add(userSession);
      }
      setSpeaking(getSpeakerKey(serverId, userSession), isSpeaking);
    });
    session.on('change', () => {
      const {users} = session.snapshot;
      if (users !== checkedUsers) {
        checkedUsers = users;
        [...knownUserSessions]
          .filter(userSession => !users.has(userSession))
          .forEach(removeSpeaker);
      }
    });
    session.on('linkClosed', () => knownUserSessions.forEach(removeSpeaker));
  }

  return {store, watchSession};
}
