import {nanoid} from 'nanoid/non-secure';
import CodedError from '../utils/CodedError';
import {MAX_SERVER_COUNT} from '../utils/schemas';
import {applyChanges, getRecord, omitRecord, replaceRecord} from './records';
import {
  createPasswords,
  getPasswordChanges,
  readSecret,
} from './createPasswords';
import {tokensSchema} from './recordSchemas';
import {decodeDocument, encodeDocument, validateRecord} from './storedFormat';

const KEY_PREFIX = 'leeward.server';
const getTokensKey = id => `${KEY_PREFIX}.${id}.tokens`;

/** Drops what was learned from the previous address, and dates a new pin. */
function reconcilePin(previous, server) {
  const isPinChanged =
    server.certFingerprint !== (previous?.certFingerprint ?? null);
  const isMoved =
    previous &&
    (previous.host !== server.host || previous.port !== server.port);
  const reconciled = {...server};
  if (isMoved) {
    reconciled.lastPingMs = null;
    reconciled.lastChannelPath = null;
    reconciled.certFingerprint = isPinChanged ? server.certFingerprint : null;
  }
  if (!reconciled.certFingerprint) {
    reconciled.certTrustedAt = null;
  } else if (isPinChanged) {
    reconciled.certTrustedAt = new Date().toISOString();
  }
  return reconciled;
}

export function createServers({table, userPrefTable, keychain, enqueue}) {
  const passwords = createPasswords({keychain, keyPrefix: KEY_PREFIX});
  const getItems = () => table.store.getState().items;

  async function add({password, ...values}) {
    const items = await table.read();
    if (items.length >= MAX_SERVER_COUNT) {
      throw new CodedError(
        'serverLimit',
        `server count has reached MAX_SERVER_COUNT ${MAX_SERVER_COUNT}`,
      );
    }
    const server = reconcilePin(
      null,
      table.validate({
        ...values,
        id: nanoid(),
        hasPassword: Boolean(password),
        createdAt: new Date().toISOString(),
      }),
    );
    await passwords.writeWithPassword(server.id, password || undefined, () =>
      table.write([...items, server]),
    );
    return server;
  }

  async function update(id, {password, ...changes}) {
    const items = await table.read();
    const previous = getRecord(items, id);
    const server = reconcilePin(
      previous,
      table.validate(
        applyChanges(previous, {
          ...changes,
          ...getPasswordChanges(password),
          id,
        }),
      ),
    );
    await passwords.writeWithPassword(id, password, () =>
      table.write(replaceRecord(items, server)),
    );
    return server;
  }

  /** The record goes last, so that after a failure the user can repeat the removal. */
  async function remove(id) {
    const items = await table.read();
    await passwords.removePassword(id);
    await keychain.removeSecret(getTokensKey(id));
    const prefs = userPrefTable.store.getState().items;
    if (prefs.some(pref => pref.serverId === id)) {
      await userPrefTable.write(prefs.filter(pref => pref.serverId !== id));
    }
    await table.write(omitRecord(items, id));
  }

  async function getTokens(id) {
    const text = await readSecret(keychain, getTokensKey(id));
    return decodeDocument(text, tokensSchema.element).records;
  }

  async function setTokens(id, tokens) {
    getRecord(await table.read(), id);
    await keychain.setSecret(
      getTokensKey(id),
      encodeDocument(validateRecord(tokensSchema, tokens)),
    );
  }

  return {
    store: table.store,
    getById: id => getItems().find(server => server.id === id) ?? null,
    add: values => enqueue(() => add(values)),
    update: (id, changes) => enqueue(() => update(id, changes)),
    remove: id => enqueue(() => remove(id)),
    getPassword: async id => passwords.getPassword(getRecord(getItems(), id)),
    getTokens,
    setTokens: (id, tokens) => enqueue(() => setTokens(id, tokens)),
  };
}
