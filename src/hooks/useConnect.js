import {useNavigation} from '@react-navigation/native';
import SessionLimitPrompt from '../components/SessionLimitPrompt';
import {useApplication} from '../context/ApplicationContext';
import {useSheet} from '../context/SheetContext';

/** Returns `connect(serverId, {channelPath})`, which asks first when two servers are connected. */
export default function useConnect() {
  const {sessions} = useApplication().client;
  const navigation = useNavigation();
  const {showSheet} = useSheet();

  return function connect(serverId, options) {
    try {
      sessions.connect(serverId, options);
    } catch (error) {
      if (error.code !== 'sessionLimit') {
        throw error;
      }
      showSheet(
        <SessionLimitPrompt
          serverId={serverId}
          onDisconnected={() => connect(serverId, options)}
        />,
      );
      return;
    }
    const isConnected = sessions.store
      .getState()
      .items.some(
        item => item.serverId === serverId && item.state === 'connected',
      );
    if (isConnected) {
      sessions.setActiveServer(serverId);
    }
    navigation.navigate(
      'Tabs',
      {screen: isConnected ? 'Channels' : 'Servers'},
      {pop: true},
    );
  };
}
