import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useApplication} from '../../context/ApplicationContext';

/** Moves from this screen to the channels when a server lets the rider in. A reconnect moves nothing. */
export default function useOpenChannelsOnLogin() {
  const {sessions} = useApplication().client;
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      const getLoggedInIds = ({items}) =>
        items
          .filter(
            ({state, ownSession}) => state !== 'failed' && ownSession !== null,
          )
          .map(session => session.serverId);

      return sessions.store.subscribe((state, previousState) => {
        const previousIds = getLoggedInIds(previousState);
        const newId = getLoggedInIds(state).find(
          id => !previousIds.includes(id),
        );
        if (newId) {
          sessions.setActiveServer(newId);
          navigation.navigate('Channels');
        }
      });
    }, [navigation, sessions]),
  );
}
