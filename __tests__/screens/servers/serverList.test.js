import {act, screen} from '@testing-library/react-native';
import {
  CLUB_HOST,
  CLUB_PASSWORD,
  VAN_HOST,
  VAN_PORT,
} from '../../../dev/fakeMumble';
import {renderApplication} from '../../support/renderApplication';

const VAN = {label: 'Support van', host: VAN_HOST, port: VAN_PORT};
const CLUB = {label: 'Club Room', host: CLUB_HOST};
const OLD_FINGERPRINT = 'ab12'.repeat(16);

const getStates = app =>
  app.client.sessions.store.getState().items.map(session => session.state);

describe('the list', () => {
  test('acceptance check 1: a fresh install shows the empty state with Add, Scan QR and Directory', async () => {
    await renderApplication();

    expect(screen.getByText('No servers yet')).toBeOnTheScreen();
    for (const name of ['Add', 'Scan QR', 'Browse directory']) {
      expect(screen.getByRole('button', {name})).toBeOnTheScreen();
    }
  });

  test('shows the ping and occupancy of a server that is not connected', async () => {
    const app = await renderApplication();

    await app.addServer(CLUB);
    await app.advance();

    expect(screen.getByText(/^\d+ ms$/)).toBeOnTheScreen();
    expect(screen.getByText('1 / 50')).toBeOnTheScreen();
  });

  test('shows the stored ping while the first new one is under way', async () => {
    const app = await renderApplication();

    await app.addServer({...CLUB, lastPingMs: 77});

    expect(screen.getByText('77 ms')).toBeOnTheScreen();
  });

  test('drops the stored ping of a server that does not answer', async () => {
    const app = await renderApplication();
    app.controls.fakeMumble.setUdpBlocked(null, true);

    await app.addServer({...CLUB, lastPingMs: 77});
    await app.advance(5000);

    expect(screen.queryByText('77 ms')).toBeNull();
  });

  test('counts down to the next attempt after a drop', async () => {
    const app = await renderApplication();
    await app.connect();
    await app.press('Servers');
    app.controls.fakeMumble.setUnreachable(null, true);
    await act(async () => app.controls.fakeMumble.dropLink(null));

    await app.advance();
    await app.advance(1000);

    expect(screen.getAllByText('Retry in 9 s')).not.toHaveLength(0);
  });

  test("shows the server's reason for a refusal", async () => {
    const app = await renderApplication();
    app.controls.fakeMumble.setLoginRefusal(null, {
      type: 'serverFull',
      reason: 'Members only',
    });

    await app.connect();

    expect(
      screen.getByText('The server is full. Reason: Members only'),
    ).toBeOnTheScreen();
  });

  test('deletes a server only after confirmation', async () => {
    const app = await renderApplication();
    await app.addServer(CLUB);
    await app.press('More for Club Room');

    await app.press('Delete');
    expect(app.client.storage.servers.store.getState().items).toHaveLength(1);
    await app.press('Delete server');

    expect(screen.getByText('No servers yet')).toBeOnTheScreen();
  });

  test('reports saved data that cannot be read', async () => {
    const first = await renderApplication();
    await first.addServer(CLUB);
    const {keyValueStore} = first.services;
    const [serversKey] = keyValueStore.entries.keys();
    await keyValueStore.setItem(serversKey, '{broken');

    await renderApplication({services: {keyValueStore}});

    expect(screen.getByText("Some saved data can't be read")).toBeOnTheScreen();
  });
});

describe('prompts', () => {
  test('trusting a new certificate connects and opens the channels', async () => {
    const app = await renderApplication();
    await app.addServer(VAN);
    await app.press('Support van');
    await app.advance();

    await app.press('Trust');
    await app.advance();

    expect(screen.getByText("You're here")).toBeOnTheScreen();
  });

  test('refusing a changed certificate keeps the pin', async () => {
    const app = await renderApplication();
    const serverId = await app.connect({certFingerprint: OLD_FINGERPRINT});

    await app.press('Refuse');
    await app.advance(30000);

    expect(app.client.storage.servers.getById(serverId).certFingerprint).toBe(
      OLD_FINGERPRINT,
    );
    expect(getStates(app)).toEqual(['failed']);
  });

  test('accepting a changed certificate connects', async () => {
    const app = await renderApplication();
    await app.connect({certFingerprint: OLD_FINGERPRINT});

    await app.press('Accept new');
    await app.advance();

    expect(getStates(app)).toEqual(['connected']);
  });

  test('the password prompt connects with the typed password', async () => {
    const app = await renderApplication();
    await app.connect(CLUB);

    await app.fill('Password', CLUB_PASSWORD);
    await app.press('Connect');
    await app.advance();

    expect(getStates(app)).toEqual(['connected']);
  });

  test('acceptance check 8: a third server prompts to disconnect one', async () => {
    const app = await renderApplication();
    const alpineId = await app.connect();
    await app.connect(VAN);
    const clubId = await app.addServer(CLUB);
    await app.press('Servers');

    await app.press('Club Room');
    await app.press('Disconnect Support van');

    expect(
      app.client.sessions.store.getState().items.map(item => item.serverId),
    ).toEqual([alpineId, clubId]);
  });
});
