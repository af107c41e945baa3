import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/ThemeContext';
import useContentInsets from '../hooks/useContentInsets';
import {sizes, spacing} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const Header = ({title, right, backIcon = 'chevron-left', onBack}) => {
  const {t} = useTranslation();
  const {colors, isShort, isWide} = useTheme();
  const insets = useContentInsets();
  const verticalPadding = isShort ? spacing.xs : spacing.sm;
  const frameStyle = {
    backgroundColor: colors.surface,
    paddingTop: insets.top + verticalPadding,
    paddingBottom: verticalPadding,
    paddingLeft: insets.left + (onBack ? spacing.xs : spacing.lg),
    paddingRight: insets.right + spacing.lg,
  };
  return (
    <View style={[styles.header, frameStyle]}>
      {onBack && (
        <IconButton
          icon={backIcon}
          iconSize={30}
          color="text"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="title"
          maxScale={onBack && !isWide ? 1 : undefined}
          numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flex: 1, minHeight: sizes.control, justifyContent: 'center'},
});

export default Header;
