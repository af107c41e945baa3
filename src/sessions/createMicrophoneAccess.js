const ACCESS_BY_STATUS = {
  granted: 'granted',
  unavailable: 'granted',
  undetermined: 'unknown',
  denied: 'denied',
  blocked: 'denied',
};

/** Reports the microphone permission to `onChange` as `granted`, `denied` or `unknown`. */
export function createMicrophoneAccess({permissions, onChange}) {
  let pendingPrompt = null;

  async function readStatus() {
    const status = await permissions.getStatus('microphone');
    onChange(ACCESS_BY_STATUS[status]);
    return status;
  }

  function showPrompt() {
    pendingPrompt ??= permissions
      .request('microphone')
      .then(status => onChange(ACCESS_BY_STATUS[status]))
      .finally(() => {
        pendingPrompt = null;
      });
    return pendingPrompt;
  }

  return {
    /** A failed read keeps the previous value; the next call or prompt reads again. */
    refreshStatus: () => readStatus().catch(() => {}),

    /** Prompts only a user who has never answered. A failed prompt leaves the call listen-only. */
    async requestOnce() {
      try {
        if ((await readStatus()) === 'undetermined') {
          await showPrompt();
        }
      } catch {
        onChange('denied');
      }
    },

    /** Prompts, or opens the system settings where the platform no longer prompts. */
    async request() {
      const status = await readStatus();
      if (status === 'blocked') {
        await permissions.openSettings('microphone');
      } else if (ACCESS_BY_STATUS[status] !== 'granted') {
        await showPrompt();
      }
    },
  };
}
