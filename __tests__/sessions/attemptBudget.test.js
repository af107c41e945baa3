import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {
  AUTOBAN_WINDOW_MS,
  createAttemptBudget,
} from '../../src/sessions/createAttemptBudget';

const HOST = 'voice.example.org';

function createBudget() {
  const scheduler = createManualScheduler();
  return {scheduler, budget: createAttemptBudget(scheduler)};
}

test('at the limit, the wait lasts until the oldest attempt leaves the window', () => {
  const {scheduler, budget} = createBudget();
  budget.recordAttempt(HOST)(true);
  scheduler.advance(10000);
  budget.recordAttempt(HOST)(true);

  expect(budget.getWaitMs(HOST, 2)).toBe(AUTOBAN_WINDOW_MS - 10000);
});

test('an attempt that did not reach the server is refunded', () => {
  const {budget} = createBudget();

  budget.recordAttempt(HOST)(false);

  expect(budget.getWaitMs(HOST, 1)).toBe(0);
});

test('a slow attempt counts from its end', () => {
  const {scheduler, budget} = createBudget();
  const settleAttempt = budget.recordAttempt(HOST);
  scheduler.advance(8000);

  settleAttempt(true);

  expect(budget.getWaitMs(HOST, 1)).toBe(AUTOBAN_WINDOW_MS);
});

test('hosts have separate budgets', () => {
  const {budget} = createBudget();

  budget.recordAttempt(HOST)(true);

  expect(budget.getWaitMs('van.example.net', 1)).toBe(0);
});
