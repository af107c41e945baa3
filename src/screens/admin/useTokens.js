import {useMemo} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import {appendToken, omitToken} from '../../utils/accessTokens';

/** Reads and changes a server's access tokens. Each function resolves with the list. */
export default function useTokens(serverId) {
  const {storage, sessions} = useApplication().client;
  return useMemo(() => {
    const getTokens = () => storage.servers.getTokens(serverId);

    async function changeTokens(getNextTokens) {
      const tokens = getNextTokens(await getTokens());
      await sessions.setTokens(serverId, tokens);
      return tokens;
    }

    return {
      getTokens,
      addToken: token => changeTokens(tokens => appendToken(tokens, token)),
      removeToken: token => changeTokens(tokens => omitToken(tokens, token)),
    };
  }, [storage, sessions, serverId]);
}
