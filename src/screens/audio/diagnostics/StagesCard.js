import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import {useApplication} from '../../../context/ApplicationContext';
import useStore from '../../../hooks/useStore';
import CardHeader from '../CardHeader';

function formatGain(gainDb, t) {
  const sign = {1: '+', '-1': '−'}[Math.sign(gainDb)] ?? '';
  return t('audio.decibels', {value: `${sign}${Math.abs(gainDb)}`});
}

const selectStages = ({attenuationDb, gainDb, isGateOpen}) => ({
  highPassDb: -Math.round(attenuationDb.highPass),
  denoiserDb: -Math.round(attenuationDb.denoiser),
  gainDb: Math.round(gainDb),
  isGateOpen,
});

const StagesCard = ({diagnostics}) => {
  const {t} = useTranslation();
  const {engine} = useApplication().client;
  const {highPassDb, denoiserDb, gainDb, isGateOpen} = useStore(
    diagnostics,
    useShallow(selectStages),
  );
  const isDenoiserOff = useStore(
    engine.store,
    state =>
      state.isDenoiserFailed || state.disabledStages.includes('denoiser'),
  );

  return (
    <Card>
      <CardHeader title={t('audio.diagnostics.stages.highPass')}>
        <Pill label={formatGain(highPassDb, t)} />
      </CardHeader>
      <CardHeader title={t('audio.diagnostics.stages.denoiser')}>
        {isDenoiserOff ? (
          <Pill tone="warning" label={t('audio.diagnostics.off')} />
        ) : (
          <Pill label={formatGain(denoiserDb, t)} />
        )}
      </CardHeader>
      <CardHeader title={t('audio.diagnostics.stages.gate')}>
        <Pill
          tone={isGateOpen ? 'success' : 'neutral'}
          label={t(
            isGateOpen ? 'audio.diagnostics.open' : 'audio.diagnostics.closed',
          )}
        />
      </CardHeader>
      <CardHeader title={t('audio.diagnostics.stages.gain')}>
        <Pill label={formatGain(gainDb, t)} />
      </CardHeader>
    </Card>
  );
};

export default StagesCard;
