import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

const TileRow = ({style, ...viewProps}) => (
  <View style={[styles.row, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default TileRow;
