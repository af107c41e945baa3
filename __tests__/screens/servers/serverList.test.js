import {screen} from '@testing-library/react-native';
import {renderApplication} from '../../support/renderApplication';

test('acceptance check 1: a fresh install shows the empty state with Add, Scan QR and Directory', async () => {
  await renderApplication();

  expect(screen.getByText('No servers yet')).toBeOnTheScreen();
  for (const name of ['Add', 'Scan QR', 'Browse directory']) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  }
});

test('shows the channels after a login', async () => {
  const app = await renderApplication();
  await app.connect({channelPath: ['Sunday ride']});
  await app.press('Jonas');
  expect(screen.getByText('Mute for me')).toBeOnTheScreen();
});
