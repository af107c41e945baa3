import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {
  MAX_RIDER_CUE_COUNT,
  RIDER_EVENT_DURATION_MS,
  createRiderAlerts,
} from '../../src/sessions/createRiderAlerts';
import {LOSS_GRACE_MS} from '../../src/sessions/createRiderPresence';

const SESSIONS_BY_NAME = {Sam: 0, Ana: 1, Rui: 2, Mara: 3};

/** `setRoster` takes `{name: channelId}`. We are Sam, in channel 1 unless the roster moves us. */
function createAlerts(initialRoster) {
  const scheduler = createManualScheduler();
  const cues = [];
  const events = [];
  const alerts = createRiderAlerts({
    scheduler,
    playCue: name => cues.push(name),
    setRiderEvent: event => events.push(event),
  });
  function setRoster(roster, state = 'connected') {
    const users = Object.entries({Sam: 1, ...roster}).map(
      ([name, channelId]) => {
        const session = SESSIONS_BY_NAME[name];
        return [session, {session, name, channelId}];
      },
    );
    const {channelId} = users[0][1];
    alerts.update([
      {
        serverId: 'server',
        state,
        ownSession: 0,
        channelId,
        users: new Map(users),
      },
    ]);
  }
  setRoster(initialRoster);
  return {scheduler, cues, events, setRoster};
}

test('a rider who drops out is announced as lost', () => {
  const {scheduler, cues, events, setRoster} = createAlerts({Ana: 1});

  setRoster({});
  scheduler.advance(LOSS_GRACE_MS);

  expect(cues).toEqual(['riderLost']);
  expect(events).toMatchObject([{type: 'lost', name: 'Ana'}]);
});

test('a lost rider is back on reaching our channel, not the root', () => {
  const {scheduler, cues, setRoster} = createAlerts({Ana: 1});
  setRoster({});
  scheduler.advance(LOSS_GRACE_MS);

  setRoster({Ana: 0});
  expect(cues).toEqual(['riderLost']);
  setRoster({Ana: 1});

  expect(cues).toEqual(['riderLost', 'riderBack']);
});

test.each([
  ['a quick network change of another rider', [{}, {Ana: 0}, {Ana: 1}]],
  ['a rider who moves to another channel', [{Ana: 2}]],
  ['a newcomer', [{Ana: 1, Rui: 1}]],
  ['a drop in another channel', [{Ana: 1, Rui: 2}, {Ana: 1}]],
  ['our own move', [{Sam: 2, Ana: 1}, {Sam: 2}]],
])('%s is silent', (_title, rosters) => {
  const {scheduler, cues, setRoster} = createAlerts({Ana: 1});

  rosters.forEach(roster => setRoster(roster));
  scheduler.advance(LOSS_GRACE_MS);

  expect(cues).toEqual([]);
});

test('a server restart, which drops everyone, is silent', () => {
  const {scheduler, cues, setRoster} = createAlerts({Ana: 1, Rui: 1});

  setRoster({Rui: 1});
  setRoster({Rui: 1}, 'reconnecting');
  scheduler.advance(10000);
  setRoster({});
  scheduler.advance(10000);
  setRoster({Ana: 1, Rui: 1});

  expect(cues).toEqual([]);
});

test('riders who drop out together cause one cue', () => {
  const {scheduler, cues, setRoster} = createAlerts({Ana: 1, Rui: 1, Mara: 1});

  setRoster({});
  scheduler.advance(LOSS_GRACE_MS);

  expect(cues).toEqual(['riderLost']);
});

test('a busy channel causes a limited number of cues per minute', () => {
  const {scheduler, cues, setRoster} = createAlerts({Ana: 1});

  for (let index = 0; index < 10; index++) {
    setRoster({});
    scheduler.advance(5000);
    setRoster({Ana: 1});
  }

  expect(cues).toHaveLength(MAX_RIDER_CUE_COUNT);
});

test('the event expires', () => {
  const {scheduler, events, setRoster} = createAlerts({Ana: 1});

  setRoster({});
  scheduler.advance(LOSS_GRACE_MS + RIDER_EVENT_DURATION_MS);

  expect(events.at(-1)).toBeNull();
});
