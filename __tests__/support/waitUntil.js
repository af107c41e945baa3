import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 45000;
const POLL_INTERVAL_MS = 5;

/** Resolves with the first truthy value that `getValue` returns or resolves to. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let value;
  while (!(value = await getValue())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${getValue} is still falsy after ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return value;
}
