import {ALPINE_HOST, LARGE_HOST, VAN_HOST} from '../../dev/fakeMumble';
import {
  createFakeSetup,
  logInScripted,
  SUNDAY_RIDE_ID,
} from '../support/mumble/fakeSetup';

let setup;
let scheduler;
let controls;
beforeEach(() => {
  setup = createFakeSetup();
  ({scheduler, controls} = setup);
});

describe('requests', () => {
  test('a request without a reply fails with timeout', async () => {
    const client = await setup.connect();
    controls.silenceLink();

    await expect(
      setup.settle(client.transport.joinChannel(SUNDAY_RIDE_ID), 10000),
    ).rejects.toMatchObject({code: 'timeout'});
  });

  test('the late denial of a timed-out request does not fail the next one', async () => {
    const client = await setup.connect({host: VAN_HOST});
    controls.silenceLink();
    await setup.settle(
      client.admin.getBans().catch(error => error),
      10000,
    );

    const join = client.transport.joinChannel(1);
    controls.resumeLink();

    await expect(setup.settle(join)).resolves.toBeUndefined();
  });

  test('a pending request fails when the link drops', async () => {
    const client = await setup.connect();
    const join = client.transport.joinChannel(SUNDAY_RIDE_ID);

    controls.dropLink();

    await expect(join).rejects.toMatchObject({code: 'connectionLost'});
  });

  test('joining an unknown channel fails with notFound', async () => {
    const client = await setup.connect();

    await expect(client.transport.joinChannel(99)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test("a join that the server's rate limit drops is sent again", async () => {
    const client = await setup.connect();
    const [connection] = setup.servers.get(ALPINE_HOST).connections;
    while (connection.takeMessageToken()) {}

    await setup.settle(client.transport.joinChannel(SUNDAY_RIDE_ID), 3000);

    expect(client.ownUser.channelId).toBe(SUNDAY_RIDE_ID);
  });

  test("a denied request carries the server's reason", async () => {
    const client = await setup.connect();
    controls.setRequestDenial(null, 'Closed today');

    await expect(
      setup.settle(client.transport.joinChannel(SUNDAY_RIDE_ID)),
    ).rejects.toMatchObject({details: {type: 'text', reason: 'Closed today'}});
  });

  test('a denial without a request is emitted as reject', async () => {
    const client = await setup.connect();

    await setup.settle(controls.sendDenial(null, 'Not now'));

    expect(client.events.reject).toMatchObject([
      {code: 'permissionDenied', details: {reason: 'Not now'}},
    ]);
  });

  test('rapid self-mute changes end in the last value without a backlog', async () => {
    const client = await setup.connect();

    for (let index = 0; index < 50; index++) {
      client.transport.setSelfState({selfMute: index % 2 === 0});
    }
    await scheduler.advanceAsync(200);

    expect(
      client.events.users.map(users => users.get(client.session).selfMute),
    ).toEqual([false, true, false]);
  });

  test('self-mute that is set before the login is applied after it', async () => {
    const client = setup.startClient();

    await setup.settle(client.transport.setSelfState({selfMute: true}));

    expect(client.ownUser.selfMute).toBe(true);
  });
});

describe('state', () => {
  test('a change replaces only the changed entry', async () => {
    const {client, receive} = await logInScripted();
    const before = client.users;

    receive(['UserState', {session: 2, selfMute: true}]);

    expect(client.users.get(1)).toBe(before.get(1));
    expect([before.get(2).selfMute, client.users.get(2).selfMute]).toEqual([
      false,
      true,
    ]);
  });

  test('the changes in one read are emitted once', async () => {
    const {client, receive} = await logInScripted();

    receive(
      ['UserState', {session: 3, name: 'Rui'}],
      ['UserRemove', {session: 2}],
    );

    expect(client.events.users.map(users => [...users.keys()])).toEqual([
      [1, 2],
      [1, 3],
    ]);
  });

  test('a message that changes nothing emits nothing', async () => {
    const {client, receive} = await logInScripted();

    receive(
      ['UserState', {session: 2, selfMute: false}],
      ['ChannelState', {channelId: 0, name: 'Root'}],
    );

    expect([client.events.users.length, client.events.channels.length]).toEqual(
      [1, 1],
    );
  });

  test('a new description hash invalidates the text', async () => {
    const {client, receive} = await logInScripted();
    receive(['ChannelState', {channelId: 0, description: 'Old'}]);

    receive([
      'ChannelState',
      {channelId: 0, descriptionHash: new Uint8Array(20)},
    ]);

    expect(client.channels.get(0)).toMatchObject({
      description: '',
      hasUnloadedDescription: true,
    });
  });

  test('reports later changes of the bandwidth limit and the codec', async () => {
    const {client, receive} = await logInScripted();

    receive(
      ['ServerConfig', {maxBandwidth: 32000}],
      ['CodecVersion', {opus: false}],
    );

    expect(client.events.config.at(-1)).toEqual({
      maxBandwidth: 32000,
      isOpusEnabled: false,
    });
  });

  test('learns the permissions of all 1,000 channels of a large server', async () => {
    const client = await setup.connect({host: LARGE_HOST});

    await scheduler.advanceAsync(2000);

    expect(
      [...client.channels.values()].filter(
        channel => channel.permissions !== null,
      ),
    ).toHaveLength(1000);
  });
});
