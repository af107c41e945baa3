import CodedError from '../../utils/CodedError';
import {createDenialError} from '../errors';
import RateLimiter from './RateLimiter';

const REQUEST_TIMEOUT_MS = 10000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends requests one at a time and attributes replies to them.
 *
 * The protocol has no request identifiers, and many writes get no reply. The server does handle
 * messages in order, so each request is followed by a Ping: whatever the request caused,
 * a denial included, arrives before the echo of that Ping.
 */
export default class RequestQueue {
  constructor({scheduler, control, getPingCounters}) {
    Object.assign(this, {scheduler, control, getPingCounters});
    this.rateLimiter = new RateLimiter(scheduler);
    this.requests = [];
    this.attempt = null;
    this.cancelTimer = null;
    this.isOpen = false;
  }

  open() {
    this.isOpen = true;
  }

  close() {
    this.isOpen = false;
    this.attempt = null;
    this.cancelTimer?.();
    for (const {name, reject} of this.requests.splice(0)) {
      reject(createClosedError(name));
    }
  }

  /**
   * Resolves with the result of `getResult(replies)`, or rejects with `permissionDenied`,
   * `timeout` or `connectionLost`. `replies` lists the `{name, message}` received meanwhile.
   * A result of undefined or false means that the server ignored the message, which is resent.
   * `message` may be a function, which is called when the request's turn comes.
   */
  request(name, message, {isRateLimited = false, getResult = () => true} = {}) {
    if (!this.isOpen) {
      return Promise.reject(createClosedError(name));
    }
    return new Promise((resolve, reject) => {
      this.requests.push({
        name,
        message,
        isRateLimited,
        getResult,
        resolve,
        reject,
        attemptCount: 0,
      });
      if (this.requests.length === 1) {
        this.sendFirstRequest();
      }
    });
  }

  /** Returns whether a request in flight took the message as a possible reply. */
  collectReply(name, message) {
    this.attempt?.replies.push({name, message});
    return this.attempt !== null;
  }

  sendFirstRequest() {
    const request = this.requests[0];
    const {name, message, isRateLimited} = request;
    const delayMs = isRateLimited ? this.rateLimiter.acquireToken() : 0;
    if (delayMs > 0) {
      this.cancelTimer = this.scheduler.setTimeout(
        () => this.sendFirstRequest(),
        delayMs,
      );
      return;
    }
    const attempt = {replies: []};
    this.attempt = attempt;
    request.attemptCount++;
    this.cancelTimer = this.scheduler.setTimeout(
      () => this.finishRequest(request.reject, createTimeoutError(name)),
      REQUEST_TIMEOUT_MS,
    );
    this.control.send(
      name,
      typeof message === 'function' ? message() : message,
    );
    this.control.sendPing(this.getPingCounters(), () => {
      if (this.attempt === attempt) {
        this.evaluateAttempt(request, attempt.replies);
      } else {
        // This attempt timed out, and what has arrived so far is its reply, not a later one's.
        this.attempt?.replies.splice(0);
      }
    });
  }

  evaluateAttempt(request, replies) {
    const denial = findReply(replies, 'PermissionDenied');
    if (denial) {
      this.finishRequest(request.reject, createDenialError(denial));
      return;
    }
    const result = request.getResult(replies);
    if (result !== undefined && result !== false) {
      this.finishRequest(request.resolve, result);
    } else if (
      request.isRateLimited &&
      request.attemptCount < MAX_ATTEMPT_COUNT
    ) {
      this.endAttempt();
      this.rateLimiter.exhaustTokens();
      this.sendFirstRequest();
    } else {
      this.finishRequest(request.reject, createTimeoutError(request.name));
    }
  }

  endAttempt() {
    this.cancelTimer();
    this.attempt = null;
  }

  finishRequest(settle, value) {
    this.endAttempt();
    this.requests.shift();
    settle(value);
    if (this.requests.length > 0) {
      this.sendFirstRequest();
    }
  }
}

export function findReply(replies, name) {
  return replies.find(reply => reply.name === name)?.message;
}

export function createTimeoutError(name) {
  return new CodedError('timeout', `The server did not confirm ${name}`);
}

function createClosedError(name) {
  return new CodedError('connectionLost', `${name} needs an open connection`);
}
