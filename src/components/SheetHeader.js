import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme';
import AppText from './AppText';
import IconBadge from './IconBadge';

const SheetHeader = ({icon, tone, title, message}) => {
  const {isShort, isNarrowForText} = useTheme();
  return (
    <View style={styles.header}>
      {icon && !isNarrowForText && !isShort && (
        <IconBadge icon={icon} tone={tone} />
      )}
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({header: {gap: spacing.sm}});

export default SheetHeader;
