import {ALPINE_HOST, LARGE_HOST} from '../../fakeMumble';
import {VAN} from './servers';

export const prepareForRide = preview =>
  preview.evaluate(({services: {permissions, audioSession}, ride}) => {
    permissions.setStatus('notifications', 'granted');
    permissions.setStatus('backgroundAudio', 'granted');
    audioSession.connectHeadset();
    return ride.permissions.refresh();
  });

export async function joinSundayRide(preview) {
  await prepareForRide(preview);
  return preview.connect({channelPath: ['Sunday ride']});
}

export const joinDeepChannel = preview =>
  preview.connect({
    label: 'Rally',
    host: LARGE_HOST,
    channelPath: ['Group 9', 'Group 95'],
  });

export const letAnaSpeak = preview =>
  preview.evaluate(
    ({controls}, host) => controls.fakeMumble.speak(host, 'Ana', 20000),
    ALPINE_HOST,
  );

export const denyMicrophone = preview =>
  preview.evaluate(({services}) =>
    services.permissions.setStatus('microphone', 'blocked'),
  );

export const dropServer = (preview, host) =>
  preview.evaluate(({controls: {fakeMumble}}, value) => {
    fakeMumble.setUnreachable(value, true);
    fakeMumble.dropLink(value);
  }, host);

export default {
  'not-connected': preview => preview.press('Channels'),
  async tree(preview) {
    const serverId = await joinSundayRide(preview);
    await preview.connect(VAN);
    await preview.evaluate(async ({client: {sessions}}, id) => {
      sessions.setActiveServer(id);
      await sessions.setUserPref(id, 'Jonas', {volumePct: 150});
      await sessions.setUserPref(id, 'Mara', {muted: true});
    }, serverId);
    await letAnaSpeak(preview);
  },
  async 'listen-only'(preview) {
    await denyMicrophone(preview);
    await preview.connect();
  },
  large: preview => preview.connect({label: 'Rally', host: LARGE_HOST}),
  async 'large-deep'(preview) {
    await prepareForRide(preview);
    await joinDeepChannel(preview);
  },
  async 'large-deep-two-servers'(preview) {
    await joinSundayRide(preview);
    await joinDeepChannel(preview);
  },
  async user(preview) {
    await joinSundayRide(preview);
    await preview.press('Jonas');
  },
  async details(preview) {
    await joinSundayRide(preview);
    await preview.press('More for Sunday ride');
  },
  async welcome(preview) {
    await preview.connect();
    await preview.press('Read the whole welcome message');
  },
  async password(preview) {
    await preview.connect();
    await preview.press('Marshals');
    await preview.waitForText('Marshals is locked');
  },
  async unreachable(preview) {
    await preview.evaluate(({controls}) =>
      controls.fakeMumble.setUnreachable(null, true),
    );
    await preview.connect();
    await preview.press('Channels');
  },
  async reconnecting(preview) {
    await joinSundayRide(preview);
    await preview.waitForText("You're here");
    await dropServer(preview, ALPINE_HOST);
    await preview.waitForText('Retry in');
  },
  async kicked(preview) {
    await preview.connect();
    await preview.evaluate(({controls}) =>
      controls.fakeMumble.kick(null, 'Wrong group'),
    );
    await preview.waitForText('Wrong group');
  },
};
