import CodedError from '../../utils/CodedError';
import {runEach} from './runEach';

function createError({code, message, ...details}) {
  return new CodedError(code, message, details);
}

/** Routes the binding's events to the handlers of the operation that they belong to. */
export function createOperations(binding) {
  const handlersById = new Map();

  function close(operationId) {
    if (handlersById.delete(operationId)) {
      binding.close(operationId);
    }
  }

  function dispatch(event) {
    const handlers = handlersById.get(event.operationId);
    if (!handlers) {
      return;
    }
    if (event.type === 'done' || event.type === 'error') {
      close(event.operationId);
    }
    handlers[event.type](
      event.type === 'error' ? createError(event.fields) : event,
    );
  }

  /** `handlers` has one function per event type; `error` receives a CodedError. */
  function subscribe(operationId, handlers) {
    handlersById.set(operationId, handlers);
  }

  /** Resolves with the `done` event. */
  function waitForResult(operationId, handlers) {
    return new Promise((resolve, reject) =>
      subscribe(operationId, {...handlers, done: resolve, error: reject}),
    );
  }

  binding.setEventListener(() => runEach(binding.takeEvents(), dispatch));

  return {subscribe, waitForResult, close};
}
