import {setImmediate as waitForImmediate} from 'node:timers/promises';
import {loadAddon} from '../../../dev/addon/loadAddon';
import {createFakeMumble} from '../../../dev/fakeMumble';
import {deriveHex} from '../../../dev/fakeMumble/digest';
import {startMumbleServer} from '../../../dev/servers/mumbleServer';
import {createManualScheduler} from '../../../dev/standIns/manualScheduler';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {waitUntil} from '../waitUntil';
import TestClient from './TestClient';

const SERVER_PASSWORD = 'gate';
export const WELCOME_TEXT = 'Grüß dich, <b>rider</b>';
export const MAX_BANDWIDTH = 72000;

/** A server, and the means to connect clients to it. */
class Environment {
  constructor({services, server, createIdentity, closeServer}) {
    Object.assign(this, {services, server, createIdentity, closeServer});
    this.clients = [];
    this.nameCount = 0;
  }

  createName(prefix) {
    return `${prefix}${++this.nameCount}`;
  }

  /** Resolves once the login has succeeded or failed. */
  async attemptLogin({network = this.services.network, ...options} = {}) {
    const {host, port, fingerprint} = this.server;
    const client = new TestClient({
      network,
      scheduler: this.services.scheduler,
    });
    this.clients.push(client);
    client.transport.connect({
      host,
      port,
      expectedFingerprint: fingerprint,
      username: this.createName('Rider'),
      password: SERVER_PASSWORD,
      identity: null,
      ...options,
    });
    await waitUntil(() => client.state !== 'connecting');
    return client;
  }

  async connect(options) {
    const client = await this.attemptLogin(options);
    if (client.error) {
      throw client.error;
    }
    return client;
  }

  async connectWithCertificate(options) {
    const identity = await this.createIdentity(this.createName('Certificate'));
    return Object.assign(await this.connect({identity, ...options}), {
      identity,
    });
  }

  /** Connects a registered member of the admin group, who starts in the root channel. */
  async connectOwner() {
    const owner = await this.connect({
      username: 'Owner',
      identity: this.ownerIdentity,
    });
    if (owner.ownUser.channelId !== 0) {
      await owner.transport.joinChannel(0);
    }
    return owner;
  }

  disconnectClients() {
    this.clients.splice(0).forEach(client => client.transport.disconnect());
  }

  async close() {
    this.disconnectClients();
    await this.closeServer();
  }
}

/** The fake's clock runs as fast as the event loop allows. */
export async function startFakeEnvironment() {
  const scheduler = createManualScheduler();
  const createIdentity = async name => ({certificatePem: name});
  const ownerIdentity = await createIdentity('Owner');
  const scenario = {
    host: 'contract.example.org',
    name: 'Root',
    password: SERVER_PASSWORD,
    welcomeText: WELCOME_TEXT,
    maxBandwidth: MAX_BANDWIDTH,
    rootGroups: [{name: 'admin', add: [1]}],
    offlineRegistrations: [
      {
        userId: 1,
        name: 'Owner',
        hash: deriveHex(ownerIdentity.certificatePem, 20),
      },
    ],
  };
  const {network, servers} = createFakeMumble({
    scheduler,
    scenarios: [scenario],
  });

  let isRunning = true;
  async function runClock() {
    while (isRunning) {
      await scheduler.advanceAsync(20);
      await waitForImmediate();
    }
  }
  const clock = runClock();
  const environment = new Environment({
    services: {network, scheduler},
    server: servers.get(scenario.host),
    createIdentity,
    closeServer: () => {
      isRunning = false;
      return clock;
    },
  });
  return Object.assign(environment, {ownerIdentity});
}

/** A real server with its default permissions and limits, reached through the shipped C++. */
export async function startRealEnvironment({ini, chroot} = {}) {
  const services = createNativeServices(loadAddon());
  const server = await startMumbleServer({
    chroot,
    ini: {
      serverpassword: SERVER_PASSWORD,
      welcometext: WELCOME_TEXT,
      bandwidth: MAX_BANDWIDTH,
      ...ini,
    },
  });
  const environment = new Environment({
    services,
    server,
    createIdentity: name => services.certificates.generate(name),
    closeServer: () => server.close(),
  });

  const owner = await environment.connectWithCertificate({username: 'Owner'});
  const superUser = await environment.connect({
    username: 'SuperUser',
    password: server.superUserPassword,
  });
  const ownerId = await superUser.admin.registerUser(owner.session);
  await superUser.admin.addGroupMember(0, 'admin', ownerId);
  environment.disconnectClients();
  return Object.assign(environment, {ownerIdentity: owner.identity});
}

/** Registers the hooks that share one environment among the tests of a `describe` block. */
export function setUpEnvironment(startEnvironment, onStarted) {
  let environment;
  beforeAll(async () => {
    environment = await startEnvironment();
    onStarted(environment);
  }, 300000);
  afterEach(() => environment.disconnectClients());
  afterAll(() => environment.close());
}

/** Returns a network on which UDP is dropped in the directions that `filter` currently blocks. */
export function filterUdp(network, filter) {
  return {
    ...network,
    openUdp(options, {onDatagram, onClose}) {
      const socket = network.openUdp(options, {
        onDatagram: datagram => filter.blocksIncoming || onDatagram(datagram),
        onClose,
      });
      return {
        send(datagram) {
          if (filter.blocksOutgoing) {
            filter.droppedOutgoingCount =
              (filter.droppedOutgoingCount ?? 0) + 1;
          } else {
            socket.send(datagram);
          }
        },
        close: () => socket.close(),
      };
    },
  };
}
