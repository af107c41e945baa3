import {hasPermission, PERMISSIONS} from '../../../src/mumble/permissions';
import {pingServer} from '../../../src/mumble/pingServer';
import {waitUntil} from '../waitUntil';
import {
  filterUdp,
  MAX_BANDWIDTH,
  setUpEnvironment,
  WELCOME_TEXT,
} from './environments';

/** The behaviour of MumbleTransport that the fake and the real servers must all produce. */
export function describeTransportContract(startEnvironment) {
  let environment;
  setUpEnvironment(startEnvironment, started => (environment = started));

  async function createChannel(fields) {
    const owner = await environment.connectOwner();
    const channelId = await owner.admin.createChannel({
      parentId: 0,
      name: environment.createName('Channel'),
      ...fields,
    });
    return {owner, channelId};
  }

  async function connectOver(transport) {
    const isBlocked = transport === 'tcp';
    const network = filterUdp(environment.services.network, {
      blocksIncoming: isBlocked,
      blocksOutgoing: isBlocked,
    });
    const client = await environment.connect({network});
    await waitUntil(() =>
      client.events.ping.some(ping => ping.transport === transport),
    );
    return client;
  }

  async function exchangePackets(speaker, listener, packetCount, options) {
    await waitUntil(() => listener.users.has(speaker.session));
    const sent = speaker.sendPackets(packetCount, options);
    await waitUntil(() => listener.events.voice.at(-1)?.isTerminator);
    return {sent, received: listener.getReceivedPackets()};
  }

  describe('login', () => {
    test('reports channels, users and limits before it is connected', async () => {
      const client = await environment.connect({username: 'Zoë'});

      expect(client.eventNames.slice(0, 5)).toEqual([
        'state',
        'channels',
        'users',
        'config',
        'state',
      ]);
      expect(client.channels.get(0)).toMatchObject({
        name: 'Root',
        parentId: null,
      });
      expect(client.ownUser).toMatchObject({
        name: 'Zoë',
        channelId: 0,
        registeredId: null,
      });
      expect(client.events.config[0]).toEqual({
        maxBandwidth: MAX_BANDWIDTH,
        isOpusEnabled: true,
      });
    });

    test('delivers the welcome text', async () => {
      const client = await environment.connect();

      expect(client.events.state[1].welcomeText).toBe(WELCOME_TEXT);
    });

    test.each([
      ['certificateUntrusted', null],
      ['certificateChanged', '0'.repeat(64)],
    ])(
      'fails with %s and the presented fingerprint',
      async (code, expectedFingerprint) => {
        const {error} = await environment.attemptLogin({expectedFingerprint});

        expect(error).toMatchObject({
          code,
          details: {fingerprint: environment.server.fingerprint},
        });
      },
    );

    test.each([
      ['wrongServerPassword', {password: 'wrong'}],
      ['invalidUsername', {username: '🏍'}],
      ['wrongUserPassword', {username: 'Owner'}],
    ])('is rejected with %s', async (type, options) => {
      const {error} = await environment.attemptLogin(options);

      expect(error).toMatchObject({
        code: 'rejected',
        details: {type, reachedServer: true},
      });
    });

    test('a newer login replaces the older one', async () => {
      const older = await environment.connectWithCertificate({
        username: 'Twin',
      });

      await environment.connect({username: 'Twin', identity: older.identity});

      await waitUntil(() => older.state === 'closed');
      expect(older.error.code).toBe('replaced');
    });

    test('others see a user arrive and leave', async () => {
      const observer = await environment.connect();
      const client = await environment.connectWithCertificate({
        username: 'Visitor',
      });
      await waitUntil(() => observer.users.has(client.session));
      const visitor = observer.users.get(client.session);

      client.transport.disconnect();

      await waitUntil(() => !observer.users.has(client.session));
      expect(visitor).toMatchObject({name: 'Visitor', hasCertificate: true});
    });

    test('pingServer reports the user count without a login', async () => {
      const client = await environment.connect();
      const {host, port} = environment.server;

      const result = await pingServer(environment.services, {host, port});

      expect(result).toMatchObject({
        pingMs: expect.any(Number),
        userCount: client.users.size,
      });
    });
  });

  describe('channels', () => {
    test('joins a channel and returns to the root', async () => {
      const {channelId} = await createChannel();
      const client = await environment.connect();

      await client.transport.joinChannel(channelId);
      const joinedChannelId = client.ownUser.channelId;
      await client.transport.joinChannel(0);

      expect([joinedChannelId, client.ownUser.channelId]).toEqual([
        channelId,
        0,
      ]);
    });

    test('joining the current channel succeeds', async () => {
      const client = await environment.connect();

      await expect(client.transport.joinChannel(0)).resolves.toBeUndefined();
    });

    test('a burst of joins beyond the message rate limit is all applied', async () => {
      const {channelId} = await createChannel();
      const client = await environment.connect();
      const channelIds = [channelId, 0, channelId, 0, channelId, 0];

      const joins = channelIds.map(id =>
        client.transport.joinChannel(id).then(() => client.ownUser.channelId),
      );

      expect(await Promise.all(joins)).toEqual(channelIds);
    });

    test('marks a channel when Speak is denied during the session', async () => {
      const {owner, channelId} = await createChannel();
      const client = await environment.connect();
      await waitUntil(
        () => client.channels.get(channelId).permissions !== null,
      );
      const couldSpeak = client.channels.get(channelId).canSpeak;

      await owner.admin.addAclEntry(channelId, {
        group: 'all',
        deny: PERMISSIONS.speak,
      });

      await waitUntil(() => !client.channels.get(channelId).canSpeak);
      expect(couldSpeak).toBe(true);
      expect(client.channels.get(0).canSpeak).toBe(true);
    });

    test('reports root permissions for an owner only', async () => {
      const clients = [
        await environment.connectOwner(),
        await environment.connect(),
      ];

      const canBan = clients.map(client =>
        hasPermission(client.channels.get(0).permissions, PERMISSIONS.ban),
      );

      expect(canBan).toEqual([true, false]);
    });

    test('a password channel opens only after its token is set', async () => {
      const {owner, channelId} = await createChannel();
      await owner.admin.setChannelPassword(channelId, 'Hairpin');
      const client = await environment.connect();
      await expect(
        client.transport.joinChannel(channelId),
      ).rejects.toMatchObject({
        code: 'permissionDenied',
        details: {type: 'permission', permission: PERMISSIONS.enter, channelId},
      });

      client.transport.setTokens(['hairpin']);
      await client.transport.joinChannel(channelId);

      expect(client.ownUser.channelId).toBe(channelId);
    });

    test('loads a long description on request', async () => {
      const description = 'Three passes. '.repeat(20).trim();
      const {channelId} = await createChannel({description});
      const client = await environment.connect();
      expect(client.channels.get(channelId).hasUnloadedDescription).toBe(true);

      client.transport.requestChannelDescription(channelId);

      await waitUntil(
        () => !client.channels.get(channelId).hasUnloadedDescription,
      );
      expect(client.channels.get(channelId).description).toBe(description);
    });
  });

  describe('voice', () => {
    test.each([
      ['udp', 'udp'],
      ['udp', 'tcp'],
      ['tcp', 'udp'],
      ['tcp', 'tcp'],
    ])(
      'arrives intact from %s to %s',
      async (speakerTransport, listenerTransport) => {
        const speaker = await connectOver(speakerTransport);
        const listener = await connectOver(listenerTransport);

        const {sent, received} = await exchangePackets(speaker, listener, 20);

        expect(received).toEqual(sent);
      },
    );

    test('loses no packet over a full cycle of the nonce byte', async () => {
      const speaker = await connectOver('udp');
      const listener = await connectOver('udp');
      await waitUntil(() => listener.users.has(speaker.session));
      const sent = [];

      while (sent.length < 256) {
        sent.push(
          ...speaker.sendPackets(64, {byteCount: 1, firstIndex: sent.length}),
        );
        await waitUntil(() => listener.events.voice.length >= sent.length);
      }

      expect(listener.getReceivedPackets()).toEqual(sent);
    });

    test('reaches a listener whose UDP works only towards the server', async () => {
      const network = filterUdp(environment.services.network, {
        blocksIncoming: true,
      });
      const listener = await environment.connect({network});
      const speaker = await connectOver('udp');

      const {sent, received} = await exchangePackets(speaker, listener, 5);

      expect(received).toEqual(sent);
    });

    test('marks the speaker from the first packet to the terminator', async () => {
      const listener = await connectOver('tcp');
      const speaker = await connectOver('tcp');

      await exchangePackets(speaker, listener, 3);

      const {session} = speaker;
      expect(listener.events.speaking).toEqual([
        {session, isSpeaking: true},
        {session, isSpeaking: false},
      ]);
    });

    test('others see self-deafen, which implies self-mute', async () => {
      const client = await environment.connect();
      const observer = await environment.connect();

      client.transport.setSelfState({selfMute: false, selfDeaf: true});

      await waitUntil(() => observer.users.get(client.session).selfDeaf);
      expect(observer.users.get(client.session).selfMute).toBe(true);
    });
  });
}
