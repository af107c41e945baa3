import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing, tones} from '../theme';
import AppText, {MaxTextScaleContext} from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A longer label beside the message would squeeze it into a narrow column. */
const MAX_INLINE_LABEL_LENGTH = 9;

/** A notice that stays until its cause ends. `action` is `{label, onPress}`. */
const Banner = ({
  tone = 'warning',
  icon = 'alert',
  title,
  message,
  action,
  onDismiss,
}) => {
  const {t} = useTranslation();
  const {colors, isLargeText, isWide, isNarrowForText} = useTheme();
  const {foreground, background} = tones[tone];
  const isScaleCapped = useContext(MaxTextScaleContext) !== Infinity;
  const isActionBelow =
    !isWide &&
    ((isLargeText && !isScaleCapped) ||
      action?.label.length > MAX_INLINE_LABEL_LENGTH);
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[
        styles.action,
        isActionBelow ? styles.actionBelow : styles.actionBeside,
      ]}>
      <AppText variant="secondaryStrong" color={foreground} style={styles.link}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      {!isNarrowForText && <Icon name={icon} color={foreground} />}
      <View style={styles.text}>
        {title && (
          <AppText variant="secondaryStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message && <AppText variant="secondary">{message}</AppText>}
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  text: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    justifyContent: 'center',
  },
  actionBeside: {alignItems: 'flex-end'},
  actionBelow: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
  link: {textDecorationLine: 'underline'},
  dismiss: {marginHorizontal: -spacing.md},
});

export default Banner;
