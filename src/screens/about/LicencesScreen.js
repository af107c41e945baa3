import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import softwareLicences from '../../../assets/licences.json';
import dataCredits from '../../../assets/models/credits.json';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SheetHeader from '../../components/SheetHeader';
import VirtualList from '../../components/VirtualList';
import {useSheet} from '../../context/SheetContext';
import {useTheme} from '../../context/ThemeContext';
import useOpenUrl from '../../hooks/useOpenUrl';
import {spacing} from '../../theme';

const ROW_HEIGHT = 58;

const LicenceRow = ({name, license, url, text}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const {colors} = useTheme();
  const openUrl = useOpenUrl();
  const showText = () =>
    showSheet(
      <>
        <SheetHeader title={name} message={license} />
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('settings.licences.website')}
          onPress={() => openUrl(url)}
        />
        {text && (
          <AppText variant="secondary" selectable>
            {text}
          </AppText>
        )}
      </>,
    );
  return (
    <View style={[styles.row, {borderColor: colors.border}]}>
      <ListRow title={name} subtitle={license} onPress={showText} />
    </View>
  );
};

const renderLicence = licence => <LicenceRow {...licence} />;

const LicencesScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.licences.title')} isScrollable={false}>
      <VirtualList
        data={softwareLicences}
        keyExtractor={entry => entry.name}
        renderRow={renderLicence}
        estimatedRowHeight={ROW_HEIGHT}
        ListHeaderComponent={
          <View style={styles.header}>
            <Section title={t('settings.licences.model')}>
              <View>
                {dataCredits.map(({use, authors, ...credit}) => (
                  <LicenceRow
                    key={credit.name}
                    {...credit}
                    text={`${use}\n\n${authors.join(', ')}`}
                  />
                ))}
              </View>
            </Section>
            <Section title={t('settings.licences.software')} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.xl, marginBottom: spacing.sm},
  row: {
    marginHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});

export default LicencesScreen;
