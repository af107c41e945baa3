import {FlashList} from '@shopify/flash-list';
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
import {useSheet} from '../../context/SheetContext';
import useOpenUrl from '../../hooks/useOpenUrl';
import {spacing} from '../../theme';

const LicenceRow = ({name, license, url, text}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const openUrl = useOpenUrl();
  const showText = () =>
    showSheet(
      <>
        <SheetHeader title={name} message={license} />
        {text && (
          <AppText variant="secondary" selectable>
            {text}
          </AppText>
        )}
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('settings.licences.website')}
          onPress={() => openUrl(url)}
        />
      </>,
    );
  return <ListRow title={name} subtitle={license} onPress={showText} />;
};

const LicencesScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.licences.title')} isScrollable={false}>
      <FlashList
        data={softwareLicences}
        keyExtractor={entry => entry.name}
        renderItem={({item}) => <LicenceRow {...item} />}
        contentContainerStyle={styles.list}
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
  list: {padding: spacing.lg},
  header: {gap: spacing.md},
});

export default LicencesScreen;
