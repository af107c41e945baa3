import {useTranslation} from 'react-i18next';
import ChoiceTiles from '../../components/ChoiceTiles';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {useLiveServers, useSessions} from '../../hooks/useSessions';
import getServerName from '../../utils/getServerName';

const BOTH = 'both';

/** Chooses which connected server hears the rider, unless there is one and it already does. */
const TalkTargets = () => {
  const {t} = useTranslation();
  const {isCompact} = useTheme();
  const {sessions} = useApplication().client;
  const servers = useLiveServers();
  const talkServerIds = useSessions(state => state.talkServerIds);
  if (servers.length < 2 && talkServerIds.length === servers.length) {
    return null;
  }
  return (
    <Section title={t('talk.heardBy')}>
      <ChoiceTiles
        label={t('talk.heardBy')}
        maxScale={isCompact ? 1 : 1.2}
        options={[
          ...servers.map(server => ({
            value: server.id,
            label: getServerName(server),
          })),
          ...(servers.length > 1 ? [{value: BOTH, label: t('talk.both')}] : []),
        ]}
        value={talkServerIds.length > 1 ? BOTH : talkServerIds[0]}
        onChange={value =>
          sessions.setTalkServers(
            value === BOTH ? servers.map(server => server.id) : [value],
          )
        }
      />
    </Section>
  );
};

export default TalkTargets;
