import {createStore} from 'zustand/vanilla';
import {createCollection} from './createCollection';
import {createIdentity} from './createIdentity';
import {createProxies} from './createProxies';
import {createServers} from './createServers';
import {createSettings} from './createSettings';
import {createTable} from './createTable';
import {createTaskQueue} from '../utils/createTaskQueue';
import {createUserPrefs} from './createUserPrefs';
import {
  appSettingsSchema,
  audioSettingsSchema,
  proxySchema,
  recordingSchema,
  remoteBindingSchema,
  serverSchema,
  userPrefSchema,
} from './recordSchemas';

/** Everything that the app stores. `certificates` generates the first identity. */
export function createStorage({keyValueStore, keychain, certificates}) {
  const problemStore = createStore(() => ({unreadableKeys: []}));
  // One queue for all tables, because removing a server or proxy writes two.
  const enqueue = createTaskQueue();
  const tables = [];

  function onReadable(key, isReadable) {
    const {unreadableKeys} = problemStore.getState();
    if (unreadableKeys.includes(key) === isReadable) {
      problemStore.setState({
        unreadableKeys: isReadable
          ? unreadableKeys.filter(unreadableKey => unreadableKey !== key)
          : [...unreadableKeys, key],
      });
    }
  }

  function addTable(name, schema) {
    const key = `leeward.${name}`;
    const table = createTable({keyValueStore, key, schema, onReadable});
    tables.push(table);
    return table;
  }

  const serverTable = addTable('servers', serverSchema);
  const userPrefTable = addTable('userPrefs', userPrefSchema);
  const proxies = createProxies({
    table: addTable('proxies', proxySchema),
    serverTable,
    keychain,
    enqueue,
  });

  return {
    async load() {
      await enqueue(() => Promise.all(tables.map(table => table.load())));
    },
    problems: {
      store: problemStore,
      /** Deletes invalid records on the user's request. The identity and later format versions stay. */
      async discardUnreadable() {
        await proxies.prepareDiscard();
        await enqueue(() =>
          Promise.all(tables.map(table => table.discardUnreadable())),
        );
      },
    },
    servers: createServers({
      table: serverTable,
      userPrefTable,
      keychain,
      enqueue,
    }),
    proxies,
    userPrefs: createUserPrefs({table: userPrefTable, enqueue}),
    audioSettings: createSettings({
      table: addTable('audioSettings', audioSettingsSchema),
      enqueue,
    }),
    appSettings: createSettings({
      table: addTable('appSettings', appSettingsSchema),
      enqueue,
    }),
    remoteBindings: createCollection({
      table: addTable('remoteBindings', remoteBindingSchema),
      enqueue,
    }),
    recordings: createCollection({
      table: addTable('recordings', recordingSchema),
      enqueue,
    }),
    identity: createIdentity({keychain, certificates, onReadable}),
  };
}
