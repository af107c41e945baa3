import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../fakeMumble';

const ROOT_ID = 0;
const ANNOUNCEMENTS_ID = 3;
const MARSHALS_ID = 4;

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
  'channel-actions': createScene('AdminChannels', {}, 'Café stop'),
  'channel-new': createScene('ChannelForm', {parentId: 0}, 'Create channel'),
  'channel-edit': createScene('ChannelForm', {channelId: 1}),
  rules: createScene('AccessRules', ANNOUNCEMENTS),
  'rules-password': createScene(
    'AccessRules',
    {channelId: MARSHALS_ID},
    'Channel password',
  ),
  rule: createScene('AccessRules', ANNOUNCEMENTS, 'Group “marshals”'),
  'rule-subject': createScene(
    'AccessRules',
    ANNOUNCEMENTS,
    'Group “marshals”',
    'Speak: Deny',
    'Group “marshals”',
  ),
  groups: createScene('Groups', {channelId: ROOT_ID}),
  group: createScene('Group', MARSHALS_GROUP),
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
