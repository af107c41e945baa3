import {useMemo} from 'react';
import {useApplication} from '../../context/ApplicationContext';

/** Reads and changes a server's access tokens. Each function resolves with the list. */
export default function useTokens(serverId) {
  const {storage, sessions} = useApplication().client;
  return useMemo(() => {
    const getTokens = () => storage.servers.getTokens(serverId);
    // The server compares tokens without regard to letter case.
    const omitToken = (tokens, token) =>
      tokens.filter(other => other.toLowerCase() !== token.toLowerCase());

    async function changeTokens(getNextTokens) {
      const tokens = getNextTokens(await getTokens());
      await sessions.setTokens(serverId, tokens);
      return tokens;
    }

    return {
      getTokens,
      addToken: token =>
        changeTokens(tokens => [...omitToken(tokens, token), token]),
      removeToken: token => changeTokens(tokens => omitToken(tokens, token)),
    };
  }, [storage, sessions, serverId]);
}
