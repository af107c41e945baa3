import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {spacing} from '../../theme';

/** A card's title with pills at its end, which wrap below it when the text is large. */
const CardHeader = ({title, children}) => (
  <View style={styles.header}>
    <AppText variant="bodyStrong" style={styles.title}>
      {title}
    </AppText>
    <View style={styles.pills}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pills: {flexDirection: 'row', gap: spacing.sm},
  title: {flexGrow: 1},
});

export default CardHeader;
