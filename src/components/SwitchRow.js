import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme';
import ListRow from './ListRow';

/** The whole row is the switch, which makes it a target for a glove. */
const SwitchRow = ({value, onChange, ...rowProps}) => {
  const {colors} = useTheme();
  const trackStyle = {
    backgroundColor: value ? colors.primary : colors.raised,
    borderColor: value ? colors.primary : colors.secondaryText,
  };
  const thumbColor = value ? colors.onPrimary : colors.secondaryText;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      isRightCompact
      right={
        <View style={[styles.track, value && styles.trackOn, trackStyle]}>
          <View
            style={[
              styles.thumb,
              value && styles.thumbOn,
              {backgroundColor: thumbColor},
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    borderWidth: 2,
  },
  trackOn: {alignItems: 'flex-end', paddingHorizontal: 2},
  thumb: {width: 18, height: 18, borderRadius: radii.round},
  thumbOn: {width: 24, height: 24},
});

export default SwitchRow;
