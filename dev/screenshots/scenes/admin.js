import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../fakeMumble';

const ROOT_ID = 0;
const ANNOUNCEMENTS_ID = 3;
const MARSHALS_ID = 4;
const MISSING_ID = 99;

/** Returns a scene that connects, opens a screen and presses each of `texts`. */
const createScene =
  (routeName, params, ...texts) =>
  async preview => {
    const serverId = await preview.connect({channelPath: ['Sunday ride']});
    if (routeName) {
      await preview.navigate(routeName, {serverId, ...params});
    }
    for (const text of texts) {
      await preview.press(text);
    }
    await preview.page
      .getByText('Asking the server')
      .waitFor({state: 'hidden'});
  };

/** Opens the channel list of a server that has enough channels for a search field. */
async function openLongChannelList(preview) {
  const serverId = await preview.connect();
  await preview.evaluate(async ({client}, id) => {
    for (const day of [1, 2, 3, 4]) {
      await client.sessions.getAdmin(id).createChannel({
        parentId: 1,
        name: `Day ${day} over the Stelvio and down to Bormio`,
      });
    }
  }, serverId);
  await preview.navigate('AdminChannels', {serverId});
}

const MARSHALS_GROUP = {channelId: ROOT_ID, name: 'marshals'};
const ANNOUNCEMENTS = {channelId: ANNOUNCEMENTS_ID};

export default {
  hub: createScene('Admin'),
  async 'hub-denied'(preview) {
    const serverId = await preview.connect({
      label: 'Support van',
      host: VAN_HOST,
      port: VAN_PORT,
    });
    await preview.navigate('Admin', {serverId});
  },
  async 'hub-offline'(preview) {
    await createScene('Admin')(preview);
    await preview.evaluate(({controls}) =>
      controls.fakeMumble.setOnline(false),
    );
  },
  channels: createScene('AdminChannels'),
  'channels-long': openLongChannelList,
  async 'channels-no-match'(preview) {
    await openLongChannelList(preview);
    await preview.fill('Search', 'Zeppelin');
  },
  'channel-actions': createScene('AdminChannels', {}, 'Café stop'),
  'channel-new': createScene('ChannelForm', {parentId: 0}, 'Create channel'),
  'channel-edit': createScene('ChannelForm', {channelId: 1}),
  'channel-deleted': createScene('ChannelForm', {channelId: MISSING_ID}),
  rules: createScene('AccessRules', ANNOUNCEMENTS),
  async 'rules-order'(preview) {
    await createScene('AccessRules', {channelId: MARSHALS_ID})(preview);
    await preview.findElement('Move down: Everyone').scrollIntoViewIfNeeded();
  },
  'rules-password': createScene(
    'AccessRules',
    {channelId: MARSHALS_ID},
    'Channel password',
  ),
  rule: createScene('AccessRules', ANNOUNCEMENTS, 'Group “marshals”'),
  'rule-permissions': createScene(
    'AccessRules',
    ANNOUNCEMENTS,
    'Group “marshals”',
    'Whisper: Deny',
  ),
  'rule-subject': createScene(
    'AccessRules',
    ANNOUNCEMENTS,
    'Group “marshals”',
    'Speak: Deny',
    'Group “marshals”',
  ),
  groups: createScene('Groups', {channelId: ROOT_ID}),
  group: createScene('Group', MARSHALS_GROUP),
  'group-deleted': createScene('Group', {...MARSHALS_GROUP, name: 'scouts'}),
  'group-add-member': createScene('Group', MARSHALS_GROUP, 'Add member'),
  registrations: createScene('Registrations'),
  'registration-actions': createScene('Registrations', {}, 'Tomas'),
  bans: createScene('Bans'),
  'bans-empty': createScene('Bans', {}, 'Horn', 'Lift ban'),
  'ban-form': createScene('BanForm', {}, 'Add ban'),
  async 'bans-refused'(preview) {
    const serverId = await preview.connect();
    await preview.evaluate(
      ({controls}, host) =>
        controls.fakeMumble.setRequestDenial(host, 'Down for maintenance'),
      ALPINE_HOST,
    );
    await preview.navigate('Bans', {serverId});
  },
  'user-actions': createScene(null, {}, 'Rui'),
  'user-ban': createScene(null, {}, 'Rui', 'Ban'),
  'user-move': createScene(null, {}, 'Rui', 'Move to a channel'),
  'passwords-empty': createScene('ChannelPasswords'),
  async passwords(preview) {
    await createScene('ChannelPasswords', {}, 'Add password')(preview);
    await preview.fill('Password', 'hairpin');
    await preview.press('Save');
  },
};
