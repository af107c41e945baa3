import CodedError from '../utils/CodedError';

export async function readSecret(keychain, key) {
  try {
    return await keychain.getSecret(key);
  } catch (error) {
    throw new CodedError(
      'keychainUnreadable',
      `secret ${key} is unreadable: ${error.message}`,
      {key},
    );
  }
}

/** The keychain passwords of one table's records. */
export function createPasswords({keychain, keyPrefix}) {
  const getKey = id => `${keyPrefix}.${id}.password`;
  const storePassword = (id, password) =>
    password
      ? keychain.setSecret(getKey(id), password)
      : keychain.removeSecret(getKey(id));

  async function getPassword({id, hasPassword}) {
    return hasPassword ? ((await readSecret(keychain, getKey(id))) ?? '') : '';
  }

  return {
    getPassword,
    removePassword: id => storePassword(id, ''),

    /**
     * Stores `password` (undefined: unchanged), then runs `writeRecord`, and
     * restores the previous password if that fails.
     */
    async writeWithPassword(id, password, writeRecord) {
      if (password === undefined) {
        return writeRecord();
      }
      // An unreadable password must stay replaceable.
      const previousPassword = await keychain
        .getSecret(getKey(id))
        .catch(() => undefined);
      await storePassword(id, password);
      try {
        await writeRecord();
      } catch (error) {
        if (previousPassword !== undefined) {
          await storePassword(id, previousPassword);
        }
        throw error;
      }
    },
  };
}

/** Returns the record changes that go with `password` (undefined: unchanged). */
export const getPasswordChanges = password =>
  password === undefined ? {} : {hasPassword: Boolean(password)};
