import {act, screen} from '@testing-library/react-native';
import {renderApplication} from '../../support/renderApplication';

const PROXY_URL = 'leeward://proxy?type=http&host=proxy.example.org&port=8080';

async function renderScanner(cameraAnswer = 'granted') {
  const app = await renderApplication({
    prepare: ({services}) =>
      services.permissions.setAnswer('camera', cameraAnswer),
  });
  await app.press('Scan QR');
  return app;
}

const showCode = (app, text) =>
  act(async () => app.controls.camera.showCode(text));

test('pauses the camera while a scanned link is confirmed', async () => {
  const app = await renderScanner();

  await showCode(app, PROXY_URL);

  expect(screen.getByText('proxy.example.org:8080')).toBeOnTheScreen();
  expect(app.controls.camera.isScanning()).toBe(false);
});

test('does not reopen a dismissed code that is still in view', async () => {
  const app = await renderScanner();
  await showCode(app, PROXY_URL);
  await app.press('Cancel');

  await showCode(app, PROXY_URL);

  expect(app.controls.camera.isScanning()).toBe(true);
});

test('closes after a save', async () => {
  const app = await renderScanner();
  await showCode(app, PROXY_URL);

  await app.press('Save proxy');

  expect(app.navigationRef.getCurrentRoute().name).toBe('Servers');
});

test('says that a foreign code is not ours', async () => {
  const app = await renderScanner();

  await showCode(app, 'https://example.org/menu');

  expect(screen.getByText(/isn't for a Mumble server/)).toBeOnTheScreen();
});

test('reports a camera failure', async () => {
  const app = await renderScanner();

  await act(async () => app.controls.camera.fail());

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

test('takes a pasted message when the camera is denied', async () => {
  const app = await renderScanner('denied');
  app.services.clipboard.setText('Join MUMBLE://Example.org:50100, at nine!');

  await app.press('Paste link');

  expect(screen.getByText('example.org:50100')).toBeOnTheScreen();
});

test.each([
  ' example.org:50100 ',
  '[2001:db8::1]:50100',
  'example.org/Ride',
  'münchen.example',
])('takes the typed address %j without a scheme', async text => {
  const app = await renderScanner('denied');
  await app.fill('Link or address', text);

  await app.press('Open link');

  expect(screen.getByText('Save & connect')).toBeOnTheScreen();
});

test('opens the system settings when the camera is blocked', async () => {
  const app = await renderScanner('blocked');

  await app.press('Settings');

  expect(app.services.permissions.openedSettingsNames).toEqual(['camera']);
});
