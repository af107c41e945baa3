export function createMemoryKeyValueStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, text) {
      entries.set(key, text);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}

export function createMemoryKeychain() {
  const {entries, getItem, setItem, removeItem} = createMemoryKeyValueStore();
  return {
    entries,
    getSecret: getItem,
    setSecret: setItem,
    removeSecret: removeItem,
  };
}
