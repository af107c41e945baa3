import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme';
import AppText from './AppText';

/** Shows a hexadecimal digest in groups of four, on two equal lines. */
const Fingerprint = ({value, color = 'text'}) => {
  const {colors} = useTheme();
  const groups = value.toUpperCase().match(/.{1,4}/g);
  const half = Math.ceil(groups.length / 2);
  const lines = [groups.slice(0, half), groups.slice(half)].map(line =>
    line.join(' '),
  );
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
