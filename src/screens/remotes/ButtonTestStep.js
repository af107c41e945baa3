import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import LevelMeter from '../../components/LevelMeter';
import ListRow from '../../components/ListRow';
import PermissionBanner from '../../components/PermissionBanner';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import usePermission from '../../hooks/usePermission';
import useStore from '../../hooks/useStore';
import {isUsableWhileLocked} from '../../ride/remotes/signals';
import {radii, spacing, tones} from '../../theme';
import ButtonUseTiles, {getBindingFields} from './ButtonUseTiles';
import describeSignal from './describeSignal';
import MixingConflictBanner from './MixingConflictBanner';

const TestPanel = ({use, isPressed, pressCount}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The first press captured the button, so a toggle is on after each even press.
  const isOnAir = {hold: isPressed, toggle: pressCount % 2 === 0}[use];
  const {foreground, background} = tones[isOnAir ? 'transmitting' : 'neutral'];
  const color = isOnAir ? foreground : 'text';
  return (
    <View
      aria-live="polite"
      style={[styles.panel, {backgroundColor: colors[background]}]}>
      <Icon
        name={use === 'replay' ? 'replay' : 'microphone'}
        size={40}
        color={color}
      />
      <AppText variant="cardTitle" color={color} align="center">
        {t(
          isOnAir
            ? 'device.learning.testActive'
            : `device.learning.testHint.${use}`,
        )}
      </AppText>
      <AppText variant="secondary" color={foreground}>
        {t('device.learning.pressCount', {count: pressCount})}
      </AppText>
    </View>
  );
};

const ButtonTestStep = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const {isLargeText} = useTheme();
  const showToast = useToast();
  const {learning} = useApplication().ride;
  const {signal, isPressed, pressCount} = useStore(learning.store);
  const microphone = usePermission('microphone');
  const [chosenUse, setChosenUse] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const {icon, title, subtitle} = describeSignal(signal, t);
  const use = chosenUse ?? (signal.hasRelease ? 'hold' : 'toggle');

  const saveBinding = async () => {
    setIsSaving(true);
    if (await runAction(() => learning.saveBinding(getBindingFields(use)))) {
      showToast(t('device.learning.saved'), 'success');
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  };

  return (
    <Screen
      title={t('device.learning.title')}
      headerRight={
        !isLargeText && (
          <Pill tone="success" label={t('device.learning.captured')} />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveBinding}
        />
      }>
      <Card isList outline="success">
        <ListRow
          left={<IconBadge icon={icon} tone="success" size={44} />}
          title={title}
          subtitle={subtitle}
        />
      </Card>
      {!isUsableWhileLocked(signal) && (
        <Banner
          icon="lock-off"
          title={t('device.learning.lockedTitle')}
          message={t('device.learning.lockedMessage')}
        />
      )}
      {signal.source === 'mediaButton' && <MixingConflictBanner />}
      <Section
        title={t('device.remotes.use')}
        note={signal.hasRelease ? undefined : t('device.learning.noRelease')}>
        <ButtonUseTiles
          hasRelease={signal.hasRelease}
          value={use}
          onChange={setChosenUse}
        />
      </Section>
      <Section
        title={t('device.learning.test')}
        note={t(`device.learning.testNote.${use}`)}>
        <Card>
          <TestPanel use={use} isPressed={isPressed} pressCount={pressCount} />
          {microphone.isAllowed ? (
            <LevelMeter />
          ) : (
            <PermissionBanner name="microphone" />
          )}
        </Card>
      </Section>
      <Button
        variant="plain"
        size="control"
        label={t('device.learning.restart')}
        onPress={learning.listenForKeys}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.button,
  },
});

export default ButtonTestStep;
