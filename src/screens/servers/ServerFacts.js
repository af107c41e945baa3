import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../components/Pill';
import SessionPill from '../../components/SessionPill';
import {useApplication} from '../../context/ApplicationContext';
import useDisplayInterval from '../../hooks/useDisplayInterval';
import {useSession} from '../../hooks/useSessions';
import useStore from '../../hooks/useStore';
import {usesProxy} from '../../storage/createProxies';
import {PROXY_ICON} from '../../utils/proxyText';

const PING_INTERVAL_MS = 10000;

const SessionFacts = ({serverId}) => {
  const userCount = useSession(serverId, session => session.users.size);
  return (
    <>
      <SessionPill serverId={serverId} connectedTone="neutral" maxScale={1.5} />
      <Pill icon="account-multiple" label={String(userCount)} />
    </>
  );
};

/** Shows the stored ping until the first new one is answered or times out. */
const PingFacts = ({server}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const [reply, setReply] = useState(
    server.lastPingMs === null ? null : {pingMs: server.lastPingMs},
  );
  useDisplayInterval(
    () => sessions.pingSavedServer(server.id).then(setReply),
    PING_INTERVAL_MS,
  );
  return (
    reply && (
      <>
        <Pill
          icon="signal-cellular-3"
          label={t('servers.ping', {pingMs: Math.round(reply.pingMs)})}
        />
        {'userCount' in reply && (
          <Pill icon="account-multiple" label={t('servers.occupancy', reply)} />
        )}
      </>
    )
  );
};

/** The pills at the foot of a server's card: ping, transport, riders and proxy. */
const ServerFacts = ({server, state}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const proxy = useStore(proxies.store, ({items}) =>
    items.find(item => usesProxy(server, item)),
  );
  return (
    <>
      {state === 'connected' && <SessionFacts serverId={server.id} />}
      {(state === 'idle' || state === 'failed') && (
        <PingFacts server={server} />
      )}
      {proxy && (
        <Pill icon={PROXY_ICON} label={t(`servers.proxy.${proxy.type}`)} />
      )}
    </>
  );
};

export default ServerFacts;
