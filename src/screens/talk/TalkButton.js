import {useEffect, useId} from 'react';
import {StyleSheet} from 'react-native';
import SpringTouchable from '../../components/SpringTouchable';
import {useApplication} from '../../context/ApplicationContext';

/** How far a glove may slip off the button before the key is released. */
const PRESS_RETENTION = {top: 200, bottom: 200, left: 200, right: 200};
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

const TalkButton = ({style, ...props}) => {
  const {talkKey} = useApplication().ride;
  const source = `screen${useId()}`;

  const toggleKey = () => talkKey.press(source, 'toggle');

  // A button that unmounts while held never gets its release.
  useEffect(() => () => talkKey.release(source), [talkKey, source]);

  return (
    <SpringTouchable
      {...props}
      style={[styles.undimmed, style]}
      pressRetentionOffset={PRESS_RETENTION}
      // With a delay, a tap shorter than it would be lost.
      delayPressIn={0}
      onPressIn={() => talkKey.press(source)}
      onPressOut={() => talkKey.release(source)}
      // A screen reader cannot hold a button, so it always toggles. Android sends the action, and iOS the tap.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleKey}
      onAccessibilityTap={toggleKey}
    />
  );
};

// Its colour is the state, so a press must not dim it.
const styles = StyleSheet.create({undimmed: {opacity: 1}});

export default TalkButton;
