import EventEmitter from 'eventemitter3';

const FORWARDED_EVENTS = [
  'channels',
  'users',
  'speaking',
  'voice',
  'ping',
  'config',
  'reject',
];

/**
 * One connection attempt: it loads the options, charges the attempt budget and
 * runs one transport. Emits the transport's events, with `state` split into
 * `login` and `error`, and nothing after `close()`.
 */
export default class Link extends EventEmitter {
  constructor({createTransport, budget}) {
    super();
    this.createTransport = createTransport;
    this.budget = budget;
    this.transport = null;
    this.settleAttempt = null;
    this.isClosed = false;
  }

  async open(optionsPromise) {
    try {
      const options = await optionsPromise;
      if (!this.isClosed) {
        this.connectTransport(options);
      }
    } catch (error) {
      this.emit('error', error);
    }
  }

  connectTransport(options) {
    this.settleAttempt = this.budget.recordAttempt(options.host);
    this.transport = this.createTransport();
    for (const name of FORWARDED_EVENTS) {
      this.transport.on(name, payload => this.emit(name, payload));
    }
    this.transport.on('state', ({state, error, ...login}) => {
      if (state === 'connected') {
        this.settleAttempt(true);
        this.emit('login', login);
      } else if (state === 'closed' && error) {
        this.settleAttempt(error.details.reachedServer);
        this.emit('error', error);
      }
    });
    this.transport.connect(options);
  }

  close() {
    this.isClosed = true;
    this.removeAllListeners();
    // An attempt that is cancelled midway may have reached the server.
    this.settleAttempt?.(true);
    this.transport?.disconnect();
  }
}
