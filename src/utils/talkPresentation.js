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
  receiving: {tone: 'success', icon: 'volume-high'},
  ready: {tone: 'primary', icon: 'microphone'},
};

function getHintKey(status, {mode, pttStyle}, {isKeyed, isLatched}) {
  const isToggle = pttStyle === 'toggle';
  if (!['transmitting', 'ready', 'receiving'].includes(status)) {
    return status;
  }
  if (mode === 'open') {
    return 'open';
  }
  if (isLatched) {
    return 'tapToStop';
  }
  if (status === 'transmitting') {
    return mode === 'vad' && !isKeyed ? 'voiceOpen' : 'release';
  }
  if (mode === 'vad') {
    return isToggle ? 'voiceToggle' : 'voice';
  }
  return isToggle ? 'toggle' : 'hold';
}

/** Returns the whole seconds until the next attempt, or null while none is scheduled. */
export function getSecondsToRetry(session, nowMs) {
  const retryAtMs = session?.nextRetryAtMs ?? null;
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

/** The colour, icon and words of a talk status, shared by every place that shows it. */
export function getTalkPresentation(
  {talkStatus, audioSettings, isKeyed, isLatched, secondsToRetry = null},
  t,
) {
  const {status, speakerNames} = talkStatus;
  const headline = t(`talk.headline.${status}`);
  const hint = t(
    `talk.hint.${getHintKey(status, audioSettings, {isKeyed, isLatched})}`,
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

  const isAvailable = status === 'ready' || status === 'receiving';
  const keyHint = audioSettings.pttStyle === 'toggle' ? 'toggle' : 'hold';
  const buttonLabel = isAvailable ? t(`talk.hint.${keyHint}`) : headline;

  return {...APPEARANCES[status], headline, summary, hint, buttonLabel};
}
