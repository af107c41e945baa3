import {act, screen, within} from '@testing-library/react-native';
import {ALPINE_HOST, CLUB_HOST} from '../../../dev/fakeMumble';
import {renderApplication} from '../../support/renderApplication';

const LOAD_DURATION_MS = 2500;
const PROXY = {type: 'socks5', host: 'proxy.example.org', port: 1080};

async function renderDirectory(prepare) {
  const app = await renderApplication();
  await act(async () => prepare?.(app));
  await app.navigate('Directory');
  await app.advance(LOAD_DURATION_MS);
  return app;
}

const getRowNames = () =>
  screen
    .queryAllByTestId('directory-row')
    .map(row => within(row).getAllByText(/\w/)[0].props.children);

const addGlobalProxy = ({client}) =>
  client.storage.proxies.add({...PROXY, isGlobal: true});

test('lists servers by measured ping', async () => {
  await renderDirectory();

  expect(getRowNames()).toEqual([
    'Club Room',
    'Alpine Riders',
    'Support van',
    'Grand Tour & Rally',
  ]);
});

test('searches by country', async () => {
  const app = await renderDirectory();

  await app.fill('Search name or country', 'italy');

  expect(getRowNames()).toEqual(['Support van']);
});

test('says when nothing matches', async () => {
  const app = await renderDirectory();

  await app.fill('Search name or country', 'zeppelin');

  expect(screen.getByText('No server matches')).toBeOnTheScreen();
});

test('prefills Add server from a row', async () => {
  const app = await renderDirectory();

  await app.press('Support van');

  expect(screen.getByDisplayValue('van.example.net')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('50100')).toBeOnTheScreen();
});

test('recovers from "Directory unavailable" on a retry', async () => {
  const app = await renderDirectory(({controls}) =>
    controls.directory.setMode('unavailable'),
  );
  expect(screen.getByText('Directory unavailable')).toBeOnTheScreen();
  app.controls.directory.setMode('normal');

  await app.press('Try again');
  await app.advance(LOAD_DURATION_MS);

  expect(getRowNames()).toHaveLength(4);
});

test('renders only the visible rows of 3,000', async () => {
  await renderDirectory(({controls}) => controls.directory.setMode('large'));

  expect(screen.getByText('3000 servers')).toBeOnTheScreen();
  expect(getRowNames().length).toBeLessThan(40);
});

test('moves no row when a ping arrives late, and offers to sort', async () => {
  const app = await renderApplication();
  const {fakeMumble, directory} = app.controls;
  const entries = await directory.fetchDirectory(app.services);
  // Unanswered pings occupy every worker until after the list has appeared.
  const silentEntries = Array.from({length: 48}, (_, index) => ({
    ...entries[0],
    name: `Silent ${index}`,
    port: index + 1,
  }));
  app.services.fetchDirectory = async () => [...silentEntries, ...entries];
  fakeMumble.setUdpBlocked(ALPINE_HOST, true);
  await app.navigate('Directory');
  await app.advance(LOAD_DURATION_MS);
  const initialNames = getRowNames();

  await app.advance(2 * LOAD_DURATION_MS);

  expect(getRowNames()).toEqual(initialNames);
  expect(screen.getByLabelText('Sort by ping again')).toBeOnTheScreen();
});

test('contacts nobody unasked while a proxy applies to all servers', async () => {
  const {controls} = await renderDirectory(addGlobalProxy);

  expect(controls.directory.getRequestCount()).toBe(0);
});

test('pings nobody after "Load the list only"', async () => {
  const app = await renderDirectory(addGlobalProxy);

  await app.press('Load the list only');
  await app.advance(LOAD_DURATION_MS);

  expect(getRowNames()).toHaveLength(4);
  expect(app.controls.fakeMumble.getDirectHosts()).toEqual([]);
});

test('does not ping a saved server that uses a proxy', async () => {
  const {controls} = await renderDirectory(async ({client: {storage}}) => {
    const {id: proxyId} = await storage.proxies.add(PROXY);
    await storage.servers.add({host: CLUB_HOST, username: 'Sam', proxyId});
  });

  expect(controls.fakeMumble.getDirectHosts()).toContain(ALPINE_HOST);
  expect(controls.fakeMumble.getDirectHosts()).not.toContain(CLUB_HOST);
});
