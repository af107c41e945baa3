import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useStore from '../../hooks/useStore';
import DisconnectPrompt from './DisconnectPrompt';

const CallControls = () => {
  const {t} = useTranslation();
  const {call, engine} = useApplication().client;
  const {showSheet} = useSheet();
  const {isMuted, isDeafened} = useStore(call.store);
  const canReplay = useStore(engine.store, state => state.canReplay);
  const isReplaying = useStore(engine.store, state => state.isReplaying);
  const isSilenced = isMuted || isDeafened;
  return (
    <TileRow>
      <Tile
        icon="microphone-off"
        label={t(isSilenced ? 'talk.unmute' : 'talk.mute')}
        maxScale={1}
        isSelected={isSilenced}
        selectedTone="danger"
        onPress={() => call.setMuted(!isSilenced)}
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
