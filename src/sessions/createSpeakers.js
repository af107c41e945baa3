import {createStore} from 'zustand/vanilla';
import {getSpeakerKey} from './snapshot';

/**
 * Tracks who is heard on each session. `store` holds the speaker keys of the
 * users who are speaking. `events` receives `voice` (speakerKey, packet) and
 * `speakerRemoved` (speakerKey).
 */
export function createSpeakers({userPrefs, events}) {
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
    const speakingUserSessions = new Set();
    let checkedUsers = null;

    function publishSpeaking(userSession) {
      const user = session.snapshot.users.get(userSession);
      setSpeaking(
        getSpeakerKey(serverId, userSession),
        user !== undefined &&
          speakingUserSessions.has(userSession) &&
          !userPrefs.getPref(serverId, user.name).muted,
      );
    }

    function removeSpeaker(userSession) {
      knownUserSessions.delete(userSession);
      speakingUserSessions.delete(userSession);
      publishSpeaking(userSession);
      events.emit('speakerRemoved', getSpeakerKey(serverId, userSession));
    }

    session.on('voice', packet => {
      knownUserSessions.add(packet.session);
      events.emit('voice', getSpeakerKey(serverId, packet.session), packet);
    });
    session.on('speaking', ({session: userSession, isSpeaking}) => {
      if (isSpeaking) {
        knownUserSessions.add(userSession);
        speakingUserSessions.add(userSession);
      } else {
        speakingUserSessions.delete(userSession);
      }
      publishSpeaking(userSession);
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

    session.on('userPrefChange', () =>
      speakingUserSessions.forEach(publishSpeaking),
    );
  }

  return {store, watchSession};
}
