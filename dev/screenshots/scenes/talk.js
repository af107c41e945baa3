import {ALPINE_HOST, VAN_HOST} from '../../fakeMumble';
import {
  denyMicrophone,
  dropServer,
  joinSundayRide,
  letAnaSpeak,
} from './channels';
import {VAN} from './servers';

async function openTalkScreen(preview) {
  await joinSundayRide(preview);
  await preview.navigate('Talk');
}

export default {
  ready: openTalkScreen,
  async 'on-air'(preview) {
    await openTalkScreen(preview);
    await preview.page.getByTestId('talk-panel').hover();
    await preview.page.mouse.down();
    await preview.waitForText('Release to stop');
  },
  async listening(preview) {
    await openTalkScreen(preview);
    await letAnaSpeak(preview);
  },
  async muted(preview) {
    await openTalkScreen(preview);
    await preview.press('Mute');
  },
  async deafened(preview) {
    await openTalkScreen(preview);
    await preview.press('Deafen');
  },
  async alone(preview) {
    await preview.connect();
    await preview.navigate('Talk');
  },
  async degraded(preview) {
    await openTalkScreen(preview);
    await preview.evaluate(({client}) => client.engine.setSlowMode(true));
    await preview.waitForText('denoiser.');
  },
  async 'open-mic-muted'(preview) {
    await openTalkScreen(preview);
    await preview.evaluate(({client}) =>
      client.storage.audioSettings.update({mode: 'open'}),
    );
    await preview.press('Open mic. Tap to mute');
    await preview.waitForText('Tap to unmute');
  },
  async 'phone-call'(preview) {
    await openTalkScreen(preview);
    await preview.waitForText('Ready');
    await preview.evaluate(({services}) =>
      services.audioSession.startPhoneCall(),
    );
    await preview.waitForText('Paused by a call');
  },
  async reconnecting(preview) {
    await openTalkScreen(preview);
    await preview.evaluate(({controls, services}) => {
      controls.fakeMumble.setOnline(false);
      services.networkStatus.setStatus({isConnected: false});
    });
    await preview.page.getByLabel('Retry in 8 s').waitFor();
  },
  async 'two-servers'(preview) {
    await openTalkScreen(preview);
    await preview.connect(VAN);
    await preview.evaluate(
      ({controls}, host) => controls.fakeMumble.removeRider(host, 'Rui'),
      ALPINE_HOST,
    );
    await preview.waitForText('Rui dropped out');
  },
  async 'other-server-reconnecting'(preview) {
    await openTalkScreen(preview);
    await preview.connect(VAN);
    await dropServer(preview, VAN_HOST);
    await preview.waitForText('Reconnecting to Support van');
  },
  async 'not-chosen'(preview) {
    await openTalkScreen(preview);
    await preview.connect(VAN);
    await preview.evaluate(
      ({controls}, host) => controls.fakeMumble.kick(host, 'Wrong group'),
      ALPINE_HOST,
    );
    await preview.waitForText('Choose who hears you');
  },
  async 'listen-only'(preview) {
    await denyMicrophone(preview);
    await openTalkScreen(preview);
  },
  async disconnect(preview) {
    await openTalkScreen(preview);
    await preview.press('Disconnect');
  },
};
