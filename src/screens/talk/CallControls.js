import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useStore from '../../hooks/useStore';
import {isSelfMuted} from '../../utils/talkPresentation';
import DisconnectPrompt from './DisconnectPrompt';

const CallControls = () => {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const {call, engine} = client;
  const {showSheet} = useSheet();
  const isMuted = useStore(call.store, isSelfMuted);
  const isDeafened = useStore(call.store, state => state.isDeafened);
  const canReplay = useStore(engine.store, state => state.canReplay);
  const isReplaying = useStore(engine.store, state => state.isReplaying);

  return (
    <TileRow>
      <Tile
        icon="microphone-off"
        label={t(isMuted ? 'talk.unmute' : 'talk.mute')}
        maxScale={1}
        isSelected={isMuted}
        selectedTone="danger"
        onPress={ride.talkKey.toggleMute}
      />
      <Tile
        icon="headphones-off"
        label={t(isDeafened ? 'talk.undeafen' : 'talk.deafen')}
        maxScale={1}
        isSelected={isDeafened}
        selectedTone="danger"
        onPress={() => call.setDeafened(!isDeafened)}
      />
      <Tile
        icon="replay"
        label={t('talk.replay')}
        maxScale={1}
        isSelected={isReplaying}
        disabled={!canReplay}
        onPress={() => engine.replayLastTransmission()}
      />
      <Tile
        icon="phone-hangup"
        label={t('talk.disconnect')}
        maxScale={1}
        color="danger"
        style={styles.wideLabel}
        onPress={() => showSheet(<DisconnectPrompt />)}
      />
    </TileRow>
  );
};

const styles = StyleSheet.create({wideLabel: {flexGrow: 1.2}});

export default CallControls;
