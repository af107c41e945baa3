import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';

export const STATE_STYLES = {
  deny: {icon: 'close', color: 'danger', tint: 'dangerTint'},
  inherit: {icon: 'minus', color: 'text', tint: 'surface', border: 'border'},
  allow: {icon: 'check', color: 'success', tint: 'successTint'},
};

const PermissionRow = ({name, state, onChange}) => {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const title = t(`permissions.${name}`);

  const renderSegment = ([
    segmentState,
    {icon, color, tint, border = color},
  ]) => {
    const isSelected = segmentState === state;
    const label = t(`admin.states.${segmentState}`);
    const foreground = isSelected ? color : 'secondaryText';
    const selectedStyle = {
      backgroundColor: colors[tint],
      borderColor: colors[border],
    };
    return (
      <Touchable
        key={segmentState}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${title}: ${label}`}
        onPress={() => onChange(segmentState)}
        style={[
          styles.segment,
          isLargeText && styles.wideSegment,
          isSelected && selectedStyle,
        ]}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText variant="caption" color={foreground} maxScale={1.7}>
          {label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <ListRow
      title={title}
      subtitle={t(`admin.permissionHints.${name}`)}
      right={
        <View
          role="radiogroup"
          aria-label={title}
          style={[styles.segments, {backgroundColor: colors.raised}]}>
          {Object.entries(STATE_STYLES).map(renderSegment)}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  segments: {flexDirection: 'row', borderRadius: radii.button},
  segment: {
    minWidth: sizes.control + 4,
    minHeight: sizes.control + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  wideSegment: {minWidth: 88, paddingVertical: spacing.xs},
});

export default PermissionRow;
