import {PERMISSION_NAMES} from '../../src/ride/createPermissions';

const ANDROID_ONLY_NAMES = ['notifications', 'overlay', 'backgroundAudio'];

/** Permissions of a fresh install, whose user accepts every prompt unless `setAnswer` says otherwise. */
export function createFakePermissions({platform}) {
  const statuses = Object.fromEntries(
    PERMISSION_NAMES.map(name => [
      name,
      platform === 'ios' && ANDROID_ONLY_NAMES.includes(name)
        ? 'unavailable'
        : 'undetermined',
    ]),
  );
  const answers = {};
  const requestedNames = [];
  const openedSettingsNames = [];

  return {
    getStatus: async name => statuses[name],
    async request(name) {
      requestedNames.push(name);
      if (statuses[name] === 'undetermined' || statuses[name] === 'denied') {
        statuses[name] = answers[name] ?? 'granted';
      }
      return statuses[name];
    },
    async openSettings(name) {
      openedSettingsNames.push(name);
    },

    requestedNames,
    openedSettingsNames,
    /** Changes a status as the system settings would. */
    setStatus(name, status) {
      statuses[name] = status;
    },
    /** Sets the result of later prompts for `name`. */
    setAnswer(name, status) {
      answers[name] = status;
    },
  };
}
