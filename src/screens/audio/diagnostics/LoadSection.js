import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import {useApplication} from '../../../context/ApplicationContext';
import useStore from '../../../hooks/useStore';

const BlockTimeRow = ({diagnostics}) => {
  const {t} = useTranslation();
  const subtitle = useStore(diagnostics, ({blockTimeMs: {mean, max, budget}}) =>
    t('audio.diagnostics.blockTimeDetail', {
      meanMs: mean.toFixed(1),
      maxMs: max.toFixed(1),
      budgetMs: budget,
    }),
  );
  return (
    <ListRow
      icon="speedometer"
      title={t('audio.diagnostics.blockTimeTitle')}
      subtitle={subtitle}
    />
  );
};

const LoadSection = ({diagnostics}) => {
  const {t} = useTranslation();
  const {client, services} = useApplication();
  const {engine} = client;
  const {model, isLowRamDevice} = services.deviceInfo;
  const isSlowMode = useStore(engine.store, state => state.isSlowMode);

  const setSlowMode = isOn => {
    engine.setSlowMode(isOn);
    if (!isOn) {
      engine.restoreStages();
    }
  };

  return (
    <Section title={t('audio.diagnostics.load')}>
      <Card isList>
        <BlockTimeRow diagnostics={diagnostics} />
        <ListRow
          icon="cellphone"
          title={model}
          subtitle={t(
            isLowRamDevice
              ? 'audio.diagnostics.lowMemoryDevice'
              : 'audio.diagnostics.standardDevice',
          )}
        />
        <SwitchRow
          icon="tortoise"
          title={t('audio.diagnostics.slowMode')}
          subtitle={t('audio.diagnostics.slowModeHint')}
          value={isSlowMode}
          onChange={setSlowMode}
        />
      </Card>
    </Section>
  );
};

export default LoadSection;
