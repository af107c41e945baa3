import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import {useSheet} from '../../context/SheetContext';
import {useSession} from '../../hooks/useSessions';
import TextPromptSheet from './TextPromptSheet';
import useTokens from './useTokens';

const ChannelPasswordRow = ({serverId, channelId, query}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const {addToken} = useTokens(serverId);
  const {password} = query.data;
  const riderCount = useSession(
    serverId,
    ({users, ownSession}) =>
      [...users.values()].filter(
        user => user.channelId === channelId && user.session !== ownSession,
      ).length,
  );

  const renderWarning = text =>
    riderCount > 0 &&
    ![password, ''].includes(text.trim()) && (
      <Banner message={t('admin.rules.passwordWarning', {count: riderCount})} />
    );

  const savePassword = async nextPassword => {
    await query.write(admin =>
      admin.setChannelPassword(channelId, nextPassword),
    );
    // Without the token, the admin could not speak in the channel either.
    if (nextPassword) {
      await addToken(nextPassword);
    }
  };

  return (
    <ListRow
      icon={password ? 'lock' : 'lock-open-variant'}
      title={t('admin.rules.password')}
      subtitle={t(`admin.rules.${password ? 'passwordOn' : 'passwordOff'}`)}
      onPress={() =>
        showSheet(
          <TextPromptSheet
            icon="lock"
            title={t('admin.rules.password')}
            message={t('admin.rules.passwordMessage')}
            label={t('admin.passwords.label')}
            initialText={password ?? ''}
            isOptional
            renderExtra={renderWarning}
            onSubmit={savePassword}
          />,
        )
      }
    />
  );
};

export default ChannelPasswordRow;
