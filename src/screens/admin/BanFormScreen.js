import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ChoiceTiles from '../../components/ChoiceTiles';
import FormField from '../../components/FormField';
import Section from '../../components/Section';
import useAction from '../../hooks/useAction';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import AdminScreen from './AdminScreen';
import {canManageBans} from './BansScreen';
import useAdmin from './useAdmin';

const DURATIONS_S = {hour: 3600, day: 86400, week: 604800, permanent: 0};

const BanFormScreen = ({route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const runAction = useAction();
  const getAdmin = useAdmin(serverId);
  const {control, handleSubmit, formState, setError} = useForm({
    defaultValues: {address: '', reason: '', durationS: DURATIONS_S.day},
  });
  const durationField = useController({control, name: 'durationS'}).field;
  const leaveScreen = useDiscardPrompt(formState.isDirty);

  const saveBan = handleSubmit(ban =>
    runAction(async () => {
      try {
        await getAdmin().addBan(ban);
        leaveScreen();
      } catch (error) {
        if (error.code !== 'invalidAddress') {
          throw error;
        }
        setError('address', {message: 'admin.errors.invalidAddress'});
      }
    }),
  );

  return (
    <AdminScreen
      serverId={serverId}
      isAllowed={canManageBans}
      title={t('admin.bans.add')}
      footer={
        <Button
          label={t('admin.bans.save')}
          isLoading={formState.isSubmitting}
          onPress={saveBan}
        />
      }>
      <FormField
        control={control}
        name="address"
        label={t('admin.bans.address')}
        hint={t('admin.bans.addressHint')}
        placeholder="203.0.113.7"
        keyboardType="numbers-and-punctuation"
      />
      <FormField
        control={control}
        name="reason"
        label={t('admin.reason')}
        autoCapitalize="sentences"
      />
      <Section title={t('admin.bans.duration')}>
        <ChoiceTiles
          label={t('admin.bans.duration')}
          options={Object.entries(DURATIONS_S).map(([name, value]) => ({
            value,
            label: t(`admin.bans.durations.${name}`),
          }))}
          value={durationField.value}
          onChange={durationField.onChange}
        />
      </Section>
    </AdminScreen>
  );
};

export default BanFormScreen;
