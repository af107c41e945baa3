import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'leeward';

const getService = key => `app.leeward.${key}`;

/** Secrets are readable with the screen locked, for reconnects, and never move to another device. */
export const keychain = {
  async getSecret(key) {
    const entry = await getGenericPassword({service: getService(key)});
    return entry ? JSON.parse(entry.password) : null;
  },

  /** The text is stored as JSON, because Android refuses an empty password. */
  async setSecret(key, text) {
    const result = await setGenericPassword(
      ACCOUNT_NAME,
      JSON.stringify(text),
      {
        service: getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },

  async removeSecret(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
