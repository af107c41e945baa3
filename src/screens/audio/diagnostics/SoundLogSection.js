import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import useStore from '../../../hooks/useStore';

const VISIBLE_ENTRY_COUNT = 5;
const OUTCOME_ICONS = {
  sent: 'account-voice',
  highPass: 'sine-wave',
  denoiser: 'weather-windy',
  belowThreshold: 'gate',
  notSpeech: 'gate',
};

const EntryAge = ({diagnostics, endTimeMs}) => {
  const {t} = useTranslation();
  const seconds = useStore(diagnostics, ({nowMs}) =>
    Math.floor((nowMs - endTimeMs) / 1000),
  );
  let label = t('audio.diagnostics.now');
  if (seconds >= 60) {
    label = t('audio.diagnostics.minutesAgo', {
      minutes: Math.floor(seconds / 60),
    });
  } else if (seconds >= 1) {
    label = t('audio.diagnostics.secondsAgo', {seconds});
  }
  return (
    <AppText variant="secondary" color="secondaryText">
      {label}
    </AppText>
  );
};

const SoundLogSection = ({diagnostics}) => {
  const {t} = useTranslation();
  const log = useStore(diagnostics, state => state.log);

  return (
    <Section title={t('audio.diagnostics.log')}>
      <Card isList>
        {log.length === 0 && (
          <ListRow
            icon="ear-hearing"
            title={t('audio.diagnostics.emptyLogTitle')}
            subtitle={t('audio.diagnostics.emptyLogHint')}
          />
        )}
        {log
          .slice(0, VISIBLE_ENTRY_COUNT)
          .map(({id, outcome, timeMs, durationMs}) => (
            <ListRow
              key={id}
              icon={OUTCOME_ICONS[outcome]}
              iconColor={outcome === 'sent' ? 'success' : 'secondaryText'}
              title={t(`audio.diagnostics.outcomes.${outcome}.title`)}
              subtitle={t(`audio.diagnostics.outcomes.${outcome}.hint`, {
                seconds: durationMs / 1000,
              })}
              right={
                <EntryAge
                  diagnostics={diagnostics}
                  endTimeMs={timeMs + durationMs}
                />
              }
            />
          ))}
      </Card>
    </Section>
  );
};

export default SoundLogSection;
