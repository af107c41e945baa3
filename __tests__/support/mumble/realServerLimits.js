import {hasPermission, PERMISSIONS} from '../../../src/mumble/permissions';
import {waitUntil} from '../waitUntil';
import {filterUdp, setUpEnvironment} from './environments';

/** Behaviour that depends on parts of a real server that the fake does not model. */
export function describeRealServerLimits(startEnvironment) {
  let environment;
  setUpEnvironment(startEnvironment, started => (environment = started));

  async function connectOverUdp(filter = {}) {
    const client = await environment.connect({
      network: filterUdp(environment.services.network, filter),
    });
    await waitUntil(() => client.transport.getVoiceTransport() === 'udp');
    return client;
  }

  test('a 2 s backlog drains within the bandwidth limit without loss', async () => {
    const listener = await connectOverUdp();
    const speaker = await connectOverUdp();
    await waitUntil(() => listener.users.has(speaker.session));

    const sent = speaker.sendPackets(100, {byteCount: 100});

    await waitUntil(() => listener.events.voice.at(-1)?.isTerminator);
    expect(listener.getReceivedPackets()).toEqual(sent);
  });

  test('UDP resynchronises after more lost packets than the receive window', async () => {
    const listenerFilter = {};
    const speakerFilter = {};
    const listener = await connectOverUdp(listenerFilter);
    const speaker = await connectOverUdp(speakerFilter);
    const observer = await connectOverUdp();
    const getUdpPingCount = client =>
      client.events.ping.filter(({transport}) => transport === 'udp').length;

    // The listener misses 150 of the server's datagrams, and the server 150 of the speaker's.
    listenerFilter.blocksIncoming = true;
    speaker.sendPackets(150, {byteCount: 1});
    await waitUntil(() => observer.events.voice.length === 150);
    speakerFilter.blocksOutgoing = true;
    speaker.sendPackets(150, {byteCount: 1});
    await waitUntil(() => speakerFilter.droppedOutgoingCount >= 150);
    listenerFilter.blocksIncoming = false;
    speakerFilter.blocksOutgoing = false;
    const pingCounts = [listener, speaker].map(getUdpPingCount);
    await waitUntil(() =>
      [listener, speaker].every(
        (client, index) => getUdpPingCount(client) > pingCounts[index],
      ),
    );
    listener.events.voice.length = 0;
    const sent = speaker.sendPackets(5);

    await waitUntil(() => listener.events.voice.at(-1)?.isTerminator);
    expect(listener.getReceivedPackets()).toEqual(sent);
  });

  test('SuperUser may administer but not speak', async () => {
    const {channels} = await environment.connect({
      username: 'SuperUser',
      password: environment.server.superUserPassword,
    });

    expect(hasPermission(channels.get(0).permissions, PERMISSIONS.ban)).toBe(
      true,
    );
    expect(channels.get(0).canSpeak).toBe(false);
  });

  test('a server that stops ends the connection with connectionLost', async () => {
    const client = await environment.connect();

    await environment.server.restart();

    await waitUntil(() => client.state === 'closed');
    expect(client.error).toMatchObject({
      code: 'connectionLost',
      details: {reachedServer: true},
    });
  });
}
