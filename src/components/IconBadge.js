import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, tones} from '../theme';
import Icon from './Icon';

const IconBadge = ({icon, tone = 'accent', size = 56}) => {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default IconBadge;
