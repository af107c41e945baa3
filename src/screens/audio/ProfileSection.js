import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PROFILE_NAMES} from '../../audio/capture/profiles';
import Card from '../../components/Card';
import ChoiceTiles from '../../components/ChoiceTiles';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import useAudioSetting from '../../hooks/useAudioSetting';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';

const PROFILE_ICONS = {
  light: 'sofa-single',
  road: 'road-variant',
  highway: 'highway',
  helmet: 'racing-helmet',
};

function useAutoSubtitle(isAuto) {
  const {t} = useTranslation();
  const {engine} = useApplication().client;
  const autoChosen = useStore(engine.store, state => state.autoChosen);
  const isShed = useStore(engine.store, state =>
    state.disabledStages.includes('auto'),
  );
  if (!isAuto || !autoChosen) {
    return t('audio.profiles.autoHint');
  }
  return t(isShed ? 'audio.profiles.autoPaused' : 'audio.profiles.autoChose', {
    profile: t(`audio.profiles.names.${autoChosen}`),
  });
}

const ProfileSection = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [profile, setProfile] = useAudioSetting('profile');
  const isAuto = profile === 'auto';
  const autoSubtitle = useAutoSubtitle(isAuto);

  return (
    <Section
      title={t('audio.profiles.title')}
      note={isAuto ? undefined : t(`audio.profiles.hints.${profile}`)}>
      <Card
        isList
        outline={isAuto ? 'accent' : undefined}
        style={[
          isAuto && styles.selected,
          {backgroundColor: isAuto ? colors.accentTint : colors.raised},
        ]}>
        <ListRow
          role="radio"
          aria-checked={isAuto}
          icon="auto-fix"
          color={isAuto ? 'accent' : 'text'}
          iconColor={isAuto ? 'accent' : 'text'}
          title={t('audio.profiles.names.auto')}
          subtitle={autoSubtitle}
          isRightCompact
          right={isAuto ? <Icon name="check-circle" color="accent" /> : null}
          onPress={() => setProfile('auto')}
        />
      </Card>
      <ChoiceTiles
        label={t('audio.profiles.title')}
        options={PROFILE_NAMES.map(value => ({
          value,
          icon: PROFILE_ICONS[value],
          label: t(`audio.profiles.names.${value}`),
        }))}
        value={profile}
        onChange={setProfile}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  // The padding gives up the outline's extra width, so selection moves nothing.
  selected: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.xs - 1,
  },
});

export default ProfileSection;
