import {useEffect} from 'react';
import {useSheet} from '../../context/SheetContext';
import {useSession, useSessions} from '../../hooks/useSessions';
import ChangedCertificatePrompt from './ChangedCertificatePrompt';
import NewCertificatePrompt from './NewCertificatePrompt';
import PasswordPrompt from './PasswordPrompt';

const PROMPTS = {
  certificateUntrusted: NewCertificatePrompt,
  certificateChanged: ChangedCertificatePrompt,
  wrongServerPassword: PasswordPrompt,
  wrongUserPassword: PasswordPrompt,
};

const SessionPrompt = ({serverId}) => {
  const {showSheet} = useSheet();
  const error = useSession(serverId, session =>
    session.state === 'failed' ? session.error : null,
  );

  useEffect(() => {
    const cause = error?.code === 'rejected' ? error.details.type : error?.code;
    const Prompt = PROMPTS[cause];
    if (Prompt) {
      return showSheet(<Prompt serverId={serverId} error={error} />);
    }
  }, [error, serverId, showSheet]);

  return null;
};

/** Opens a sheet whenever a session stops for a decision that only the rider can make. */
const SessionPromptHost = () =>
  useSessions(state => state.items.map(session => session.serverId)).map(
    serverId => <SessionPrompt key={serverId} serverId={serverId} />,
  );

export default SessionPromptHost;
