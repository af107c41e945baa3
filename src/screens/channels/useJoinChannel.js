import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import ChannelPasswordPrompt from './ChannelPasswordPrompt';

/** Returns `joinChannel(channel)`, which asks for a password when the server denies entry. */
export default function useJoinChannel(serverId) {
  const {sessions} = useApplication().client;
  const {showSheet} = useSheet();
  const runAction = useAction();

  return channel =>
    runAction(async () => {
      try {
        await sessions.joinChannel(serverId, channel.id);
      } catch (error) {
        if (error.details?.type !== 'permission') {
          throw error;
        }
        showSheet(
          <ChannelPasswordPrompt serverId={serverId} channel={channel} />,
        );
      }
    });
}
