import {createStore} from 'zustand/vanilla';
import CodedError from '../utils/CodedError';
import {decodeDocument, encodeDocument, validateRecord} from './storedFormat';

/**
 * The records under one key of the key-value store. Callers serialise `load`
 * and `write` through the storage's task queue.
 */
export function createTable({keyValueStore, key, schema, onReadable}) {
  const store = createStore(() => ({items: []}));
  let unreadableRecords = [];
  let loadError = new Error('load() has not completed');

  const hasUnreadableRecords = () => unreadableRecords.length > 0;
  const isFullyReadable = () => !loadError && !hasUnreadableRecords();

  async function load() {
    try {
      const document = decodeDocument(await keyValueStore.getItem(key), schema);
      unreadableRecords = document.unreadableRecords;
      loadError = null;
      store.setState({items: document.records});
    } catch (error) {
      loadError = error;
    }
    onReadable(key, isFullyReadable());
  }

  /** Returns the records, after repeating a failed load. A key that cannot be loaded must not be written. */
  async function read() {
    if (loadError) {
      await load();
    }
    if (loadError) {
      throw new CodedError(
        'storageUnreadable',
        `key ${key} is unreadable: ${loadError.message}`,
        {key},
      );
    }
    return store.getState().items;
  }

  async function write(items) {
    await keyValueStore.setItem(
      key,
      encodeDocument([...items, ...unreadableRecords]),
    );
    store.setState({items});
  }

  async function discardUnreadable() {
    if (hasUnreadableRecords()) {
      await keyValueStore.setItem(key, encodeDocument(store.getState().items));
      unreadableRecords = [];
      onReadable(key, true);
    }
  }

  return {
    discardUnreadable,
    store,
    load,
    read,
    write,
    hasUnreadableRecords,
    isFullyReadable,
    validate: values => validateRecord(schema, values),
  };
}
