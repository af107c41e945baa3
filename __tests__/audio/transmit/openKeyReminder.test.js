import {createStore} from 'zustand/vanilla';
import {
  OPEN_KEY_REMINDER_MS,
  createTransmitter,
} from '../../../src/audio/transmit/createTransmitter';

function createKeyedTransmitter({style = 'toggle', isOn = true} = {}) {
  const playCue = jest.fn();
  const store = createStore(() => ({isKeyed: false}));
  const transmitter = createTransmitter({store, playCue});
  transmitter.configure({mode: 'ptt', openKeyReminderOn: isOn});
  transmitter.setAllowed(true);
  transmitter.pressKey('remote', style);
  return {transmitter, playCue};
}

test('reminds after 60 s latched without speech', () => {
  const {transmitter, playCue} = createKeyedTransmitter();

  transmitter.trackSpeech(false, OPEN_KEY_REMINDER_MS);

  expect(playCue).toHaveBeenLastCalledWith('openKey');
});

test('restarts the 60 s on speech', () => {
  const {transmitter, playCue} = createKeyedTransmitter();

  transmitter.trackSpeech(false, OPEN_KEY_REMINDER_MS - 100);
  transmitter.trackSpeech(true, 100);
  transmitter.trackSpeech(false, OPEN_KEY_REMINDER_MS - 100);

  expect(playCue).not.toHaveBeenCalledWith('openKey');
});

test.each([{style: 'hold'}, {isOn: false}])('stays quiet with %j', options => {
  const {transmitter, playCue} = createKeyedTransmitter(options);

  transmitter.trackSpeech(false, OPEN_KEY_REMINDER_MS);

  expect(playCue).not.toHaveBeenCalledWith('openKey');
});
