import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {forEachInSlices} from '../../src/utils/timeSlicing';

function startSlowIteration(signal) {
  const scheduler = createManualScheduler();
  const processedItems = [];
  const processItem = item => {
    processedItems.push(item);
    scheduler.advance(4);
  };
  forEachInSlices([1, 2, 3], processItem, {scheduler, signal});
  return {scheduler, processedItems};
}

test('yields once a slice has used its time', () => {
  expect(startSlowIteration().processedItems).toEqual([1, 2]);
});

test('resumes after yielding', async () => {
  const {scheduler, processedItems} = startSlowIteration();

  await scheduler.advanceAsync(0);

  expect(processedItems).toEqual([1, 2, 3]);
});

test('does not resume after an abort', async () => {
  const controller = new AbortController();
  const {scheduler, processedItems} = startSlowIteration(controller.signal);

  controller.abort();
  await scheduler.advanceAsync(0);

  expect(processedItems).toEqual([1, 2]);
});
