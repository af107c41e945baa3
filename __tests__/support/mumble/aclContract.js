import {hasPermission, PERMISSIONS} from '../../../src/mumble/permissions';
import {waitUntil} from '../waitUntil';
import {setUpEnvironment} from './environments';

const {speak, enter, move, muteDeafen} = PERMISSIONS;

/** Each ACL and group operation, verified from a second connection. */
export function describeAclContract(startEnvironment) {
  let environment;
  let channelId;
  setUpEnvironment(startEnvironment, started => (environment = started));

  /** Every call is a new login, with its own message rate limit and no state from earlier calls. */
  async function callAdmin(operation, ...args) {
    const owner = await environment.connectOwner();
    return owner.admin[operation](...args);
  }

  const changeAcl = (operation, ...args) =>
    callAdmin(operation, channelId, ...args);
  const readAcl = () => changeAcl('getAcl');
  const readOwnEntries = async () =>
    (await readAcl()).entries.filter(entry => !entry.isInherited);
  const readGroup = async name =>
    (await readAcl()).groups.find(group => group.name === name);
  const addEntry = async fields =>
    (await changeAcl('addAclEntry', fields)).entries.at(-1);

  async function connectRegisteredRider() {
    const rider = await environment.connectWithCertificate();
    const id = await rider.admin.registerUser(rider.session);
    return {rider, member: {id, name: rider.ownUser.name}};
  }

  async function enterNewSubchannel() {
    channelId = await callAdmin('createChannel', {
      parentId: channelId,
      name: environment.createName('Channel'),
    });
  }

  beforeEach(() => {
    channelId = 0;
    return enterNewSubchannel();
  });

  describe('entries', () => {
    test('adds an entry without copying the inherited ones', async () => {
      const fields = {
        group: 'auth',
        appliesHere: true,
        appliesToSubchannels: false,
        grant: move,
        deny: speak,
      };

      await addEntry(fields);

      const {entries} = await readAcl();
      expect(entries.filter(entry => !entry.isInherited)).toMatchObject([
        fields,
      ]);
      expect(entries[0]).toMatchObject({isInherited: true, group: 'admin'});
    });

    test('an entry for a user shows the name and grants the permission', async () => {
      const {rider, member} = await connectRegisteredRider();

      const entry = await addEntry({userId: member.id, grant: muteDeafen});

      await waitUntil(() =>
        hasPermission(rider.channels.get(channelId).permissions, muteDeafen),
      );
      expect(entry).toMatchObject({userName: member.name, group: null});
    });

    test("an edit keeps another admin's change to the same entry", async () => {
      const staleEntry = await addEntry({group: 'all'});
      await changeAcl('updateAclEntry', staleEntry, {grant: move});

      await changeAcl('updateAclEntry', staleEntry, {grant: 0, deny: speak});

      expect(await readOwnEntries()).toMatchObject([
        {grant: move, deny: speak},
      ]);
    });

    test('a removal keeps an entry that was added since the read', async () => {
      const staleEntry = await addEntry({group: 'all', deny: speak});
      await addEntry({group: 'auth', grant: speak});

      await changeAcl('removeAclEntry', staleEntry);

      expect(await readOwnEntries()).toMatchObject([{group: 'auth'}]);
    });

    test('editing an entry that was removed fails with notFound', async () => {
      const entry = await addEntry({group: 'all'});
      await changeAcl('removeAclEntry', entry);

      await expect(
        changeAcl('updateAclEntry', entry, {deny: enter}),
      ).rejects.toMatchObject({code: 'notFound'});
    });

    test('reorders entries', async () => {
      await addEntry({group: 'all'});
      const second = await addEntry({group: 'auth'});

      await changeAcl('moveAclEntry', second, -1);

      expect(await readOwnEntries()).toMatchObject([
        {group: 'auth'},
        {group: 'all'},
      ]);
    });

    test('turns inheritance off', async () => {
      await addEntry({group: 'admin', grant: PERMISSIONS.write});

      await changeAcl('setAclInheritance', false);

      expect(await readAcl()).toMatchObject({
        inheritsEntries: false,
        entries: [{isInherited: false}],
      });
    });

    test('replaces a channel password', async () => {
      await changeAcl('setChannelPassword', 'first');

      await changeAcl('setChannelPassword', 'second');

      expect((await readAcl()).password).toBe('second');
      expect(await readOwnEntries()).toHaveLength(2);
    });

    test('removing a channel password leaves the other entries', async () => {
      await addEntry({group: 'all', deny: speak});
      await changeAcl('setChannelPassword', 'first');

      await changeAcl('setChannelPassword', '');

      expect(await readOwnEntries()).toMatchObject([
        {group: 'all', deny: speak},
      ]);
    });
  });

  describe('groups', () => {
    beforeEach(() => changeAcl('addGroup', ' Marshals '));

    test('a second group of the same name fails with alreadyExists', async () => {
      await expect(changeAcl('addGroup', 'marshals')).rejects.toMatchObject({
        code: 'alreadyExists',
      });
    });

    test('adds a member', async () => {
      const {member} = await connectRegisteredRider();

      await changeAcl('addGroupMember', 'marshals', member.id);

      expect((await readGroup('marshals')).members).toEqual([member]);
    });

    test('removes a member without excluding it', async () => {
      const {member} = await connectRegisteredRider();
      await changeAcl('addGroupMember', 'marshals', member.id);

      await changeAcl('removeGroupMember', 'marshals', member.id);

      expect(await readGroup('marshals')).toMatchObject({
        members: [],
        excludedMembers: [],
      });
    });

    test('removing an inherited member excludes it', async () => {
      const {member} = await connectRegisteredRider();
      await changeAcl('addGroupMember', 'marshals', member.id);
      await enterNewSubchannel();

      await changeAcl('removeGroupMember', 'marshals', member.id);

      expect(await readGroup('marshals')).toMatchObject({
        isInherited: true,
        inheritedMembers: [member],
        excludedMembers: [member],
      });
    });

    test('changes the inheritance of a group', async () => {
      const changes = {inheritsMembers: false, isInheritable: false};

      await changeAcl('updateGroup', 'marshals', changes);

      expect(await readGroup('marshals')).toMatchObject(changes);
    });

    test('removes a group and keeps the inherited ones', async () => {
      await changeAcl('removeGroup', 'marshals');

      expect((await readAcl()).groups).toMatchObject([
        {name: 'admin', isInherited: true},
      ]);
    });
  });
}
