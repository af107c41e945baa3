import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {sizes, spacing} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A slider between step buttons for gloves. `onChange` fires when the drag ends. */
const SliderRow = ({label, value, min, max, step, formatValue, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);

  const commitValue = async nextValue => {
    await onChange(nextValue);
    setDraggedValue(null);
  };

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">
          {formatValue(draggedValue ?? value)}
        </AppText>
      </View>
      <View style={[styles.row, styles.controls]}>
        <IconButton
          icon="minus"
          label={t('common.decrease', {label})}
          disabled={value <= min}
          onPress={() => commitValue(Math.max(min, value - step))}
        />
        <Slider
          accessibilityLabel={label}
          style={styles.slider}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          thumbSize={26}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
        />
        <IconButton
          icon="plus"
          label={t('common.increase', {label})}
          disabled={value >= max}
          onPress={() => commitValue(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
  controls: {marginHorizontal: -spacing.md},
  slider: {flex: 1, height: sizes.control},
});

export default SliderRow;
