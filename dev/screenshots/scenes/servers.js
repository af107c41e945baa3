import {ALPINE_HOST, CLUB_HOST, VAN_HOST, VAN_PORT} from '../../fakeMumble';

export const VAN = {label: 'Support van', host: VAN_HOST, port: VAN_PORT};
const CLUB = {label: 'Club Room', host: CLUB_HOST};

const addServer = (preview, fields) =>
  preview.evaluate(
    ({client}, values) =>
      client.storage.servers.add({username: 'Sam', ...values}),
    fields,
  );

async function showThreeServers(preview) {
  await preview.connect({channelPath: ['Sunday ride']});
  await preview.connect(VAN);
  await addServer(preview, CLUB);
  await preview.press('Servers');
}

export default {
  empty: async () => {},
  async list(preview) {
    await showThreeServers(preview);
    await preview.evaluate(
      ({controls: {fakeMumble}}, hosts) => {
        fakeMumble.setUnreachable(hosts.van, true);
        fakeMumble.dropLink(hosts.van);
        fakeMumble.speak(hosts.alpine, 'Ana', 8000);
      },
      {van: VAN_HOST, alpine: ALPINE_HOST},
    );
    await preview.waitForText('Retry in');
  },
  async 'long-names'(preview) {
    await addServer(preview, {
      label: 'Motorradfreunde Oberbayern und Umgebung, Sonntagsausfahrt',
      host: 'a-very-long-host-name.voice.motorradfreunde-oberbayern.example.org',
    });
    await addServer(preview, {host: CLUB_HOST});
    await preview.press(
      'Motorradfreunde Oberbayern und Umgebung, Sonntagsausfahrt',
    );
    await preview.waitForText('No server has this address');
  },
  async actions(preview) {
    await preview.connect();
    await preview.press('Servers');
    await preview.press('More for Alpine Riders');
  },
  async swipe(preview) {
    await addServer(preview, CLUB);
    const {mouse} = preview.page;
    await preview.waitForText('Club Room');
    await mouse.move(300, 120);
    await mouse.down();
    await mouse.move(40, 120, {steps: 10});
    await mouse.up();
  },
  'unreadable-data': preview =>
    preview.evaluate(({client}) =>
      client.storage.problems.store.setState({unreadableKeys: ['servers']}),
    ),
  async delete(preview) {
    await addServer(preview, CLUB);
    await preview.press('More for Club Room');
    await preview.press('Delete');
  },
  async 'third-server'(preview) {
    await showThreeServers(preview);
    await preview.press('Club Room');
  },
  form: preview => preview.press('Add'),
  async 'form-errors'(preview) {
    await preview.press('Add');
    await preview.fill('Port', '70000');
    await preview.press('Save');
  },
  async 'new-certificate'(preview) {
    await addServer(preview, CLUB);
    await preview.press('Club Room');
    await preview.waitForText('Trust this server?');
  },
  async 'changed-certificate'(preview) {
    await preview.connect({
      ...CLUB,
      certFingerprint: '3fa19c075be244d8'.repeat(4),
    });
  },
  password: preview => preview.connect(CLUB),
};
