import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

/** Shows `fields`, each `{label, value, color}`, and leaves out those without a value. */
const FieldTable = ({fields}) => {
  const {colors, isNarrowForText} = useTheme();
  return (
    <View style={[styles.table, {backgroundColor: colors.raised}]}>
      {fields
        .filter(field => field.value)
        .map(({label, value, color}) => (
          <View key={label} accessible style={!isNarrowForText && styles.row}>
            <AppText variant="secondary" color="secondaryText">
              {label}
            </AppText>
            <AppText
              variant="secondaryStrong"
              color={color}
              style={!isNarrowForText && styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.button},
  row: {flexDirection: 'row', gap: spacing.lg},
  value: {flex: 1, minWidth: 0, textAlign: 'right'},
});

export default FieldTable;
