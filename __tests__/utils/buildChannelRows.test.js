import {buildChannelRows} from '../../src/utils/buildChannelRows';

const channels = new Map(
  [
    {id: 0, parentId: null, name: 'Root', position: 0},
    {id: 1, parentId: 0, name: 'tours', position: 0},
    {id: 2, parentId: 0, name: 'Workshop', position: 0},
    {id: 3, parentId: 0, name: 'Zone A', position: -1},
    {id: 4, parentId: 1, name: 'Alps', position: 0},
  ].map(channel => [channel.id, channel]),
);
const users = new Map(
  [
    {session: 1, name: 'Sam', channelId: 4},
    {session: 2, name: 'ana', channelId: 4},
  ].map(user => [user.session, user]),
);

const buildRows = options =>
  buildChannelRows({
    channels,
    users,
    ownChannelId: 0,
    expandedById: {},
    ...options,
  });
const getNames = rows => rows.map(row => (row.channel ?? row.user).name);

test('sorts siblings by position, then by name without regard to case', () => {
  expect(getNames(buildRows())).toEqual([
    'Root',
    'Zone A',
    'tours',
    'Workshop',
  ]);
});

test("expands the rider's own channel and its ancestors", () => {
  expect(getNames(buildRows({ownChannelId: 4}))).toEqual([
    'Root',
    'Zone A',
    'tours',
    'Alps',
    'ana',
    'Sam',
    'Workshop',
  ]);
});

test('a channel that the rider collapsed hides its subtree', () => {
  expect(
    getNames(buildRows({ownChannelId: 4, expandedById: {1: false}})),
  ).not.toContain('Alps');
});

test('counts the users of a whole subtree', () => {
  expect(buildRows().find(row => row.channel.id === 1).userCount).toBe(2);
});
