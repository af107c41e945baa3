import {createRiderSpeech} from './riderSpeech';
import {Denial} from './server/denials';

const SLOW_LATENCY_MS = 1500;

/** Switches faults and simulates other riders. A `host` of null or undefined selects every server. */
export function createControls({scheduler, servers, internet}) {
  const speech = createRiderSpeech(scheduler, servers);
  const absentRiders = new Map();

  function getServer(host) {
    if (!servers.has(host)) {
      throw new RangeError(`host ${host} is not a fake server`);
    }
    return servers.get(host);
  }

  function getRider(host, name) {
    const rider = getServer(host).findUser(name);
    if (!rider) {
      throw new RangeError(`user ${name} is not on ${host}`);
    }
    return rider;
  }

  const selectServers = host =>
    host ? [getServer(host)] : [...servers.values()];
  const selectLinks = host =>
    [...internet.links].filter(
      link => !host || link.server === getServer(host),
    );
  const selectRecords = (records, host) =>
    records.filter(record => !host || record.host === host);
  const setFaults = (host, faults) =>
    selectServers(host).forEach(server => Object.assign(server.faults, faults));
  const dropLink = host =>
    selectLinks(host).forEach(link => link.reportFailure('connectionLost'));
  const silenceLink = host =>
    selectLinks(host).forEach(link => link.setSilent(true));

  /** Calls `action(server, user, actor)` for each connected app; the actor is the first simulated rider. */
  function forEachClient(host, action) {
    for (const server of selectServers(host)) {
      const actor = [...server.users.values()].find(user => !user.connection);
      server.getClientUsers().forEach(user => action(server, user, actor));
    }
  }

  return {
    setOnline(isOnline) {
      internet.isOnline = isOnline;
      if (!isOnline) {
        dropLink();
      }
    },
    /** A handover: open links go silent, and their sessions linger on the servers. */
    changeAddress() {
      internet.addressIndex++;
      silenceLink();
    },
    dropLink,
    silenceLink,
    resumeLink: host =>
      selectLinks(host).forEach(link => link.setSilent(false)),
    setUdpBlocked: (host, isUdpBlocked) => setFaults(host, {isUdpBlocked}),
    setUnreachable: (host, isUnreachable) =>
      setFaults(host, {connectErrorCode: isUnreachable ? 'unreachable' : null}),
    setConnectError: (host, connectErrorCode) =>
      setFaults(host, {connectErrorCode}),
    setSlow: (host, isSlow, latencyMs = SLOW_LATENCY_MS) =>
      setFaults(host, {extraLatencyMs: isSlow ? latencyMs : 0}),
    setSrvRecords: (name, records) => internet.srvRecords.set(name, records),

    changeCertificate: host =>
      selectServers(host).forEach(server => server.changeCertificate()),
    getFingerprint: host => getServer(host).fingerprint,
    setLoginRefusal: (host, loginRefusal) => setFaults(host, {loginRefusal}),
    setRequestDenial: (host, denialReason) => setFaults(host, {denialReason}),
    sendDenial: (host, reason) =>
      forEachClient(host, (server, user) =>
        user.connection.send(
          'PermissionDenied',
          new Denial('text', {reason}).reply,
        ),
      ),

    kick: (host, reason = '') =>
      forEachClient(host, (server, user, actor) =>
        server.removeUser(user, {reason, actor: actor.session}),
      ),
    ban: (host, reason = '') =>
      forEachClient(host, (server, user, actor) =>
        server.banUser(user, {reason, actor: actor.session}),
      ),
    clearBans: host =>
      selectServers(host).forEach(server => server.bans.splice(0)),
    replaceSession: host =>
      forEachClient(host, (server, user) => server.removeUser(user)),
    setServerMute: (host, mute) =>
      forEachClient(host, (server, user, actor) =>
        server.updateUser(user, {mute}, actor),
      ),
    removeChannel(host, name) {
      const server = getServer(host);
      server.removeChannel(
        [...server.channels.values()].find(channel => channel.name === name),
      );
    },

    removeRider(host, name) {
      const rider = getRider(host, name);
      absentRiders.set(`${host}/${name}`, rider);
      getServer(host).removeUser(rider);
    },
    returnRider(host, name) {
      const server = getServer(host);
      const rider = absentRiders.get(`${host}/${name}`);
      if (absentRiders.delete(`${host}/${name}`)) {
        server.addUser({
          ...rider,
          channelId: server.channels.has(rider.channelId) ? rider.channelId : 0,
        });
      }
    },
    moveUser: (host, name, channelId) =>
      getServer(host).updateUser(getRider(host, name), {channelId}),
    speak: (host, name, durationMs) =>
      speech.startSpeech(getServer(host), getRider(host, name), durationMs),
    setChatter: speech.setChatter,

    getConnectionAttempts: host =>
      selectRecords(internet.records.attempts, host),
    getReceivedVoice: host => selectRecords(internet.records.voice, host),
    getDirectHosts: () => [...new Set(internet.records.directHosts)],
    getOpenSocketCount: () => internet.links.size + internet.udpSockets.size,
    clearRecords: () =>
      Object.values(internet.records).forEach(records => records.splice(0)),
  };
}
