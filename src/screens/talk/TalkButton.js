import {useEffect, useId} from 'react';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

/** How far a glove may slip off the button before the key is released. */
const PRESS_RETENTION = {top: 200, bottom: 200, left: 200, right: 200};
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** The talk key. With an open microphone there is nothing to key, so it mutes and unmutes. */
const TalkButton = ({style, ...props}) => {
  const {engine, call, storage} = useApplication().client;
  const {mode, pttStyle} = useStore(storage.audioSettings.store);
  const source = `screen${useId()}`;

  // A button that unmounts while held never gets its release.
  useEffect(() => () => engine.releaseKey(source), [engine, source]);

  if (mode === 'open') {
    return (
      <Touchable
        {...props}
        style={[styles.undimmed, style]}
        onPress={() => call.setMuted(!call.store.getState().isMuted)}
      />
    );
  }
  return (
    <Touchable
      {...props}
      style={[styles.undimmed, style]}
      pressRetentionOffset={PRESS_RETENTION}
      onPressIn={() => engine.pressKey(source, pttStyle)}
      onPressOut={() => engine.releaseKey(source)}
      // A screen reader cannot hold a button, so it always toggles.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => engine.pressKey(source, 'toggle')}
    />
  );
};

// Its colour is the state, so a press must not dim it.
const styles = StyleSheet.create({undimmed: {opacity: 1}});

export default TalkButton;
