import {canBeHeard, getSpeakerKey, isLive} from './snapshot';

function getSpeakerNames(snapshots, speaking) {
  return Object.keys(speaking).flatMap(speakerKey => {
    const userSession = Number(speakerKey.split(':').pop());
    const snapshot = snapshots.find(
      ({serverId}) => getSpeakerKey(serverId, userSession) === speakerKey,
    );
    return snapshot?.users.get(userSession)?.name ?? [];
  });
}

/** Returns the session that best describes whether the rider can be heard. */
export function getTalkSession({items, talkServerIds}) {
  const targets = items.filter(
    item => isLive(item) && talkServerIds.includes(item.serverId),
  );
  return (
    targets.find(canBeHeard) ??
    targets.find(item => item.state === 'connected') ??
    targets[0] ??
    items.find(isLive) ??
    null
  );
}

function getStatus({session, talkServerIds, call, engine, speakerNames}) {
  if (!session) {
    return 'idle';
  }
  if (session.state !== 'connected') {
    return session.state;
  }
  if (call.isDeafened) {
    return 'deafened';
  }
  if (!talkServerIds.includes(session.serverId)) {
    return 'notChosen';
  }
  if (session.isServerMuted) {
    return 'serverMuted';
  }
  if (!canBeHeard(session)) {
    return 'noSpeak';
  }
  if (call.microphone !== 'granted') {
    return 'listenOnly';
  }
  if (call.isMuted) {
    return 'muted';
  }
  if (engine.isTransmitting) {
    return 'transmitting';
  }
  return speakerNames.length > 0 ? 'receiving' : 'ready';
}

/**
 * The one status behind the talk bar, Talk screen, notification and floating
 * window. Each argument is the state of the store of that name.
 */
export function getTalkStatus({sessions, speaking, call, engine}) {
  const {talkServerIds} = sessions;
  const session = getTalkSession(sessions);
  const speakerNames = call.isDeafened
    ? []
    : getSpeakerNames(sessions.items, speaking);
  return {
    status: getStatus({session, talkServerIds, call, engine, speakerNames}),
    session,
    channelName: session?.channels.get(session.channelId)?.name ?? null,
    speakerNames,
  };
}
