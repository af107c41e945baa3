import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LevelMeter from '../../components/LevelMeter';
import Pill from '../../components/Pill';
import RecordingPill from '../../components/RecordingPill';
import RoutePill from '../../components/RoutePill';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';
import {MODE_ICONS} from '../../utils/talkPresentation';

const MAX_TEXT_SCALE = 1.1;

/** The level meter, and the transmit mode, noise profile and audio route in use. */
const MicrophoneStatus = () => {
  const {t} = useTranslation();
  const {client} = useApplication();
  const {mode, profile} = useStore(client.storage.audioSettings.store);
  const autoChosen = useStore(client.engine.store, state => state.autoChosen);
  const isTransmitting = useStore(
    client.engine.store,
    state => state.isTransmitting,
  );
  const isCapturing = useStore(client.engine.store, state => state.isCapturing);
  return (
    <>
      {isCapturing && (
        <LevelMeter color={isTransmitting ? 'transmitting' : 'success'} />
      )}
      <View style={styles.pills}>
        <Pill
          icon={MODE_ICONS[mode]}
          label={t(`talk.mode.${mode}`)}
          maxScale={MAX_TEXT_SCALE}
        />
        <Pill
          icon="weather-windy"
          label={t(`audio.profiles.names.${autoChosen ?? profile}`)}
          maxScale={MAX_TEXT_SCALE}
        />
        <RoutePill maxScale={MAX_TEXT_SCALE} />
        <RecordingPill />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
});

export default MicrophoneStatus;
