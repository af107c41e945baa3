import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';

const MIN_PASSWORD_LENGTH = 8;

const exportSchema = z
  .object({
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, 'sharing.identity.passwordTooShort'),
    repeatedPassword: z.string(),
  })
  .refine(values => values.password === values.repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'sharing.identity.passwordMismatch',
  });

export const getExportPath = files =>
  `${files.cacheDirectory}/leeward-identity.p12`;

const ExportSheet = () => {
  const {t} = useTranslation();
  const {services, client} = useApplication();
  const {certificates, files, share} = services;
  const {hideSheet} = useSheet();
  const runAction = useAction();
  const {control, handleSubmit, formState, setFocus} = useForm({
    resolver: zodResolver(exportSchema),
    defaultValues: {password: '', repeatedPassword: ''},
  });

  const exportIdentity = handleSubmit(({password}) =>
    runAction(async () => {
      const identity = await client.storage.identity.getIdentity();
      const bytes = await certificates.exportPkcs12(identity, password);
      const path = getExportPath(files);
      await files.writeBytes(path, bytes);
      await share.shareFile({path, mimeType: 'application/x-pkcs12'});
      hideSheet();
    }),
  );

  return (
    <>
      <SheetHeader
        icon="export-variant"
        title={t('sharing.identity.exportTitle')}
        message={t('sharing.identity.exportMessage')}
      />
      <FormField
        control={control}
        name="password"
        label={t('sharing.identity.filePassword')}
        hint={t('sharing.identity.passwordHint')}
        isSecret
        returnKeyType="next"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormField
        control={control}
        name="repeatedPassword"
        label={t('sharing.identity.repeatPassword')}
        isSecret
        returnKeyType="done"
        onSubmitEditing={exportIdentity}
      />
      <Button
        label={t('sharing.identity.exportAction')}
        isLoading={formState.isSubmitting}
        onPress={exportIdentity}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default ExportSheet;
