import {screen} from '@testing-library/react-native';
import {createDeviceStandIns} from '../../../dev/standIns/createDeviceStandIns';
import {renderApplication} from '../../support/renderApplication';

async function openSettings({platform, statuses = {}} = {}) {
  const services = createDeviceStandIns({platform});
  Object.entries(statuses).forEach(([name, status]) =>
    services.permissions.setStatus(name, status),
  );
  const app = await renderApplication({services});
  await app.navigate('Tabs', {screen: 'Settings'});
  return {...app, permissions: services.permissions};
}

test('pressing a permission requests it and shows the new status', async () => {
  const {press, permissions} = await openSettings();

  await press('Background audio');

  expect(permissions.requestedNames).toEqual(['backgroundAudio']);
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('a blocked permission leads to the system settings', async () => {
  const {press, permissions} = await openSettings({
    statuses: {camera: 'blocked'},
  });

  await press(/Tap to open the phone's settings/);

  expect(permissions.openedSettingsNames).toEqual(['camera']);
});

test('permissions that the platform does not have are not listed', async () => {
  await openSettings({platform: 'ios'});

  expect(screen.getByText('Microphone')).toBeOnTheScreen();
  expect(screen.queryByText('Display over other apps')).toBeNull();
});

test('floating controls without their permission point to the notification', async () => {
  const {press, permissions} = await openSettings();
  permissions.setAnswer('overlay', 'denied');

  await press('Floating controls');

  expect(screen.getByText('Using the notification instead')).toBeOnTheScreen();
});

test('iOS explains that mixing disables media buttons', async () => {
  await openSettings({platform: 'ios'});

  expect(screen.getByText(/iOS then keeps media buttons/)).toBeOnTheScreen();
});

test('the first call asks for notifications and then background audio, each with its reason', async () => {
  const {connect, navigate, press, services} = await renderApplication();
  await connect();
  await navigate('Tabs', {screen: 'Channels'});
  expect(screen.getByText(/from the lock screen/)).toBeOnTheScreen();

  await press('Allow');

  expect(services.permissions.requestedNames).toContain('notifications');
  expect(screen.getByText(/battery saver/)).toBeOnTheScreen();
});
