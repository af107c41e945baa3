import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import CallBanners from '../../components/CallBanners';
import ChoiceTiles from '../../components/ChoiceTiles';
import DeferredMount from '../../components/DeferredMount';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SessionPill from '../../components/SessionPill';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useServer} from '../../hooks/useServers';
import {useLiveServers, useSession, useSessions} from '../../hooks/useSessions';
import {spacing} from '../../theme';
import getServerName from '../../utils/getServerName';
import ServerSheet from '../sheets/ServerSheet';
import ChannelList from './ChannelList';
import ConnectionProblem from './ConnectionProblem';
import RideSetupBanner from './RideSetupBanner';
import WelcomeCard from './WelcomeCard';

const ServerSwitcher = ({serverId, style}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const servers = useLiveServers();
  return (
    servers.length > 1 && (
      <ChoiceTiles
        label={t('channels.server')}
        options={servers.map(server => ({
          value: server.id,
          label: getServerName(server),
        }))}
        maxScale={1.5}
        style={style}
        value={serverId}
        onChange={id => sessions.setActiveServer(id)}
      />
    )
  );
};

const ChannelsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  // With no live session, the last failed one explains why.
  const serverId = useSessions(
    state => state.activeServerId ?? state.items.at(-1)?.serverId,
  );
  const server = useServer(serverId);
  // The list waits for the first join, so that it opens at the rider's channel.
  const hasChannels = useSession(
    serverId,
    ({state, channels}) =>
      ['connected', 'reconnecting'].includes(state) && channels.size > 0,
  );
  const title = t('common.tabs.Channels');

  if (!server) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="account-group"
          title={t('channels.empty.title')}
          message={t('channels.empty.message')}>
          <Button
            icon="server-network"
            label={t('channels.empty.action')}
            onPress={() => navigation.navigate('Servers')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={!hasChannels}
      headerRight={
        <>
          <SessionPill serverId={serverId} />
          <IconButton
            icon="dots-vertical"
            label={t('common.more', {name: getServerName(server)})}
            onPress={() => showSheet(<ServerSheet serverId={serverId} />)}
            style={styles.more}
          />
        </>
      }>
      {hasChannels ? (
        <>
          <ServerSwitcher serverId={serverId} style={styles.pinned} />
          <DeferredMount key={serverId}>
            <ChannelList
              serverId={serverId}
              header={
                <>
                  <CallBanners />
                  <RideSetupBanner />
                  <WelcomeCard serverId={serverId} />
                </>
              }
            />
          </DeferredMount>
        </>
      ) : (
        <>
          <ServerSwitcher serverId={serverId} />
          <ConnectionProblem server={server} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pinned: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  more: {marginLeft: -spacing.sm, marginRight: -spacing.lg},
});

export default ChannelsScreen;
