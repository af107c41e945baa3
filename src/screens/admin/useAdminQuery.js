import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import useAction from '../../hooks/useAction';
import {useSession} from '../../hooks/useSessions';
import useAdmin from './useAdmin';

/**
 * Reads a server-side list with `read(admin)` each time the screen gains focus or `isAllowed(session)`
 * becomes true. `write(operation)` shows the list that `operation(admin)` resolves with, and rejects
 * on failure; `tryWrite` shows the failure as a toast instead.
 */
export default function useAdminQuery(serverId, isAllowed, read) {
  const getAdmin = useAdmin(serverId);
  const runAction = useAction();
  const isFocused = useIsFocused();
  const canRead = useSession(serverId, isAllowed);
  const [{data, error}, setResult] = useState({});
  const [readCount, setReadCount] = useState(0);
  const [isWriting, setIsWriting] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const readList = useEffectEvent(async () => read(getAdmin()));

  useEffect(() => {
    if (isFocused && canRead) {
      let isCurrent = true;
      const showResult = result => {
        if (isCurrent) {
          setResult(result);
          setIsReading(false);
        }
      };
      setIsReading(true);
      readList().then(
        list => showResult({data: list}),
        readError => showResult({error: readError}),
      );
      return () => {
        isCurrent = false;
      };
    }
  }, [isFocused, canRead, readCount]);

  async function write(operation) {
    setIsWriting(true);
    try {
      setResult({data: await operation(getAdmin())});
    } catch (writeError) {
      // Another admin's change is a common cause, so the list is read again.
      setReadCount(count => count + 1);
      throw writeError;
    } finally {
      setIsWriting(false);
    }
  }

  return {
    data,
    error,
    isReading,
    isWriting,
    write,
    tryWrite: operation => runAction(() => write(operation)),
    retry() {
      setResult({});
      setReadCount(count => count + 1);
    },
  };
}
