const SLICE_DURATION_MS = 6;

/**
 * Calls `processItem` for each item, and yields to the event loop after every SLICE_DURATION_MS,
 * because audio callbacks share the JS thread. Stops early once `signal` is aborted.
 */
export async function forEachInSlices(items, processItem, {scheduler, signal}) {
  let sliceStartMs = scheduler.getTimeMs();
  for (const item of items) {
    if (scheduler.getTimeMs() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise(resolve => scheduler.setTimeout(resolve, 0));
      sliceStartMs = scheduler.getTimeMs();
    }
    if (signal?.aborted) {
      return;
    }
    processItem(item);
  }
}

/** Splits a string or an array into consecutive chunks of at most `chunkLength`. */
export function splitIntoChunks(sequence, chunkLength) {
  return Array.from(
    {length: Math.ceil(sequence.length / chunkLength)},
    (_, index) =>
      sequence.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
