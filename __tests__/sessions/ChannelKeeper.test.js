import ChannelKeeper from '../../src/sessions/ChannelKeeper';

const createChannels = (...channels) =>
  new Map([
    [0, {id: 0, parentId: null, name: 'Root'}],
    ...channels.map(channel => [channel.id, {parentId: 0, ...channel}]),
  ]);

test.each([
  [
    'a renamed channel is found by its id',
    {id: 1, name: 'Ride'},
    {id: 1, name: 'Tour'},
    1,
  ],
  [
    'a recreated channel is found by its path',
    {id: 1, name: 'Ride'},
    {id: 5, name: 'Ride'},
    5,
  ],
  [
    "a temporary channel's reused id is not trusted",
    {id: 1, name: 'Ride', isTemporary: true},
    {id: 1, name: 'Chess'},
    null,
  ],
])('%s', (_title, channelBefore, channelAfter, expectedId) => {
  const keeper = new ChannelKeeper(() => {});
  keeper.track({channels: createChannels(channelBefore), channelId: 1});

  expect(keeper.findHomeId(createChannels(channelAfter))).toBe(expectedId);
});

test("a deleted channel's id is not trusted when a new channel reuses it", async () => {
  const keeper = new ChannelKeeper(() => {});
  keeper.track({channels: createChannels({id: 1, name: 'Ride'}), channelId: 1});
  const view = {channels: createChannels(), channelId: 0};
  await keeper.enter(null, view, {isRejoin: true});

  const channels = createChannels({id: 1, name: 'Chess'});

  expect(keeper.hasHomeReappeared({channels})).toBe(false);
});
