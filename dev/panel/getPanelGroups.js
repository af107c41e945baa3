import {ALPINE_HOST} from '../fakeMumble';
import {DIRECTORY_MODES} from '../standIns/fakeDirectory';

const ALL_SERVERS = null;
const SAMPLE_LINK = `mumble://${ALPINE_HOST}/Sunday%20ride?title=Alpine%20Riders`;

/** The panel's controls by group. A function with one parameter is a checkbox, and one with none a button. */
export function getPanelGroups({controls, services}) {
  const {fakeMumble, links, camera, directory} = controls;
  const {networkStatus, permissions, audioSession, remoteInput} = services;
  return {
    Link: {
      'No signal': isOn => {
        fakeMumble.setOnline(!isOn);
        networkStatus.setStatus({isConnected: !isOn});
      },
      Unreachable: isOn => fakeMumble.setUnreachable(ALL_SERVERS, isOn),
      Slow: isOn => fakeMumble.setSlow(ALL_SERVERS, isOn),
      'Drop UDP pings': isOn => fakeMumble.setUdpBlocked(ALL_SERVERS, isOn),
      'Drop link': () => fakeMumble.dropLink(ALL_SERVERS),
      'Silence link': () => fakeMumble.silenceLink(ALL_SERVERS),
    },
    Server: {
      'Refuse logins': isOn =>
        fakeMumble.setLoginRefusal(
          ALL_SERVERS,
          isOn ? {type: 'serverFull', reason: 'Members only today'} : null,
        ),
      'Deny requests': isOn =>
        fakeMumble.setRequestDenial(
          ALL_SERVERS,
          isOn ? 'Ask the ride leader' : null,
        ),
      'Mute me': isOn => fakeMumble.setServerMute(ALL_SERVERS, isOn),
      'Ban me': isOn =>
        isOn
          ? fakeMumble.ban(ALL_SERVERS, 'Wheelies')
          : fakeMumble.clearBans(ALL_SERVERS),
      'Kick me': () => fakeMumble.kick(ALL_SERVERS, 'Wrong group'),
      'Change certificate': () => fakeMumble.changeCertificate(ALL_SERVERS),
    },
    Riders: {
      'No chatter': isOn => fakeMumble.setChatter(!isOn),
      'Rui is out': isOn =>
        isOn
          ? fakeMumble.removeRider(ALPINE_HOST, 'Rui')
          : fakeMumble.returnRider(ALPINE_HOST, 'Rui'),
      'Ana speaks': () => fakeMumble.speak(ALPINE_HOST, 'Ana'),
    },
    Phone: {
      'Microphone denied': isOn => {
        permissions.setStatus('microphone', isOn ? 'blocked' : 'granted');
        services.appState.setForeground(true);
      },
      Headset: isOn =>
        isOn ? audioSession.connectHeadset() : audioSession.dropHeadset(),
      'Phone call': isOn =>
        isOn ? audioSession.startPhoneCall() : audioSession.endPhoneCall(),
      'Remote key held': isOn =>
        isOn ? remoteInput.pressKey() : remoteInput.releaseKey(),
      'BLE button held': isOn => remoteInput.sendBleValue(isOn ? '01' : '00'),
      'Open a link': () => links.receiveUrl(SAMPLE_LINK),
      'Show a QR code': () => camera.showCode(SAMPLE_LINK),
    },
    Directory: Object.fromEntries(
      DIRECTORY_MODES.map(mode => [mode, () => directory.setMode(mode)]),
    ),
  };
}
