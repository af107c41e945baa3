import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';

const Section = ({title, note, children}) => (
  <View style={styles.section}>
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.title}>
      {title}
    </AppText>
    {children}
    {note && (
      <AppText variant="secondary" color="secondaryText" style={styles.note}>
        {note}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
  title: {
    marginHorizontal: spacing.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  note: {marginHorizontal: spacing.xs},
});

export default Section;
