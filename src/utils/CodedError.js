/** An error whose `code` and `details` a screen translates into the rider's words. */
export default class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}
