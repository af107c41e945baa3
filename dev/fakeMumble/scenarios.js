import {PERMISSIONS} from '../../src/mumble/permissions';

export const ALPINE_HOST = 'voice.example.org';
export const VAN_HOST = 'van.example.net';
export const VAN_PORT = 50100;
export const CLUB_HOST = 'mumble.example.org';
export const LARGE_HOST = 'large.example.org';
export const CLUB_PASSWORD = 'clubhouse';
export const MARSHALS_CHANNEL_PASSWORD = 'hairpin';

const PROXY_HOST = 'proxy.example.org';
const PROXY_LOGIN = {username: 'rider', password: 'secret'};

export const FAKE_PROXIES = [
  {type: 'socks5', host: PROXY_HOST, port: 1080, hasUdp: true},
  {type: 'socks5', host: PROXY_HOST, port: 1081, ...PROXY_LOGIN},
  {type: 'http', host: PROXY_HOST, port: 8080},
  {type: 'http', host: PROXY_HOST, port: 8081, ...PROXY_LOGIN},
  {type: 'http', host: PROXY_HOST, port: 8082, refusesTargets: true},
];

const {write, enter, speak, muteDeafen, move} = PERMISSIONS;

const ALPINE = {
  host: ALPINE_HOST,
  name: 'Alpine Riders',
  latencyMs: 19,
  welcomeText:
    'Welcome to <b>Alpine Riders</b>. We leave the valley station at 08:30 on Sunday. ' +
    '<a href="https://example.org/route">Route and fuel stops</a>',
  rootAcls: [
    {group: 'all', grant: write},
    {group: 'admin', grant: write},
  ],
  rootGroups: [
    {name: 'admin', add: [1]},
    {name: 'marshals', add: [1, 2]},
  ],
  channels: [
    {
      id: 1,
      name: 'Sunday ride',
      description:
        'Three passes and 240 km. Ana leads and Rui rides last. Call out gravel, cattle and oncoming ' +
        'buses, and keep it short in the hairpins. <a href="https://example.org/route">Open the route</a>',
    },
    {id: 2, name: 'Café stop', position: 1, description: 'Helmets off.'},
    {
      id: 3,
      name: 'Announcements',
      position: 2,
      acls: [
        {group: 'all', deny: speak},
        {group: 'marshals', grant: speak},
      ],
    },
    {
      id: 4,
      name: 'Marshals',
      position: 3,
      // Write and Move would each let an owner enter without the password.
      acls: [
        {group: 'all', deny: write | move | enter},
        {group: `#${MARSHALS_CHANNEL_PASSWORD}`, grant: enter | muteDeafen},
      ],
    },
  ],
  riders: [
    {name: 'Ana', channelId: 1, userId: 1},
    {name: 'Jonas', channelId: 1, userId: 2},
    {name: 'Mara', channelId: 1, userId: 3},
    {name: 'Rui', channelId: 1},
    {name: 'Ingrid', channelId: 2, selfMute: true},
  ],
  offlineRegistrations: [{userId: 4, name: 'Tomas'}],
  bans: [
    {
      address: '198.51.100.23',
      name: 'Horn',
      reason: 'Played music over the ride',
      start: '2026-06-14T09:12:00',
    },
  ],
};

const VAN = {
  host: VAN_HOST,
  port: VAN_PORT,
  name: 'Support van',
  latencyMs: 37,
  channels: [
    {id: 1, name: 'Van crew'},
    {id: 2, name: 'Breakdowns', position: 1},
  ],
  riders: [
    {name: 'Petra', channelId: 1},
    {name: 'Luca', channelId: 1},
  ],
};

const CLUB = {
  host: CLUB_HOST,
  name: 'Club Room',
  latencyMs: 12,
  password: CLUB_PASSWORD,
  welcomeText: 'Club night is on Thursdays.',
  channels: [{id: 1, name: 'Workshop'}],
  riders: [{name: 'Henrik', channelId: 1}],
};

/** A tree with ten children per channel, and one rider in every few channels. */
function createLargeScenario(channelCount, riderCount) {
  return {
    host: LARGE_HOST,
    name: 'Grand Tour',
    latencyMs: 55,
    maxUserCount: riderCount * 2,
    channels: Array.from({length: channelCount - 1}, (_, index) => ({
      id: index + 1,
      parent: Math.floor(index / 10),
      name: `Group ${index + 1}`,
      position: index % 10,
    })),
    riders: Array.from({length: riderCount}, (_, index) => ({
      name: `Rider${index + 1}`,
      channelId: (index * 7) % channelCount,
    })),
  };
}

export const createScenarios = () => [
  ALPINE,
  VAN,
  CLUB,
  createLargeScenario(1000, 500),
];
