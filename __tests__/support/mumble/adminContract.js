import {PERMISSIONS} from '../../../src/mumble/permissions';
import {waitUntil} from '../waitUntil';
import {setUpEnvironment} from './environments';

/** Each channel, user, registration and ban operation, verified from a second connection. */
export function describeAdminContract(startEnvironment) {
  let environment;
  let owner;
  let rider;
  setUpEnvironment(startEnvironment, started => (environment = started));

  beforeEach(async () => {
    rider = await environment.connectWithCertificate();
    owner = await environment.connectOwner();
  });

  async function createChannel(fields) {
    const channelId = await owner.admin.createChannel({
      parentId: 0,
      name: environment.createName('Channel'),
      ...fields,
    });
    await waitUntil(() => rider.channels.has(channelId));
    return channelId;
  }

  /** A new login of the owner, which shares no state with the previous one. */
  async function reconnectAdmin() {
    owner = await environment.connectOwner();
    return owner.admin;
  }

  describe('channels', () => {
    test('creates a channel', async () => {
      const fields = {
        name: 'Café #1',
        description: 'Helmets off',
        position: -2,
        maxUsers: 8,
      };

      const channelId = await createChannel(fields);

      expect(rider.channels.get(channelId)).toMatchObject({
        parentId: 0,
        ...fields,
      });
    });

    test('creates a temporary channel and enters it', async () => {
      const channelId = await createChannel({isTemporary: true});

      expect(rider.channels.get(channelId).isTemporary).toBe(true);
      expect(owner.ownUser.channelId).toBe(channelId);
    });

    test('a duplicate name is denied', async () => {
      await createChannel({name: 'Twice'});

      await expect(createChannel({name: 'Twice'})).rejects.toMatchObject({
        code: 'permissionDenied',
        details: {type: 'channelName'},
      });
    });

    test('edits and moves a channel', async () => {
      const parentId = await createChannel();
      const channelId = await createChannel({description: 'Old'});
      const changes = {
        name: 'Renamed',
        description: '',
        position: 4,
        maxUsers: 3,
        parentId,
      };

      await owner.admin.updateChannel(channelId, changes);

      await waitUntil(() => rider.channels.get(channelId).name === 'Renamed');
      expect(rider.channels.get(channelId)).toMatchObject(changes);
    });

    test('an edit may repeat the current name', async () => {
      const channelId = await createChannel({name: 'Same'});

      await owner.admin.updateChannel(channelId, {name: 'Same', position: 7});

      expect(owner.channels.get(channelId).position).toBe(7);
    });

    test('deletes a channel with its descendants and moves their users up', async () => {
      const parentId = await createChannel();
      const childId = await createChannel({parentId});
      await rider.transport.joinChannel(childId);

      await owner.admin.removeChannel(parentId);

      await waitUntil(() => !rider.channels.has(parentId));
      expect(rider.channels.has(childId)).toBe(false);
      expect(rider.ownUser.channelId).toBe(0);
    });

    test('a full channel is denied', async () => {
      const channelId = await createChannel({maxUsers: 1});
      await owner.transport.joinChannel(channelId);

      await expect(
        rider.transport.joinChannel(channelId),
      ).rejects.toMatchObject({details: {type: 'channelFull'}});
    });
  });

  describe('users', () => {
    test('kicks with a reason', async () => {
      await owner.admin.kickUser(rider.session, 'Open microphone');

      await waitUntil(() => rider.state === 'closed');
      expect(rider.error).toMatchObject({
        code: 'kicked',
        details: {reason: 'Open microphone', actorName: 'Owner'},
      });
    });

    test('bans with a reason until the ban is removed', async () => {
      const {name} = rider.ownUser;

      await owner.admin.banUser(rider.session, 'Music');
      await waitUntil(() => rider.state === 'closed');
      const refused = await environment.attemptLogin();
      const [ban] = await owner.admin.getBans();
      await owner.admin.removeBan(ban);
      const admitted = await environment.attemptLogin();

      expect(rider.error).toMatchObject({
        code: 'banned',
        details: {reason: 'Music'},
      });
      expect(ban).toMatchObject({name, reason: 'Music', durationS: 0});
      expect([refused.error.code, admitted.state]).toEqual([
        'handshakeReset',
        'connected',
      ]);
    });

    test('moves a user', async () => {
      const channelId = await createChannel();

      await owner.admin.moveUser(rider.session, channelId);

      await waitUntil(() => rider.ownUser.channelId !== 0);
      expect(rider.ownUser.channelId).toBe(channelId);
    });

    test('server-mutes and unmutes a user', async () => {
      await owner.admin.setServerMute(rider.session, true);
      await waitUntil(() => rider.ownUser.serverMute);

      await owner.admin.setServerMute(rider.session, false);

      await waitUntil(() => !rider.ownUser.serverMute);
      expect(owner.users.get(rider.session).serverMute).toBe(false);
    });

    test.each([
      ['createChannel', () => [{parentId: 0, name: 'Mine'}]],
      ['updateChannel', () => [0, {position: 3}]],
      ['kickUser', () => [owner.session, '']],
      ['banUser', () => [owner.session, '']],
      ['setServerMute', () => [owner.session, true]],
      ['getRegisteredUsers', () => []],
      ['getBans', () => []],
      ['getAcl', () => [0]],
    ])(
      '%s is denied without the permission',
      async (operation, getArguments) => {
        await waitUntil(() => rider.users.has(owner.session));

        await expect(
          rider.admin[operation](...getArguments()),
        ).rejects.toMatchObject({
          code: 'permissionDenied',
          details: {type: 'permission'},
        });
        expect(rider.events.reject).toEqual([]);
      },
    );

    test('a denial is attributed to the right one of two requests', async () => {
      const channelId = await createChannel();

      const [denied, allowed] = await Promise.allSettled([
        rider.admin.getBans(),
        rider.transport.joinChannel(channelId),
      ]);

      expect(denied.reason.details.permission).toBe(PERMISSIONS.ban);
      expect(allowed.status).toBe('fulfilled');
    });
  });

  describe('registrations', () => {
    test('a user registers itself', async () => {
      const id = await rider.admin.registerUser(rider.session);

      expect(await owner.admin.getRegisteredUsers()).toContainEqual(
        expect.objectContaining({id, name: rider.ownUser.name}),
      );
    });

    test('a registered certificate keeps its name at the next login', async () => {
      const {name} = rider.ownUser;
      const registeredId = await owner.admin.registerUser(rider.session);

      const next = await environment.connect({
        username: 'Other',
        identity: rider.identity,
      });

      expect(next.ownUser).toMatchObject({name, registeredId});
    });

    test('a user without a certificate cannot be registered', async () => {
      const anonymous = await environment.connect();

      await expect(
        anonymous.admin.registerUser(anonymous.session),
      ).rejects.toMatchObject({details: {type: 'missingCertificate'}});
    });

    test('renames a registered user', async () => {
      const id = await owner.admin.registerUser(rider.session);

      await owner.admin.renameRegisteredUser(id, ' Navigator ');

      expect(await rider.admin.findRegisteredUser('Navigator')).toEqual({
        id,
        name: 'Navigator',
      });
    });

    test.each(['Owner', ''])(
      'renaming to "%s" is denied and keeps the registration',
      async newName => {
        const {name} = rider.ownUser;
        const id = await owner.admin.registerUser(rider.session);

        await expect(
          owner.admin.renameRegisteredUser(id, newName),
        ).rejects.toMatchObject({details: {type: 'userName'}});

        expect(await rider.admin.findRegisteredUser(name)).toEqual({id, name});
      },
    );

    test('removes a registration', async () => {
      const id = await owner.admin.registerUser(rider.session);
      await waitUntil(() => rider.ownUser.registeredId === id);

      await owner.admin.removeRegisteredUser(id);

      await waitUntil(() => rider.ownUser.registeredId === null);
      await expect(
        rider.admin.findRegisteredUser(rider.ownUser.name),
      ).rejects.toMatchObject({code: 'notFound'});
    });
  });

  describe('bans', () => {
    afterEach(async () => {
      for (const ban of await owner.admin.getBans()) {
        await owner.admin.removeBan(ban);
      }
    });

    test.each(['198.51.100.7', '203.0.113.0/24', '2001:db8::/32'])(
      'adds a ban of %s',
      async address => {
        const ban = {address, name: 'Horn', reason: 'Noise', durationS: 3600};

        await owner.admin.addBan(ban);

        const [stored] = await (await reconnectAdmin()).getBans();
        expect(stored).toMatchObject(ban);
        expect(
          Math.abs(Date.parse(stored.startedAt) - Date.now()),
        ).toBeLessThan(600000);
      },
    );

    test('removing a ban keeps one that was added since the list was read', async () => {
      const [first] = await owner.admin.addBan({address: '198.51.100.1'});
      const [, second] = await owner.admin.addBan({
        address: '198.51.100.2',
        durationS: 3600,
      });

      await owner.admin.removeBan(first);

      expect(await (await reconnectAdmin()).getBans()).toEqual([second]);
    });

    test('concurrent additions are both kept', async () => {
      const addresses = ['198.51.100.1', '198.51.100.2'];

      await Promise.all(
        addresses.map(address => owner.admin.addBan({address})),
      );

      const bans = await (await reconnectAdmin()).getBans();
      expect(bans.map(({address}) => address)).toEqual(addresses);
    });
  });
}
