import {nanoid} from 'nanoid/non-secure';
import CodedError from '../utils/CodedError';
import {GLOBAL_PROXY_ID} from '../utils/schemas';
import {applyChanges, getRecord, omitRecord, replaceRecord} from './records';
import {createPasswords, getPasswordChanges} from './createPasswords';

/** The `proxyId` of a server whose proxy may have been a discarded record. */
const DISCARDED_PROXY_ID = 'discarded';

/** Whether the traffic of `server` goes through `proxy`. */
export const usesProxy = (server, proxy) =>
  server.proxyId === proxy.id ||
  (server.proxyId === GLOBAL_PROXY_ID && proxy.isGlobal);

function keepSingleGlobal(items, proxy) {
  return items.map(item =>
    proxy.isGlobal && item.isGlobal && item.id !== proxy.id
      ? {...item, isGlobal: false}
      : item,
  );
}

export function createProxies({table, serverTable, keychain, enqueue}) {
  const passwords = createPasswords({keychain, keyPrefix: 'leeward.proxy'});
  const getItems = () => table.store.getState().items;

  async function add({password, ...values}) {
    const items = await table.read();
    const proxy = table.validate({
      ...values,
      id: nanoid(),
      hasPassword: Boolean(password),
    });
    await passwords.writeWithPassword(proxy.id, password || undefined, () =>
      table.write(keepSingleGlobal([...items, proxy], proxy)),
    );
    return proxy;
  }

  async function update(id, {password, ...changes}) {
    const items = await table.read();
    const proxy = table.validate(
      applyChanges(getRecord(items, id), {
        ...changes,
        ...getPasswordChanges(password),
        id,
      }),
    );
    await passwords.writeWithPassword(id, password, () =>
      table.write(keepSingleGlobal(replaceRecord(items, proxy), proxy)),
    );
    return proxy;
  }

  /**
   * The proxy's servers keep its id, so they cannot connect until the user
   * chooses again. With `makeServersDirect` they connect directly instead.
   */
  async function remove(id, {makeServersDirect = false} = {}) {
    const items = await table.read();
    const proxy = getRecord(items, id);
    const servers = await serverTable.read();
    const getNextProxyId = server => {
      if (!makeServersDirect) {
        return id;
      }
      return server.proxyId === GLOBAL_PROXY_ID ? GLOBAL_PROXY_ID : null;
    };
    // The record goes last, so that after a failure the user can repeat the removal.
    await passwords.removePassword(id);
    await serverTable.write(
      servers.map(server =>
        usesProxy(server, proxy)
          ? {...server, proxyId: getNextProxyId(server)}
          : server,
      ),
    );
    await table.write(omitRecord(items, id));
  }

  /** An unreadable record may be the global proxy, whose servers must not become direct without it. */
  async function prepareDiscard() {
    if (
      !table.hasUnreadableRecords() ||
      getItems().some(item => item.isGlobal)
    ) {
      return;
    }
    const servers = await serverTable.read();
    await serverTable.write(
      servers.map(server =>
        server.proxyId === GLOBAL_PROXY_ID
          ? {...server, proxyId: DISCARDED_PROXY_ID}
          : server,
      ),
    );
  }

  /**
   * Returns the proxy of `server`, or null for a direct connection. Throws
   * `proxyMissing` when its proxy is deleted or may be an unreadable record.
   */
  function getProxyFor(server) {
    const proxy = getItems().find(item => usesProxy(server, item));
    const isDirect =
      server.proxyId === null ||
      (server.proxyId === GLOBAL_PROXY_ID && table.isFullyReadable());
    if (!proxy && !isDirect) {
      throw new CodedError(
        'proxyMissing',
        `proxyId ${server.proxyId} is deleted or unreadable`,
      );
    }
    return proxy ?? null;
  }

  return {
    store: table.store,
    getById: id => getItems().find(proxy => proxy.id === id) ?? null,
    getProxyFor,
    prepareDiscard: () => enqueue(prepareDiscard),
    add: values => enqueue(() => add(values)),
    update: (id, changes) => enqueue(() => update(id, changes)),
    remove: (id, options) => enqueue(() => remove(id, options)),
    getPassword: async id => passwords.getPassword(getRecord(getItems(), id)),
  };
}
