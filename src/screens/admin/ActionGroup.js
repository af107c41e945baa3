import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';

/** Sets a sheet's admin rows apart from the others, and renders nothing when there are none. */
const ActionGroup = ({children}) => {
  const {colors} = useTheme();
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <View style={[styles.group, {borderTopColor: colors.border}]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {borderTopWidth: 1, paddingTop: spacing.sm},
});

export default ActionGroup;
