import fc from 'fast-check';
import {PERMISSIONS} from '../../src/mumble/permissions';
import {
  getGroupMembers,
  getPermissionState,
  PERMISSION_SECTIONS,
  setPermissionState,
} from '../../src/utils/aclRules';
import {canHoldChannel, getChannelRights} from '../../src/utils/adminRights';
import {
  getChannelFields,
  getChannelFormValues,
} from '../../src/utils/channelForm';

const {speak, write, makeChannel} = PERMISSIONS;

describe('ACL entries', () => {
  test('the editor offers every permission once', () => {
    expect(Object.values(PERMISSION_SECTIONS).flat().sort()).toEqual(
      Object.keys(PERMISSIONS).sort(),
    );
  });

  test('deny beats grant within an entry', () => {
    expect(getPermissionState({grant: speak, deny: speak}, 'speak')).toBe(
      'deny',
    );
  });

  test('a change keeps bits that the editor does not know', () => {
    const unknownBit = 0x400000;
    const entry = {grant: speak | unknownBit, deny: 0};

    expect(setPermissionState(entry, 'speak', 'deny')).toEqual({
      grant: unknownBit,
      deny: speak,
    });
  });

  test('an excluded member is not a member', () => {
    const [ana, rui] = ['Ana', 'Rui'].map((name, id) => ({id, name}));
    const group = {
      inheritsMembers: true,
      inheritedMembers: [ana, rui],
      members: [],
      excludedMembers: [rui],
    };

    expect(getGroupMembers(group)).toEqual([{...ana, isInherited: true}]);
  });
});

describe('rights', () => {
  const channels = [
    {id: 0, parentId: null, permissions: write | makeChannel},
    {id: 1, parentId: 0, permissions: 0},
    {id: 2, parentId: 1, permissions: makeChannel},
    {id: 3, parentId: 0, permissions: makeChannel, isTemporary: true},
    {id: 4, parentId: 0, permissions: PERMISSIONS.makeTemporaryChannel},
  ];
  const session = {
    state: 'connected',
    channels: new Map(channels.map(channel => [channel.id, channel])),
  };

  test.each([
    ['Write on the parent allows editing the ACL', 1, {canEditAccess: true}],
    ['Write on the parent does not allow editing', 1, {canEdit: false}],
    ['the root cannot be deleted', 0, {canDelete: false}],
    ['a temporary channel holds no channel', 3, {canCreate: false}],
    ['a deleted channel grants nothing', 9, {canEditAccess: false}],
  ])('%s', (_, channelId, expectedRights) => {
    expect(getChannelRights(session, channelId)).toMatchObject(expectedRights);
  });

  test('a channel cannot move into its own subchannel', () => {
    expect(canHoldChannel(session, 2, {id: 4})).toBe(true);
    expect(canHoldChannel(session, 2, {id: 1})).toBe(false);
  });

  test('only a temporary channel goes where only those may be created', () => {
    expect(canHoldChannel(session, 4, {isTemporary: true})).toBe(true);
    expect(canHoldChannel(session, 4, {isTemporary: false})).toBe(false);
  });
});

describe('channel descriptions', () => {
  test('plain text survives a save and a later edit', () => {
    const unit = fc.constantFrom(
      ...'a < > & \n &amp; &nbsp; <br> <b>'.split(' '),
    );
    fc.assert(
      fc.property(fc.string({unit}), description => {
        const saved = getChannelFields({description}, {description: ''});

        expect(getChannelFormValues(saved).description).toBe(description);
      }),
      {seed: 6},
    );
  });

  test('formatted text is saved unchanged', () => {
    const channel = {description: '<b>Route</b> &amp; stops'};

    const saved = getChannelFields(getChannelFormValues(channel), channel);

    expect(saved.description).toBe(channel.description);
  });
});
