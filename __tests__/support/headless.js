import {createHeadlessClient} from '../../dev/cli/headlessClient';
import {parseLink} from '../../src/utils/links';
import {waitUntil} from './waitUntil';

export const getServerUrl = ({host, port}, username) =>
  `mumble://${username}@${host}:${port}/`;

const blockUdp = network => ({
  ...network,
  openUdp: () => ({send() {}, close() {}}),
});

/** Returns a connected headless client whose voice uses `transport`, with key cues off. */
export async function connectHeadlessClient(
  server,
  username,
  {transport = 'udp', audioSettings, loadDenoiser} = {},
) {
  const client = await createHeadlessClient({
    link: parseLink(getServerUrl(server, username)),
    audioSettings: {cuesOn: false, riderCuesOn: false, ...audioSettings},
    wrapNetwork: transport === 'tcp' ? blockUdp : undefined,
    loadDenoiser,
  });
  const sentPackets = [];
  const receivedPackets = [];
  client.engine.on('packet', packet => sentPackets.push(packet));
  client.sessions.events.on('voice', (_, packet) =>
    receivedPackets.push(packet),
  );
  client.connect();
  await waitUntil(() => client.getSession()?.transport === transport);
  const connectedAtMs = client.scheduler.getTimeMs();
  return {...client, sentPackets, receivedPackets, connectedAtMs};
}
