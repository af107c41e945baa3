import {act, screen} from '@testing-library/react-native';
import {darkColors} from '../../../src/theme';
import {renderApplication} from '../../support/renderApplication';

test('the theme choice overrides the system theme', async () => {
  const app = await renderApplication();
  await app.press('Settings');

  await app.press('Dark');

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: darkColors.text,
  });
});

test('About states the independence from the Mumble project', async () => {
  const app = await renderApplication();

  await app.navigate('About');

  expect(
    screen.getByText(/not affiliated with or endorsed by the Mumble project/),
  ).toBeOnTheScreen();
});

test('Licences credits the training data', async () => {
  const app = await renderApplication();
  await app.navigate('Licences');

  await app.press('LibriSpeech');

  expect(screen.getByText(/Panayotov/)).toBeOnTheScreen();
});

describe('after a render error', () => {
  /** A label that is not text makes the next render throw. Returns a function that restores the label. */
  async function causeRenderError(app) {
    const {store} = app.client.storage.servers;
    const {items} = store.getState();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await act(async () =>
      store.setState({items: items.map(item => ({...item, label: {}}))}),
    );
    return () => store.setState({items});
  }

  afterEach(() => jest.restoreAllMocks());

  test('the recovery screen shows and the call keeps running', async () => {
    const app = await renderApplication();
    await app.connect();

    await causeRenderError(app);
    await app.advance(20000);

    expect(screen.getByText(/Your call is still running/)).toBeOnTheScreen();
    expect(app.client.sessions.store.getState().items[0].state).toBe(
      'connected',
    );
  });

  test('the error message shows only on request', async () => {
    const app = await renderApplication();
    await app.connect();
    await causeRenderError(app);
    expect(screen.queryByText(/not valid as a React child/)).toBeNull();

    await app.press('Show details');

    expect(screen.getByText(/not valid as a React child/)).toBeOnTheScreen();
  });

  test('Reload brings the screens back', async () => {
    const app = await renderApplication();
    await app.connect();
    const restoreLabel = await causeRenderError(app);
    restoreLabel();

    await app.press('Reload');

    expect(screen.getByText('1 connected')).toBeOnTheScreen();
  });
});
