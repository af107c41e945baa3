import {RETRY_INTERVAL_MS} from './retryPolicy';

export const DISCONNECTED_FIELDS = {
  transport: null,
  pingMs: null,
  lossPercent: 0,
  nextRetryAtMs: null,
};

/** Returns the initial immutable state of a session, as listed in `sessions.store`. */
export const createSnapshot = serverId => ({
  serverId,
  state: 'connecting',
  ...DISCONNECTED_FIELDS,
  retryDelayMs: RETRY_INTERVAL_MS,
  isOffline: false,
  error: null,
  notice: null,
  ownSession: null,
  channelId: null,
  channels: new Map(),
  users: new Map(),
  welcomeText: '',
  isServerMuted: false,
  isOpusEnabled: true,
  maxBandwidth: null,
});

/** A live session is connected or trying to be. It counts toward the session limit. */
export const isLive = snapshot => snapshot.state !== 'failed';

const lacksSpeakPermission = ({channels, channelId}) =>
  channels.get(channelId)?.canSpeak === false;

export const canBeHeard = snapshot =>
  snapshot.state === 'connected' &&
  !snapshot.isServerMuted &&
  !lacksSpeakPermission(snapshot);

export const getSpeakerKey = (serverId, session) => `${serverId}:${session}`;

const NOTICE_CONDITIONS = {
  serverMuted: snapshot => snapshot.isServerMuted,
  opusDisabled: snapshot => !snapshot.isOpusEnabled,
};

/** Returns the notice after a change: raised when a condition begins, cleared when it ends. */
function getNextNotice(previous, next) {
  for (const [code, isMet] of Object.entries(NOTICE_CONDITIONS)) {
    if (isMet(next) && !isMet(previous)) {
      return {code, details: {}};
    }
    if (!isMet(next) && next.notice?.code === code) {
      return null;
    }
  }
  const hasMoved =
    previous.state === 'connected' && next.channelId !== previous.channelId;
  return hasMoved && next.notice?.code === 'rejoinFailed' ? null : next.notice;
}

/** Returns `snapshot` with `changes` from the server, and the fields that derive from them. */
export function getNextSnapshot(snapshot, changes) {
  const next = {...snapshot, ...changes};
  const ownUser = next.users.get(next.ownSession);
  if (ownUser) {
    next.channelId = ownUser.channelId;
    next.isServerMuted = ownUser.serverMute;
  }
  return {...next, notice: getNextNotice(snapshot, next)};
}
