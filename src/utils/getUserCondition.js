/** Returns why `user` cannot talk or hear, as `{key, icon, tone}`, or null. */
export default function getUserCondition(user) {
  if (user.serverMute || user.serverDeaf) {
    return {
      key: 'channels.user.serverMute',
      icon: 'microphone-off',
      tone: 'danger',
    };
  }
  if (user.selfDeaf) {
    return {
      key: 'channels.user.selfDeaf',
      icon: 'headphones-off',
      tone: 'neutral',
    };
  }
  if (user.selfMute) {
    return {
      key: 'channels.user.selfMute',
      icon: 'microphone-off',
      tone: 'neutral',
    };
  }
  return null;
}
