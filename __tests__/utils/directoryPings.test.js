import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {
  MAX_CONCURRENT_PING_COUNT,
  PUBLISH_INTERVAL_MS,
  sortByPing,
  startDirectoryPings,
} from '../../src/utils/directoryPings';

const PING_MS = 200;
const ENTRY_COUNT = 100;

function startPings() {
  const scheduler = createManualScheduler();
  const controller = new AbortController();
  const entries = Array.from({length: ENTRY_COUNT}, (_, port) => ({port}));
  const pingEntry = jest.fn(
    () =>
      new Promise(resolve =>
        scheduler.setTimeout(() => resolve({pingMs: PING_MS}), PING_MS),
      ),
  );
  const {signal} = controller;
  const store = startDirectoryPings(entries, {pingEntry, scheduler, signal});
  return {scheduler, controller, pingEntry, store};
}

test('starts at most MAX_CONCURRENT_PING_COUNT pings at once', async () => {
  const {scheduler, pingEntry} = startPings();

  await scheduler.advanceAsync(PING_MS - 1);

  expect(pingEntry).toHaveBeenCalledTimes(MAX_CONCURRENT_PING_COUNT);
});

test('publishes partial results', async () => {
  const {scheduler, store} = startPings();

  await scheduler.advanceAsync(PUBLISH_INTERVAL_MS);

  expect(store.getState().results.size).toBe(MAX_CONCURRENT_PING_COUNT);
});

test('completes with a result for every entry', async () => {
  const {scheduler, store} = startPings();

  await scheduler.advanceAsync(10 * PING_MS);

  expect(store.getState().results.size).toBe(ENTRY_COUNT);
  expect(store.getState().isComplete).toBe(true);
});

test('starts no ping and leaves no timer after an abort', async () => {
  const {scheduler, controller, pingEntry} = startPings();

  controller.abort();
  await scheduler.advanceAsync(10 * PING_MS);

  expect(pingEntry).toHaveBeenCalledTimes(MAX_CONCURRENT_PING_COUNT);
  expect(scheduler.getPendingCount()).toBe(0);
});

test('sorts entries without a reply after the slowest one', () => {
  const results = new Map([
    ['silent', null],
    ['slow', {pingMs: 300}],
    ['fast', {pingMs: 0}],
  ]);

  expect(sortByPing(['silent', 'pending', 'slow', 'fast'], results)).toEqual([
    'fast',
    'slow',
    'silent',
    'pending',
  ]);
});
