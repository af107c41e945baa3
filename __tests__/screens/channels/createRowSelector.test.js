import createRowSelector from '../../../src/screens/channels/createRowSelector';

const CHANNELS = [
  {id: 0, parentId: null, name: 'Root'},
  {id: 1, parentId: 0, name: 'Listed'},
  {id: 2, parentId: 1, name: 'Collapsed'},
];

/** Returns a connected session in which the rider may not speak in `silentChannelId`. */
const createSession = silentChannelId => ({
  state: 'connected',
  channelId: 0,
  users: new Map(),
  channels: new Map(
    CHANNELS.map(channel => [
      channel.id,
      channel.id === silentChannelId ? {...channel, canSpeak: false} : channel,
    ]),
  ),
});

test('returns the same rows after a change to a channel that is not listed', () => {
  const selectRows = createRowSelector({});
  const rows = selectRows(createSession());

  expect(selectRows(createSession(2))).toBe(rows);
});

test('returns new rows after a change to a listed channel', () => {
  const selectRows = createRowSelector({});
  selectRows(createSession());

  expect(selectRows(createSession(1))[1].canSpeak).toBe(false);
});
