export const MODE_ICONS = {
  ptt: 'gesture-tap',
  vad: 'account-voice',
  open: 'microphone',
};

const APPEARANCES = {
  idle: {tone: 'neutral', icon: 'microphone-off'},
  connecting: {tone: 'warning', icon: 'sync'},
  reconnecting: {tone: 'warning', icon: 'sync'},
  transmitting: {tone: 'transmitting', icon: 'microphone'},
  muted: {tone: 'danger', icon: 'microphone-off'},
  deafened: {tone: 'danger', icon: 'headphones-off'},
  listenOnly: {tone: 'neutral', icon: 'microphone-off'},
  notChosen: {tone: 'neutral', icon: 'microphone-off'},
  noSpeak: {tone: 'neutral', icon: 'lock'},
  serverMuted: {tone: 'danger', icon: 'microphone-off'},
  paused: {tone: 'neutral', icon: 'pause'},
  receiving: {tone: 'success', icon: 'volume-high'},
  ready: {tone: 'primary', icon: 'microphone'},
};

const AUDIBLE_STATUSES = ['transmitting', 'ready', 'receiving'];

/** Takes the call's state. A deafened rider is muted too. */
export const isSelfMuted = ({isMuted, isDeafened}) => isMuted || isDeafened;

/** Returns what pressing the talk key does: 'talk', 'stop', 'mute', 'unmute' or null. */
function getKeyAction(status, {mode}, isKeyed) {
  if (mode === 'open' && (status === 'muted' || status === 'deafened')) {
    return 'unmute';
  }
  if (isKeyed) {
    return 'stop';
  }
  if (!AUDIBLE_STATUSES.includes(status)) {
    return null;
  }
  return mode === 'open' ? 'mute' : 'talk';
}

function getHintKey(status, {mode, pttStyle}, {keyAction, isLatched}) {
  const isToggle = pttStyle === 'toggle';
  if (keyAction === 'mute' || keyAction === 'unmute') {
    return keyAction;
  }
  if (!AUDIBLE_STATUSES.includes(status)) {
    return status;
  }
  if (isLatched) {
    return 'tapToStop';
  }
  if (status === 'transmitting') {
    return mode === 'vad' && keyAction !== 'stop' ? 'voiceOpen' : 'release';
  }
  if (mode === 'vad') {
    return isToggle ? 'voiceToggle' : 'voice';
  }
  return isToggle ? 'toggle' : 'hold';
}

/** Returns the whole seconds until `retryAtMs`, or null if that is null. */
export function getSecondsToRetry(retryAtMs, nowMs) {
  return retryAtMs === null
    ? null
    : Math.max(1, Math.ceil((retryAtMs - nowMs) / 1000));
}

export function formatLink({transport, pingMs}, t) {
  const name = transport.toUpperCase();
  return pingMs === null
    ? name
    : t('talk.link', {transport: name, pingMs: Math.round(pingMs)});
}

/**
 * The status, colour, icon and words shared by every place that shows the call.
 * `engine` is the engine's state. A rider whose microphone has stopped is 'paused', not ready.
 */
export function getTalkPresentation(
  {talkStatus, audioSettings, engine, isInterrupted, secondsToRetry},
  t,
) {
  const {isKeyed, isLatched, isCapturing, deviceError} = engine;
  const isStopped = isInterrupted || (deviceError && !isCapturing);
  const status =
    isStopped && AUDIBLE_STATUSES.includes(talkStatus.status)
      ? 'paused'
      : talkStatus.status;
  const speakerNames = isInterrupted ? [] : talkStatus.speakerNames;
  const headline = t(`talk.headline.${status}`);
  const keyAction = getKeyAction(status, audioSettings, isKeyed);
  const hint = t(
    `talk.hint.${getHintKey(status, audioSettings, {keyAction, isLatched})}`,
  );

  let summary = headline;
  if (status === 'reconnecting' && secondsToRetry !== null) {
    summary = t('talk.retryIn', {seconds: secondsToRetry});
  } else if (speakerNames.length > 0 && status !== 'deafened') {
    summary = t('talk.speaking', {
      count: speakerNames.length,
      names: speakerNames.join(', '),
    });
  }

  const isIdle = keyAction === 'talk' && status !== 'transmitting';
  const keyHint = audioSettings.pttStyle === 'toggle' ? 'toggle' : 'hold';
  const buttonLabel = isIdle ? t(`talk.hint.${keyHint}`) : headline;

  return {
    ...APPEARANCES[status],
    status,
    speakerNames,
    mode: audioSettings.mode,
    headline,
    summary,
    hint,
    buttonLabel,
    keyAction,
  };
}
