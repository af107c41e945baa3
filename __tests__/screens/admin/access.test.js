import {screen} from '@testing-library/react-native';
import {PERMISSIONS} from '../../../src/mumble/permissions';
import {renderAdmin} from './renderAdmin';

const SUNDAY_RIDE = {channelId: 1};
const CAFE = {channelId: 2};
const ANNOUNCEMENTS = {channelId: 3};
const MARSHALS_RULE = 'Group “marshals”';

const getAcl = (app, {channelId}) =>
  app.request(admin => admin.getAcl(channelId));

async function getOwnEntries(app, channel) {
  const {entries} = await getAcl(app, channel);
  return entries.filter(entry => !entry.isInherited);
}

describe('rules', () => {
  test('warns that a new password silences the riders in the channel', async () => {
    const app = await renderAdmin('AccessRules', SUNDAY_RIDE);
    await app.press('Channel password');

    await app.fill('Password', 'espresso');

    expect(screen.getByText(/4 riders .* can't speak/)).toBeOnTheScreen();
  });

  test("checks the rule's current subject in the picker", async () => {
    const app = await renderAdmin('AccessRules', ANNOUNCEMENTS);

    await app.pressAndWait(MARSHALS_RULE, MARSHALS_RULE);

    expect(screen.getByRole('radio', {name: /marshals/})).toBeChecked();
  });

  test('marks the list as outdated until it has been read again', async () => {
    const app = await renderAdmin('AccessRules', CAFE);
    const admin = app.client.sessions.getAdmin(app.serverId);
    await app.press('Add rule');
    jest.spyOn(admin, 'getAcl').mockReturnValue(new Promise(() => {}));

    await app.pressAndWait('Speak: Deny', 'Save rule');

    expect(screen.getByText('Updating')).toBeOnTheScreen();
  });

  test('marks inherited rules', async () => {
    await renderAdmin('AccessRules', ANNOUNCEMENTS);

    expect(screen.getAllByText('Inherited')).toHaveLength(2);
  });

  test('adds a rule for one rider', async () => {
    const app = await renderAdmin('AccessRules', CAFE);
    await app.pressAndWait('Add rule', 'Everyone', 'One rider');
    await app.pressAndWait('Tomas');

    await app.pressAndWait('This channel', 'Speak: Deny', 'Save rule');

    expect(await getOwnEntries(app, CAFE)).toMatchObject([
      {userName: 'Tomas', deny: PERMISSIONS.speak, appliesToSubchannels: false},
    ]);
  });

  test('keeps a permission that changed on the server during an edit', async () => {
    const {speak, move, whisper} = PERMISSIONS;
    const app = await renderAdmin('AccessRules', ANNOUNCEMENTS);
    await app.press(MARSHALS_RULE);
    const [, entry] = await getOwnEntries(app, ANNOUNCEMENTS);
    await app.request(admin =>
      admin.updateAclEntry(ANNOUNCEMENTS.channelId, entry, {
        grant: speak | move,
      }),
    );

    await app.pressAndWait('Whisper: Allow', 'Save rule');

    const [, savedEntry] = await getOwnEntries(app, ANNOUNCEMENTS);
    expect(savedEntry.grant).toBe(speak | move | whisper);
  });

  test('reorders rules', async () => {
    const app = await renderAdmin('AccessRules', ANNOUNCEMENTS);

    await app.pressAndWait(`Move up: ${MARSHALS_RULE}`);

    expect(await getOwnEntries(app, ANNOUNCEMENTS)).toMatchObject([
      {group: 'marshals'},
      {group: 'all'},
    ]);
  });

  test('drops a deleted rule from the list', async () => {
    const app = await renderAdmin('AccessRules', ANNOUNCEMENTS);

    await app.pressAndWait(MARSHALS_RULE, 'Delete rule', 'Delete');
    await app.waitForServer();

    expect(screen.queryByText(MARSHALS_RULE)).toBeNull();
  });

  test('locks a channel and keeps the password for its owner', async () => {
    const app = await renderAdmin('AccessRules', CAFE);
    await app.press('Channel password');
    await app.fill('Password', 'espresso');

    await app.pressAndWait('Save');

    expect((await getAcl(app, CAFE)).password).toBe('espresso');
    expect(app.findChannel('Café stop').canSpeak).toBe(true);
  });
});

describe('groups', () => {
  const ROOT = {channelId: 0};

  async function getMemberNames(app) {
    const {groups} = await getAcl(app, ROOT);
    const {members} = groups.find(group => group.name === 'marshals');
    return members.map(member => member.name);
  }

  const renderMarshals = () =>
    renderAdmin('Group', {...ROOT, name: 'marshals'});

  test.each([
    [' Sweepers ', 'sweepers'],
    ['Marshals', /exists already/],
    ['All', /meaning of its own/],
  ])('answers the new name %j with %s', async (name, expectedText) => {
    const app = await renderAdmin('Groups', ROOT);
    await app.press('New group');
    await app.fill('Group name', name);

    await app.pressAndWait('Create group');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('adds a member', async () => {
    const app = await renderMarshals();

    await app.pressAndWait('Add member', 'Mara');

    expect(await getMemberNames(app)).toEqual(['Ana', 'Jonas', 'Mara']);
  });

  test('looks a typed name up in its registered letter case', async () => {
    const app = await renderMarshals();
    const admin = app.client.sessions.getAdmin(app.serverId);
    const findRegisteredUser = jest.spyOn(admin, 'findRegisteredUser');
    await app.pressAndWait('Add member');
    await app.fill('Registered name', 'mARA');

    await app.pressAndWait('Choose this name');

    expect(findRegisteredUser).toHaveBeenCalledWith('Mara');
  });

  test.each([
    ['leaving', 'Remove Sam'],
    ['deleting', 'Delete group'],
  ])('warns an admin before %s their own group', async (_, action) => {
    const app = await renderAdmin();
    const {session} = app.findUser('Sam');
    const userId = await app.request(admin => admin.registerUser(session));
    await app.request(admin => admin.addGroupMember(0, 'admin', userId));
    await app.navigate('Group', {
      serverId: app.serverId,
      ...ROOT,
      name: 'admin',
    });
    await app.waitForServer();

    await app.press(action);

    expect(screen.getByText(/may not be able to undo/)).toBeOnTheScreen();
  });

  test('explains that an unregistered rider cannot be added', async () => {
    const app = await renderMarshals();
    await app.press('Add member');
    await app.fill('Registered name', 'Rui');

    await app.pressAndWait('Choose this name');

    expect(screen.getByText(/Nobody is registered under/)).toBeOnTheScreen();
  });

  test('removes a member', async () => {
    const app = await renderMarshals();

    await app.pressAndWait('Remove Jonas', 'Remove');

    expect(await getMemberNames(app)).toEqual(['Ana']);
  });

  test('deletes a group', async () => {
    const app = await renderMarshals();

    await app.pressAndWait('Delete group', 'Delete');

    expect((await getAcl(app, ROOT)).groups).toMatchObject([{name: 'admin'}]);
  });
});
