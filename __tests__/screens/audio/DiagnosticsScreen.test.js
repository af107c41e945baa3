import {act, screen} from '@testing-library/react-native';
import {createFakeDenoiser} from '../../../dev/denoiser/fakeDenoiser';
import {generateTone, splitBlocks} from '../../../dev/audio/synthesis';
import {renderApplication} from '../../support/renderApplication';

const SHED_INTERVAL_MS = 1000;

async function openDiagnostics(
  loadDenoiser = async () => createFakeDenoiser(),
) {
  const app = await renderApplication({
    services: {loadDenoiser},
    prepare: ({services}) =>
      services.permissions.setStatus('microphone', 'granted'),
  });
  const startCapture = jest.spyOn(app.services.audioDevice, 'startCapture');
  await app.navigate('Diagnostics');
  await app.advance(100);
  return {...app, captureBlock: startCapture.mock.calls[0][0]};
}

test('acceptance check 11: slow mode shows a banner that names each disabled stage', async () => {
  const {press, advance} = await openDiagnostics();

  await press('Slow mode');

  await advance(1.5 * SHED_INTERVAL_MS);
  expect(screen.getByText('Switched off: spectrum view.')).toBeOnTheScreen();
  await advance(2 * SHED_INTERVAL_MS);
  expect(
    screen.getByText('Switched off: spectrum view, Auto profile, denoiser.'),
  ).toBeOnTheScreen();
});

test('turning slow mode off restores the stages', async () => {
  const {press, advance} = await openDiagnostics();
  await press('Slow mode');
  await advance(2 * SHED_INTERVAL_MS);

  await press('Slow mode');
  await advance(2 * SHED_INTERVAL_MS);

  expect(screen.queryByText(/Switched off/)).toBeNull();
});

test('Restore on the banner also ends slow mode', async () => {
  const {press, advance} = await openDiagnostics();
  await press('Slow mode');
  await advance(2 * SHED_INTERVAL_MS);

  await press('Restore');

  expect(screen.getByRole('switch', {name: /Slow mode/})).not.toBeChecked();
});

test('a denoiser that fails to load is reported', async () => {
  await openDiagnostics(() => Promise.reject(new Error('corrupt model')));

  expect(screen.getByText("The denoiser isn't working")).toBeOnTheScreen();
});

test('in Voice mode, the banner for a missing denoiser warns of missed words', async () => {
  const {client} = await openDiagnostics(() =>
    Promise.reject(new Error('corrupt model')),
  );

  await act(() => client.storage.audioSettings.update({mode: 'vad'}));

  expect(screen.getByText(/Voice mode may miss words/)).toBeOnTheScreen();
});

test('the log names the stage that stopped a rumble', async () => {
  const {captureBlock, advance} = await openDiagnostics();

  const rumble = generateTone({durationS: 2, levelDb: -30, frequencyHz: 40});

  await act(async () => splitBlocks(rumble).forEach(captureBlock));
  await advance(0);

  expect(screen.getByText('Stopped by the high-pass')).toBeOnTheScreen();
});

test('leaving the screen stops the spectrum analysis', async () => {
  const {press, client} = await openDiagnostics();
  expect(client.engine.getDiagnostics().spectrum).not.toBeNull();

  await press('Back');

  expect(client.engine.getDiagnostics().spectrum).toBeNull();
});
