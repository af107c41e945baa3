import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing} from '../theme';
import Banner from './Banner';

const ICONS = {success: 'check-circle', danger: 'alert-circle'};

const Toast = ({message, tone, onPress}) => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.layer, {top: top + spacing.sm}]}>
      <Pressable
        onPress={onPress}
        style={[styles.frame, {borderColor: colors[tone]}]}>
        <Banner tone={tone} icon={ICONS[tone]} message={message} />
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 2000,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: {
    width: '100%',
    maxWidth: sizes.content,
    borderRadius: radii.button + 1,
    borderWidth: 1,
  },
});

export default Toast;
