import {
  getChannelPath,
  resolveChannelPath,
} from '../../src/sessions/channelPath';

const createChannels = rows =>
  new Map(rows.map(([id, parentId, name]) => [id, {id, parentId, name}]));

const CHANNELS = createChannels([
  [0, null, 'Root'],
  [1, 0, 'A/B'],
  [2, 1, 'Café #1'],
  [3, 0, 'Tours'],
  [4, 0, 'tours'],
]);

test('a path lists the names below the root', () => {
  expect(getChannelPath(CHANNELS, 2)).toEqual(['A/B', 'Café #1']);
});

test.each([
  ['an empty path is the root', [], 0, true],
  ['a slash in a name spans two segments', ['a', 'b', 'café #1'], 2, true],
  ['the exact letter case wins', ['tours'], 4, true],
  ['the deepest match is returned', ['Tours', 'Alps'], 3, false],
])('%s', (_title, path, channelId, isComplete) => {
  expect(resolveChannelPath(CHANNELS, path)).toEqual({channelId, isComplete});
});
