import CodedError from '../utils/CodedError';

/** A rejection handler that rethrows a native module's error as a CodedError with the same code. */
export function rethrowAsCodedError(error) {
  throw new CodedError(error.code, error.message);
}
