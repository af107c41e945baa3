import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {useTheme} from '../../context/ThemeContext';
import {spacing, textVariants} from '../../theme';

/** One paragraph for each entry of `icons`, with the `title` and `text` found under `keyPrefix`. */
const Statements = ({keyPrefix, icons}) => {
  const {t} = useTranslation(undefined, {keyPrefix});
  const {fontScale, isNarrowForText} = useTheme();
  const titleLineHeight = textVariants.bodyStrong.lineHeight * fontScale;
  return (
    <Card style={styles.card}>
      {Object.entries(icons).map(([key, icon]) => (
        <View key={key} style={styles.statement}>
          {!isNarrowForText && (
            <View style={[styles.icon, {minHeight: titleLineHeight}]}>
              <Icon name={icon} color="accent" />
            </View>
          )}
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong">
              {t(`${key}.title`)}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(`${key}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xl},
  statement: {flexDirection: 'row', gap: spacing.md},
  icon: {alignSelf: 'flex-start', justifyContent: 'center'},
  text: {flex: 1, gap: spacing.xs},
});

export default Statements;
