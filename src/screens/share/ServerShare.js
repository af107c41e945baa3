import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import {useServer} from '../../hooks/useServers';
import {useSession} from '../../hooks/useSessions';
import {getChannelPath} from '../../sessions/channelPath';
import {usesProxy} from '../../storage/createProxies';
import {formatAddress} from '../../utils/address';
import getServerName from '../../utils/getServerName';
import {formatServerLink} from '../../utils/links';
import {PROXY_ICON} from '../../utils/proxyText';
import useProxies from '../../hooks/useProxies';
import PasswordSwitch from './PasswordSwitch';
import ShareLayout from './ShareLayout';

/** Without `channelId`, the link leads to the sharer's own channel. */
const ServerShare = ({serverId, channelId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {servers} = useApplication().client.storage;
  const runAction = useAction();
  const server = useServer(serverId);
  const currentPath = useSession(serverId, session =>
    getChannelPath(session.channels, channelId ?? session.channelId),
  );
  // The code must not change while riders scan it.
  const [channelPath] = useState(currentPath ?? []);
  const [isChannelIncluded, setIsChannelIncluded] = useState(true);
  const [password, setPassword] = useState(null);
  const [savedTokens, setSavedTokens] = useState([]);
  const [tokens, setTokens] = useState([]);

  useEffect(() => {
    runAction(async () => setSavedTokens(await servers.getTokens(serverId)));
  }, [runAction, servers, serverId]);

  const proxy = useProxies().find(item => usesProxy(server, item));
  // SuperUser's saved password is the owner's login, not the server password.
  const hasServerPassword =
    server.hasPassword && server.username.toLowerCase() !== 'superuser';
  const pinState = server.certFingerprint ? 'pinned' : 'unpinned';
  const link = formatServerLink({
    host: server.host,
    port: server.port,
    label: server.label,
    fingerprint: server.certFingerprint,
    channelPath: isChannelIncluded ? channelPath : [],
    password,
    tokens,
  });

  return (
    <ShareLayout
      title={t('sharing.share.serverTitle')}
      name={getServerName(server)}
      description={formatAddress(server)}
      link={link}>
      <Card isList>
        {channelPath.length > 0 && (
          <SwitchRow
            icon="account-group"
            title={t('sharing.share.includeChannel', {
              name: channelPath.at(-1),
            })}
            value={isChannelIncluded}
            onChange={setIsChannelIncluded}
          />
        )}
        {hasServerPassword && (
          <PasswordSwitch
            title={t('sharing.share.includePassword')}
            password={password}
            getPassword={() => servers.getPassword(serverId)}
            onChange={setPassword}
          />
        )}
        {savedTokens.map(token => (
          <SwitchRow
            key={token}
            icon="lock"
            title={t('sharing.share.includeToken')}
            subtitle={
              tokens.includes(token)
                ? t('sharing.share.tokenIncluded', {token})
                : t('sharing.share.tokenHint', {start: [...token][0]})
            }
            value={tokens.includes(token)}
            onChange={isOn =>
              setTokens(
                isOn
                  ? [...tokens, token]
                  : tokens.filter(item => item !== token),
              )
            }
          />
        ))}
        <ListRow
          icon={server.certFingerprint ? 'shield-check' : 'shield-outline'}
          iconColor={server.certFingerprint ? 'success' : 'secondaryText'}
          title={t(`sharing.share.${pinState}Title`)}
          subtitle={t(`sharing.share.${pinState}Hint`)}
        />
        {proxy && (
          <ListRow
            icon={PROXY_ICON}
            title={t('sharing.share.shareProxy')}
            subtitle={proxy.label}
            onPress={() => navigation.push('Share', {proxyId: proxy.id})}
          />
        )}
      </Card>
    </ShareLayout>
  );
};

export default ServerShare;
