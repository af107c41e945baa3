import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing, textVariants} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';

const MULTILINE_HEIGHT = 96;

/** `isLabelHidden` keeps the label for screen readers only, as in a search field. */
const TextField = ({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  isSecret = false,
  onBlur,
  style,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {colors, fontScale, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.border;
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" style={styles.caption}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : idleBorderColor,
          },
        ]}>
        {icon && <Icon name={icon} color="secondaryText" style={styles.icon} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          secureTextEntry={isSecret && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              {minHeight: MULTILINE_HEIGHT * fontScale},
            ],
            {color: colors.text, fontSize: textVariants.body.size * fontScale},
          ]}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.caption}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  caption: {marginHorizontal: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  icon: {marginLeft: spacing.md, marginRight: -spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {textAlignVertical: 'top'},
});

export default TextField;
