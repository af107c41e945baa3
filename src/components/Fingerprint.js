import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme';
import AppText from './AppText';

/** Shows a hexadecimal digest in groups of four, on two equal lines, or four with large text. */
const Fingerprint = ({value, color = 'text'}) => {
  const {colors, isLargeText} = useTheme();
  const lineCount = isLargeText ? 4 : 2;
  const lineLength = 4 * Math.ceil(value.length / 4 / lineCount);
  const lines = value
    .toUpperCase()
    .match(new RegExp(`.{1,${lineLength}}`, 'g'))
    .map(line => line.match(/.{1,4}/g).join(' '));
  return (
    <View style={[styles.box, {backgroundColor: colors.raised}]}>
      <AppText variant="secondary" color={color} selectable style={styles.text}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {padding: spacing.md, borderRadius: radii.button},
  text: {fontVariant: ['tabular-nums']},
});

export default Fingerprint;
