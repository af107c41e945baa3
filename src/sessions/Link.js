import EventEmitter from 'eventemitter3';

const ROSTER_EVENTS = ['channels', 'users'];
const FORWARDED_EVENTS = ['speaking', 'voice', 'ping', 'config', 'reject'];

/**
 * One connection attempt: it loads the options, charges the attempt budget and
 * runs one transport. Emits `login` (with the first channels and users),
 * `roster` (later ones), `error` and FORWARDED_EVENTS, and nothing after `close()`.
 */
export default class Link extends EventEmitter {
  constructor({createTransport, budget, fallbackEndpoint}) {
    super();
    this.createTransport = createTransport;
    this.budget = budget;
    this.fallbackEndpoint = fallbackEndpoint;
    this.transport = null;
    this.settleAttempt = null;
    this.loginRoster = {};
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
    for (const name of ROSTER_EVENTS) {
      this.transport.on(name, entries => this.handleRoster({[name]: entries}));
    }
    this.transport.on('state', ({state, error, ownSession, welcomeText}) => {
      if (state === 'connected') {
        const login = {...this.loginRoster, ownSession, welcomeText};
        this.loginRoster = null;
        this.settleAttempt(true);
        this.emit('login', login);
      } else if (state === 'closed' && error) {
        this.settleAttempt(error.details?.reachedServer);
        this.emit('error', error);
      }
    });
    this.transport.connect({
      ...options,
      fallbackEndpoint: this.fallbackEndpoint,
    });
  }

  /** The first roster is held back, because only the login tells which user is ours. */
  handleRoster(changes) {
    if (this.loginRoster) {
      Object.assign(this.loginRoster, changes);
    } else {
      this.emit('roster', changes);
    }
  }

  close() {
    this.isClosed = true;
    this.removeAllListeners();
    // An attempt that is cancelled after its SRV lookup may have reached the server.
    this.settleAttempt?.(this.transport.getEndpoint() !== null);
    this.transport?.disconnect();
  }
}
