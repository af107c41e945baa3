import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';

/** `openFile(password)` resolves to whether the password was right. */
const ImportPasswordSheet = ({fileName, openFile}) => {
  const {t} = useTranslation();
  const {hideSheet} = useSheet();
  const runAction = useAction();
  const {control, handleSubmit, formState, setError} = useForm({
    defaultValues: {password: ''},
  });

  const submitPassword = handleSubmit(({password}) =>
    runAction(async () => {
      if (!(await openFile(password))) {
        setError('password', {message: 'sharing.errors.wrongPassword'});
      }
    }),
  );

  return (
    <>
      <SheetHeader
        icon="file-lock"
        title={t('sharing.identity.unlockTitle')}
        message={t('sharing.identity.unlockMessage', {fileName})}
      />
      <FormField
        control={control}
        name="password"
        label={t('sharing.identity.filePassword')}
        isSecret
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('sharing.identity.unlockAction')}
        isLoading={formState.isSubmitting}
        onPress={submitPassword}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default ImportPasswordSheet;
