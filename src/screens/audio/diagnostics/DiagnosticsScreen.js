import {useTranslation} from 'react-i18next';
import {BLOCK_MS} from '../../../audio/constants';
import {MaxTextScaleContext} from '../../../components/AppText';
import AudioDeviceBanner from '../../../components/AudioDeviceBanner';
import Card from '../../../components/Card';
import DegradedStagesBanner from '../../../components/DegradedStagesBanner';
import PermissionBanner from '../../../components/PermissionBanner';
import Pill from '../../../components/Pill';
import Screen from '../../../components/Screen';
import {useApplication} from '../../../context/ApplicationContext';
import {useTheme} from '../../../context/ThemeContext';
import useAudioHold from '../../../hooks/useAudioHold';
import useStore from '../../../hooks/useStore';
import RecorderRow from '../RecorderRow';
import LoadSection from './LoadSection';
import SoundLogSection from './SoundLogSection';
import SpectrumCard from './SpectrumCard';
import StagesCard from './StagesCard';
import useDiagnosticsStore from './useDiagnosticsStore';

/** Larger text in the pinned banner would cover half of a small window. */
const PINNED_MAX_TEXT_SCALE = 1.3;

const BlockTimePill = ({diagnostics}) => {
  const {t} = useTranslation();
  const meanMs = useStore(diagnostics, ({blockTimeMs}) =>
    blockTimeMs.mean.toFixed(1),
  );
  const isOverBudget = useStore(
    diagnostics,
    ({blockTimeMs}) => blockTimeMs.mean > blockTimeMs.budget,
  );
  return (
    <Pill
      tone={isOverBudget ? 'warning' : 'success'}
      icon="speedometer"
      label={t('audio.diagnostics.blockTime', {meanMs, blockMs: BLOCK_MS})}
    />
  );
};

const DiagnosticsScreen = () => {
  const {t} = useTranslation();
  const {isNarrowForText} = useTheme();
  const diagnostics = useDiagnosticsStore();
  const {engine} = useApplication().client;
  // The slow mode switch is at the end of the screen, so its result is pinned below it.
  const isBannerPinned = useStore(
    engine.store,
    state => state.isSlowMode && state.disabledStages.length > 0,
  );
  const isCapturing = useStore(engine.store, state => state.isCapturing);
  useAudioHold();

  return (
    <Screen
      title={t('audio.diagnostics.title')}
      footer={
        isBannerPinned && (
          <MaxTextScaleContext value={PINNED_MAX_TEXT_SCALE}>
            <DegradedStagesBanner />
          </MaxTextScaleContext>
        )
      }
      headerRight={
        isCapturing &&
        !isNarrowForText && <BlockTimePill diagnostics={diagnostics} />
      }>
      <PermissionBanner
        name="microphone"
        title={t('audio.microphone.permissionTitle')}
        message={t('audio.microphone.permissionMessage')}
      />
      <AudioDeviceBanner />
      {!isBannerPinned && <DegradedStagesBanner />}
      <SpectrumCard diagnostics={diagnostics} />
      <StagesCard diagnostics={diagnostics} />
      <SoundLogSection diagnostics={diagnostics} />
      <Card isList>
        <RecorderRow />
      </Card>
      <LoadSection diagnostics={diagnostics} />
    </Screen>
  );
};

export default DiagnosticsScreen;
