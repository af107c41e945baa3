import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createFakeNativeBinding} from '../../support/fakeNativeBinding';

let binding;
let scheduler;
let callback;

beforeEach(() => {
  binding = createFakeNativeBinding();
  ({scheduler} = createNativeServices(binding));
  callback = jest.fn();
});

test('runs a timeout once, at its deadline', () => {
  scheduler.setTimeout(callback, 100);

  binding.advance(99);
  expect(callback).not.toHaveBeenCalled();
  binding.advance(1);
  binding.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('runs expired timeouts in deadline order', () => {
  scheduler.setTimeout(() => callback('late'), 20);
  scheduler.setTimeout(() => callback('early'), 10);

  binding.advance(50);

  expect(callback.mock.calls.flat()).toEqual(['early', 'late']);
});

test('clears the native timer when the last timer is cancelled', () => {
  const cancel = scheduler.setInterval(callback, 10);

  cancel();

  expect(binding.deadlineMs).toBeNull();
});

test('skips a timeout that an earlier callback of the same expiry cancelled', () => {
  const cancel = scheduler.setTimeout(callback, 20);
  scheduler.setTimeout(cancel, 10);

  binding.advance(50);

  expect(callback).not.toHaveBeenCalled();
});

test('keeps the phase of an interval whose callback runs late', () => {
  scheduler.setInterval(callback, 100);

  binding.advance(130);

  expect(binding.deadlineMs).toBe(200);
});

test('runs an interval once after a sleep of many periods', () => {
  scheduler.setInterval(callback, 5000);

  binding.advance(3600000);
  binding.advance(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('keeps other timers running when a callback throws', () => {
  scheduler.setTimeout(() => {
    throw new Error('callback failed');
  }, 10);
  scheduler.setInterval(callback, 10);

  expect(() => binding.advance(10)).toThrow('callback failed');
  binding.advance(10);

  expect(callback).toHaveBeenCalledTimes(2);
});

test('treats a delay that is not a number as zero', () => {
  scheduler.setTimeout(callback, NaN);

  binding.advance(0);

  expect(callback).toHaveBeenCalledTimes(1);
});
