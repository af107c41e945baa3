import fc from 'fast-check';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {encodeFrame} from '../../src/mumble/wire/framing';
import {
  logInScripted,
  MINIMAL_LOGIN,
  openScriptedConnection,
} from '../support/mumble/fakeSetup';
import {parseHex} from '../support/mumble/hex';

fc.configureGlobal({seed: 3, numRuns: 300});

const CHANNEL_STATE_TYPE = 7;
const TUNNEL_TYPE = 1;

test('an oversized frame ends the connection with protocolError', async () => {
  const {client, callbacks} = await logInScripted();

  callbacks.onData(parseHex('0007ffffffff'));

  expect(client.error).toMatchObject({
    code: 'protocolError',
    details: {reachedServer: true},
  });
});

test('a truncated message ends the connection with protocolError', async () => {
  const {client, callbacks} = await logInScripted();

  callbacks.onData(encodeFrame(CHANNEL_STATE_TYPE, parseHex('1a10')));

  expect(client.error.code).toBe('protocolError');
});

test('a ServerSync for an unknown session ends the connection with protocolError', async () => {
  const {client, receive} = await openScriptedConnection();

  receive(MINIMAL_LOGIN[0], ['ServerSync', {session: 9}]);

  expect(client.error.code).toBe('protocolError');
});

test('a malformed tunnelled voice packet is dropped', async () => {
  const {client, callbacks} = await logInScripted();

  callbacks.onData(encodeFrame(TUNNEL_TYPE, parseHex('80020005aa')));

  expect([client.state, client.events.voice]).toEqual(['connected', []]);
});

test('arbitrary frames and datagrams neither throw nor leak a timer', async () => {
  const payload = fc.oneof(
    fc.uint8Array({maxLength: 24}),
    fc.uint8Array({maxLength: 8, max: 48}),
  );
  const frames = fc.array(fc.tuple(fc.nat(27), payload), {minLength: 1});
  await fc.assert(
    fc.asyncProperty(
      frames,
      fc.boolean(),
      async (typesAndPayloads, isLoggedIn) => {
        const {client, callbacks, scheduler} = await (isLoggedIn
          ? logInScripted()
          : openScriptedConnection());

        for (const [type, bytes] of typesAndPayloads) {
          callbacks.onData(encodeFrame(type, bytes));
          callbacks.onDatagram?.(bytes);
        }
        await scheduler.advanceAsync(15000);

        expect([client.state, scheduler.getPendingCount()]).toEqual([
          'closed',
          0,
        ]);
      },
    ),
  );
});

test('any sequence of state messages leaves a tree that holds every user', async () => {
  const id = fc.nat(6);
  const createMessage = (name, fields) =>
    fc.tuple(fc.constant(name), fc.record(fields, {requiredKeys: []}));
  const message = fc.oneof(
    {
      weight: 4,
      arbitrary: createMessage('ChannelState', {channelId: id, parent: id}),
    },
    createMessage('ChannelRemove', {channelId: id}),
    createMessage('UserState', {
      session: id,
      channelId: id,
      name: fc.constant('Rider'),
    }),
    createMessage('PermissionQuery', {
      channelId: id,
      permissions: fc.nat(),
      flush: fc.boolean(),
    }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(message, {maxLength: 80, size: 'max'}),
      async messages => {
        const {client, receive} = await logInScripted();

        receive(...messages);

        const {channels, users} = client;
        const reachesRoot = (channelId, depth = 0) =>
          channelId === 0 ||
          (depth < channels.size &&
            reachesRoot(channels.get(channelId)?.parentId, depth + 1));
        const channelIds = [
          ...channels.keys(),
          ...[...users.values()].map(user => user.channelId),
        ];
        expect(channelIds.filter(channelId => !reachesRoot(channelId))).toEqual(
          [],
        );
      },
    ),
  );
});

describe('a long read', () => {
  const channelStates = Array.from({length: 100}, (_, index) => [
    'ChannelState',
    {channelId: index + 1, parent: 0},
  ]);

  /** Each reading of this clock takes 1 ms, like work on a slow phone. */
  function createSlowScheduler() {
    const scheduler = createManualScheduler();
    let workMs = 0;
    return {...scheduler, getTimeMs: () => scheduler.getTimeMs() + ++workMs};
  }

  test('is processed in several tasks', async () => {
    const {client, receive, scheduler} = await logInScripted(
      createSlowScheduler(),
    );

    receive(...channelStates);
    const firstTaskChannelCount = client.channels.size;
    scheduler.advance(0);

    expect(firstTaskChannelCount).toBeLessThan(10);
    expect(client.channels.size).toBe(101);
  });

  test('delivers a kick before the close that follows it', async () => {
    const {client, receive, callbacks, scheduler} = await logInScripted(
      createSlowScheduler(),
    );

    receive(...channelStates, [
      'UserRemove',
      {session: 1, actor: 2, reason: 'Bye'},
    ]);
    callbacks.onClose(null);
    scheduler.advance(0);

    expect(client.error).toMatchObject({
      code: 'kicked',
      details: {reason: 'Bye', actorName: 'Ana'},
    });
  });
});
