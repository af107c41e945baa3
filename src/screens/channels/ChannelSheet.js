import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RichText from '../../components/RichText';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useSession} from '../../hooks/useSessions';
import {getChannelUsers} from '../../utils/buildChannelRows';
import ChannelAdminActions from '../admin/ChannelAdminActions';
import useJoinChannel from './useJoinChannel';

const ChannelSheet = ({serverId, channelId}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const navigation = useNavigation();
  const {hideSheet} = useSheet();
  const joinChannel = useJoinChannel(serverId);
  const {channel, users, isOwn} =
    useSession(serverId, session => ({
      channel: session.channels.get(channelId),
      users: session.users,
      isOwn: session.channelId === channelId,
    })) ?? {};
  const isDescriptionMissing = channel?.hasUnloadedDescription;

  useEffect(() => {
    if (isDescriptionMissing) {
      sessions.requestChannelDescription(serverId, channelId);
    }
  }, [channelId, isDescriptionMissing, serverId, sessions]);

  if (!channel) {
    return <SheetHeader title={t('channels.removed')} />;
  }
  return (
    <>
      <SheetHeader
        title={channel.name}
        message={t('channels.riderCount', {
          count: getChannelUsers(users, channelId).length,
        })}
      />
      {isDescriptionMissing && (
        <AppText color="secondaryText">
          {t('channels.loadingDescription')}
        </AppText>
      )}
      {channel.description ? <RichText html={channel.description} /> : null}
      {channel.canSpeak === false && (
        <Banner
          tone="neutral"
          icon="lock"
          message={t('channels.noSpeakNote')}
        />
      )}
      {!isOwn && (
        <Button
          label={t('channels.join')}
          onPress={() => {
            hideSheet();
            joinChannel(channel);
          }}
        />
      )}
      <View>
        <ListRow
          icon="qrcode"
          title={t('channels.invite')}
          onPress={() => {
            hideSheet();
            navigation.navigate('Share', {serverId, channelId});
          }}
        />
      </View>
      <ChannelAdminActions serverId={serverId} channel={channel} />
    </>
  );
};

export default ChannelSheet;
