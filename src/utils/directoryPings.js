import {createStore} from 'zustand/vanilla';

export const MAX_CONCURRENT_PING_COUNT = 24;
export const PUBLISH_INTERVAL_MS = 250;

/**
 * Pings `entries` with bounded concurrency until `signal` is aborted. The returned store holds
 * `{results, isComplete}`; `results` maps an entry to the result of `pingEntry`, null for no reply,
 * and is published at most every PUBLISH_INTERVAL_MS.
 */
export function startDirectoryPings(entries, {pingEntry, scheduler, signal}) {
  const store = createStore(() => ({results: new Map(), isComplete: false}));
  const results = new Map();
  let nextIndex = 0;

  const stopPublishing = scheduler.setInterval(() => {
    if (results.size > store.getState().results.size) {
      store.setState({results: new Map(results)});
    }
  }, PUBLISH_INTERVAL_MS);

  async function runWorker() {
    while (nextIndex < entries.length && !signal.aborted) {
      const entry = entries[nextIndex++];
      results.set(entry, await pingEntry(entry));
    }
  }

  const workers = Array.from({length: MAX_CONCURRENT_PING_COUNT}, runWorker);
  Promise.allSettled(workers).then(() => {
    stopPublishing();
    store.setState({results, isComplete: true});
  });
  return store;
}

/** Returns the entries that replied, fastest first, followed by the others in their original order. */
export function sortByPing(entries, results) {
  const getPingMs = entry => results.get(entry).pingMs;
  return [
    ...entries
      .filter(entry => results.get(entry))
      .sort((first, second) => getPingMs(first) - getPingMs(second)),
    ...entries.filter(entry => !results.get(entry)),
  ];
}

/** Whether `server` is set to use a proxy, including one that is deleted or unreadable. */
export function isProxied(storage, server) {
  try {
    return storage.proxies.getProxyFor(server) !== null;
  } catch {
    return true;
  }
}
