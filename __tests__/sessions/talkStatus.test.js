import {createSnapshot} from '../../src/sessions/snapshot';
import {getTalkStatus} from '../../src/sessions/talkStatus';

const createSession = (serverId, changes) => ({
  ...createSnapshot(serverId),
  state: 'connected',
  channelId: 1,
  channels: new Map([
    [1, {name: 'Sunday ride', canSpeak: true}],
    [2, {name: 'Announcements', canSpeak: false}],
  ]),
  users: new Map([[7, {name: `Ana on ${serverId}`}]]),
  ...changes,
});

const getStatus = ({
  session,
  items = [createSession('a', session)],
  talkServerIds = ['a'],
  speaking = {},
  call = {},
  engine = {},
}) =>
  getTalkStatus({
    sessions: {items, talkServerIds},
    speaking,
    call: {microphone: 'granted', ...call},
    engine,
  });

test.each([
  ['idle', {items: []}],
  ['idle', {session: {state: 'failed'}}],
  ['connecting', {session: {state: 'connecting'}}],
  ['reconnecting', {session: {state: 'reconnecting'}, call: {isMuted: true}}],
  ['notChosen', {talkServerIds: []}],
  ['deafened', {call: {isDeafened: true, isMuted: true}}],
  ['serverMuted', {session: {isServerMuted: true}}],
  ['noSpeak', {session: {channelId: 2}}],
  ['listenOnly', {call: {microphone: 'denied'}}],
  ['muted', {call: {isMuted: true}}],
  ['transmitting', {engine: {isTransmitting: true}, speaking: {'a:7': true}}],
  ['receiving', {speaking: {'a:7': true}}],
  ['ready', {}],
])('the status is %s for %j', (expected, states) => {
  expect(getStatus(states).status).toBe(expected);
});

test('speakers of both servers are named', () => {
  const {speakerNames} = getStatus({
    items: [createSession('a'), createSession('b')],
    speaking: {'a:7': true, 'b:7': true},
  });

  expect(speakerNames).toEqual(['Ana on a', 'Ana on b']);
});

test('with two talk targets, the status follows the one that can hear the rider', () => {
  const {status, session} = getStatus({
    items: [createSession('a', {state: 'reconnecting'}), createSession('b')],
    talkServerIds: ['a', 'b'],
  });

  expect([status, session.serverId]).toEqual(['ready', 'b']);
});
