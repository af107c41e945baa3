import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {spacing} from '../theme';
import Tile from './Tile';

const ACTION_WIDTH = 80;

/** Reveals `actions`, each `{icon, label, color, onPress}`. Offer them through a visible button too. */
const SwipeRow = ({actions, children}) => (
  <ReanimatedSwipeable
    overshootRight={false}
    renderRightActions={(_progress, _translation, swipeable) => (
      <View aria-hidden style={styles.actions}>
        {actions.map(({onPress, ...tileProps}) => (
          <View key={tileProps.label} style={styles.action}>
            <Tile
              {...tileProps}
              maxScale={1.2}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
            />
          </View>
        ))}
      </View>
    )}>
    {children}
  </ReanimatedSwipeable>
);

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm},
  action: {width: ACTION_WIDTH},
});

export default SwipeRow;
