import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {spacing} from '../theme';
import Tile from './Tile';
import Touchable from './Touchable';

const ACTION_WIDTH = 80;

/**
 * A pressable row whose swipe reveals `actions`, each `{icon, label, color, onPress}`.
 * `moreButton` lies over the row and offers the same actions without a gesture.
 */
const SwipeRow = ({actions, moreButton, onPress, onLongPress, children}) => {
  // A mouse or trackpad ends a swipe with a click, which must not press the row.
  const isSwiped = useRef(false);
  const setSwiped = value => () => {
    isSwiped.current = value;
  };

  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={setSwiped(true)}

      onSwipeableClose={setSwiped(false)}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(action => (
            <View key={action.label} style={styles.action}>
              <Tile
                icon={action.icon}
                label={action.label}
                color={action.color}
                maxScale={1.2}
                onPress={() => {
                  swipeable.close();
                  action.onPress();
                }}
              />
            </View>
          ))}
        </View>
      )}>
      <Touchable
        onPress={() => isSwiped.current || onPress()}
        onLongPress={() => isSwiped.current || onLongPress()}>
        {children}
      </Touchable>
      {moreButton}
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm},
  action: {width: ACTION_WIDTH},
});

export default SwipeRow;
