import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import RichText from '../../components/RichText';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';
import {useTheme} from '../../context/ThemeContext';
import {useSession} from '../../hooks/useSessions';
import {radii, spacing} from '../../theme';
import parseRichText from '../../utils/parseRichText';

const WelcomeCard = ({serverId}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const {isNarrowForText} = useTheme();
  const html = useSession(serverId, session => session.welcomeText) ?? '';
  const hasText = useMemo(() => parseRichText(html).length > 0, [html]);

  const showWholeText = () =>
    showSheet(
      <>
        <SheetHeader title={t('channels.welcome')} />
        <RichText html={html} />
      </>,
    );

  return (
    hasText && (
      <Card style={styles.card}>
        {!isNarrowForText && (
          <Icon
            name="bullhorn-outline"
            color="secondaryText"
            size={22}
            style={styles.icon}
          />
        )}
        <RichText
          html={html}
          variant="secondary"
          numberOfLines={2}
          style={styles.text}
        />
        <IconButton
          icon="unfold-more-horizontal"
          iconSize={20}
          label={t('channels.readWelcome')}
          onPress={showWholeText}
        />
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: 0,
    borderRadius: radii.button,
  },
  icon: {marginRight: spacing.md},
  text: {flex: 1, marginVertical: spacing.sm},
});

export default WelcomeCard;
