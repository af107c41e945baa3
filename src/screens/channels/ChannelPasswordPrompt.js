import {useTranslation} from 'react-i18next';
import SecretForm from '../../components/SecretForm';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {appendToken} from '../../utils/accessTokens';
import CodedError from '../../utils/CodedError';

const ChannelPasswordPrompt = ({serverId, channel}) => {
  const {t} = useTranslation();
  const {sessions, storage} = useApplication().client;
  const {hideSheet} = useSheet();

  /** Keeps the password only if it opens the channel. */
  async function joinWithPassword(password) {
    const tokens = await storage.servers.getTokens(serverId);
    await sessions.setTokens(serverId, appendToken(tokens, password.trim()));
    try {
      await sessions.joinChannel(serverId, channel.id);
    } catch (error) {
      await sessions.setTokens(serverId, tokens);
      throw error.details?.type === 'permission'
        ? new CodedError(
            'wrongChannelPassword',
            `token does not grant entry to channel ${channel.id}`,
          )
        : error;
    }
    hideSheet();
  }

  return (
    <>
      <SheetHeader
        icon="key-variant"
        title={t('channels.password.title', {name: channel.name})}
        message={t('channels.password.message')}
      />
      <SecretForm
        label={t('channels.password.label')}
        submitLabel={t('channels.join')}
        onSubmit={joinWithPassword}
      />
    </>
  );
};

export default ChannelPasswordPrompt;
