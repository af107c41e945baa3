import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';
import CodedError from '../utils/CodedError';
import {getRouteKey} from './connectOptions';
import {createAttemptBudget} from './createAttemptBudget';
import {createSavedServerPing} from './createSavedServerPing';
import {createSpeakers} from './createSpeakers';
import {getSelection} from './selection';
import Session from './Session';
import {canBeHeard, isLive} from './snapshot';

const MAX_SESSION_COUNT = 2;

/**
 * All sessions, addressed by server id. `events` emits `cue` (name), `voice`
 * (speakerKey, packet) and `speakerRemoved` (speakerKey).
 */
export function createSessions({storage, services}) {
  const {network, networkStatus, scheduler} = services;
  const store = createStore(() => ({
    items: [],
    activeServerId: null,
    talkServerIds: [],
  }));
  const events = new EventEmitter();
  const sessions = new Map();
  const budget = createAttemptBudget(scheduler);
  const speakers = createSpeakers(events);
  let selfState = {selfMute: false, selfDeaf: false};
  let chosenServerIds = [];
  let lastNetworkStatus = networkStatus.getStatus();

  function publish(choice = {}) {
    const items = [...sessions.values()].map(session => session.snapshot);
    store.setState({
      items,
      ...getSelection(items, {...store.getState(), chosenServerIds, ...choice}),
    });
  }

  function restoreSettings(serverId, transport) {
    for (const pref of storage.userPrefs.store.getState().items) {
      if (pref.serverId === serverId) {
        transport.setUserPref(pref.userName, pref);
      }
    }
    if (selfState.selfMute || selfState.selfDeaf) {
      transport.setSelfState(selfState);
    }
  }

  function createSession(serverId) {
    const session = new Session({serverId, storage, budget, services});
    session.on('change', () => publish());
    session.on('cue', name => events.emit('cue', name));
    session.on('login', transport => restoreSettings(serverId, transport));
    speakers.watchSession(session);
    return session;
  }

  function connect(serverId, {channelPath = []} = {}) {
    if (!storage.servers.getById(serverId)) {
      throw new CodedError('recordNotFound', `no server has id ${serverId}`);
    }
    const liveItems = store.getState().items.filter(isLive);
    if (!liveItems.some(item => item.serverId === serverId)) {
      if (liveItems.length >= MAX_SESSION_COUNT) {
        throw new CodedError(
          'sessionLimit',
          `session count has reached MAX_SESSION_COUNT ${MAX_SESSION_COUNT}`,
        );
      }
      if (liveItems.length === 0) {
        chosenServerIds = [serverId];
      }
      const session = sessions.get(serverId) ?? createSession(serverId);
      // A failed session moves to the end of the connection order.
      sessions.delete(serverId);
      sessions.set(serverId, session);
      session.start();
    }
    publish({activeServerId: serverId});
    if (channelPath?.length > 0) {
      sessions.get(serverId).followChannelPath(channelPath);
    }
  }

  function setTalkServers(serverIds) {
    chosenServerIds = serverIds;
    publish();
  }

  /** Leaving a talk target chooses the remaining server; dismissing a failed session does not. */
  function disconnect(serverId) {
    const wasTalkTarget = store.getState().talkServerIds.includes(serverId);
    sessions.get(serverId)?.close();
    sessions.delete(serverId);
    setTalkServers(
      wasTalkTarget
        ? [...sessions.keys()].filter(id => isLive(sessions.get(id).snapshot))
        : chosenServerIds.filter(id => id !== serverId),
    );
  }

  const disconnectAll = () => [...sessions.keys()].forEach(disconnect);

  const findTransport = serverId => sessions.get(serverId)?.getTransport();

  function getTransport(serverId) {
    const transport = findTransport(serverId);
    if (!transport) {
      throw new CodedError(
        'notConnected',
        `server ${serverId} is not connected`,
      );
    }
    return transport;
  }

  function handleNetworkStatus() {
    const status = networkStatus.getStatus();
    const isChanged =
      status.isConnected !== lastNetworkStatus.isConnected ||
      (status.isConnected && status.networkId !== lastNetworkStatus.networkId);
    lastNetworkStatus = status;
    if (isChanged) {
      sessions.forEach(session => session.handleNetworkChange(status));
    }
  }

  /** Applies a deleted server, or an edited address or proxy, to its session at once. */
  function handleStorageChange() {
    for (const [serverId, session] of [...sessions]) {
      const server = storage.servers.getById(serverId);
      if (!server) {
        disconnect(serverId);
      } else if (getRouteKey(storage, server) !== session.routeKey) {
        if (isLive(session.snapshot)) {
          session.start();
        } else {
          disconnect(serverId);
        }
      }
    }
  }

  const subscriptions = [
    networkStatus.subscribe(handleNetworkStatus),
    storage.servers.store.subscribe(handleStorageChange),
    storage.proxies.store.subscribe(handleStorageChange),
  ];

  return {
    store,
    speakingStore: speakers.store,
    events,
    connect,
    disconnect,
    disconnectAll,
    retryNow: serverId => sessions.get(serverId)?.retryNow(),
    dismissNotice: serverId => sessions.get(serverId)?.update({notice: null}),
    setActiveServer: activeServerId => publish({activeServerId}),
    setTalkServers,
    pingSavedServer: createSavedServerPing({storage, network, scheduler}),
    getAdmin: serverId => findTransport(serverId)?.admin ?? null,
    requestChannelDescription: (serverId, channelId) =>
      findTransport(serverId)?.requestChannelDescription(channelId),

    /** Pins the certificate that the failed attempt was offered, and connects. */
    async trustCertificate(serverId) {
      const error = sessions.get(serverId)?.snapshot.error;
      const certFingerprint = error?.details?.fingerprint;
      if (certFingerprint) {
        await storage.servers.update(serverId, {certFingerprint});
        connect(serverId);
      }
    },

    async submitPassword(serverId, password) {
      await storage.servers.update(serverId, {password});
      connect(serverId);
    },

    async joinChannel(serverId, channelId) {
      await getTransport(serverId).joinChannel(channelId);
    },

    async setUserPref(serverId, userName, changes) {
      await storage.userPrefs.setPref(serverId, userName, changes);
      sessions
        .get(serverId)
        ?.getLinkTransport()
        ?.setUserPref(userName, storage.userPrefs.getPref(serverId, userName));
    },

    async setTokens(serverId, tokens) {
      await storage.servers.setTokens(serverId, tokens);
      sessions.get(serverId)?.getLinkTransport()?.setTokens(tokens);
    },

    setSelfState(state) {
      selfState = state;
      sessions.forEach(session =>
        session.getLinkTransport()?.setSelfState(state),
      );
    },

    sendVoice(packet) {
      for (const serverId of store.getState().talkServerIds) {
        const session = sessions.get(serverId);
        if (canBeHeard(session.snapshot)) {
          session.getTransport()?.sendVoice(packet);
        }
      }
    },

    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      disconnectAll();
    },
  };
}
