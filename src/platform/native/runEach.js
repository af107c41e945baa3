/** Calls `callback` for every item even if one call throws, then rethrows the first error. */
export function runEach(items, callback) {
  const errors = [];
  for (const item of items) {
    try {
      callback(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
