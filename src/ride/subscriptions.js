/** Calls `listener` now and after each change of any store, and returns the unsubscribe function. */
export function watchStores(stores, listener) {
  const unsubscribers = stores.map(store => store.subscribe(() => listener()));
  listener();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

/** Adds `listeners`, keyed by event name, and returns the function that removes them. */
export function addListeners(emitter, listeners) {
  const entries = Object.entries(listeners);
  entries.forEach(([name, listener]) => emitter.on(name, listener));
  return () =>
    entries.forEach(([name, listener]) => emitter.off(name, listener));
}
