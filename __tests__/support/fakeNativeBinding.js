const OPERATION_METHODS = [
  'connectTls',
  'openUdp',
  'resolveSrv',
  'generateIdentity',
];

/** The parts of specs/NativeLeewardCore.js that carry events, with a manual clock. */
export function createFakeNativeBinding() {
  let listener;
  let events = [];
  let timeMs = 0;
  let lastId = 0;

  const binding = {
    deadlineMs: null,
    setEventListener: callback => (listener = callback),
    takeEvents: () => events.splice(0),
    getTimeMs: () => timeMs,
    setTimer: deadlineMs => (binding.deadlineMs = deadlineMs),
    clearTimer: () => (binding.deadlineMs = null),
    close: jest.fn(),

    /** Delivers `newEvents` in one batch. They belong to the latest operation by default. */
    deliver(...newEvents) {
      events = newEvents.map(event => ({operationId: lastId, ...event}));
      listener();
    },

    /** Moves the clock in one step, as a sleep does. */
    advance(durationMs) {
      timeMs += durationMs;
      if (binding.deadlineMs !== null && binding.deadlineMs <= timeMs) {
        binding.deadlineMs = null;
        binding.deliver({operationId: 0, type: 'timer'});
      }
    },
  };
  for (const method of OPERATION_METHODS) {
    binding[method] = jest.fn(() => ++lastId);
  }
  return binding;
}
