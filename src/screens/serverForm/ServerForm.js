import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions} from '@react-navigation/native';
import {useRef} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import {DEFAULT_PORT} from '../../utils/address';
import getChainedFieldProps from '../../utils/getChainedFieldProps';
import {GLOBAL_PROXY_ID, serverFormSchema} from '../../utils/schemas';
import ProxyChoice from '../proxies/ProxyChoice';
import parseHostField from './parseHostField';
import saveServer from './saveServer';

function getDefaultValues(source = {}, {password, lastUsername}) {
  return {
    host: source.host ?? '',
    port: String(source.port ?? DEFAULT_PORT),
    username: source.username || lastUsername,
    password: password ?? '',
    label: source.label === source.host ? '' : (source.label ?? ''),
    proxyId: source.proxyId === undefined ? GLOBAL_PROXY_ID : source.proxyId,
  };
}

const ServerForm = ({title, server, savedPassword, prefill}) => {
  const {t} = useTranslation();
  const {storage} = useApplication().client;
  const runAction = useAction();
  const pastedLink = useRef(null);
  const {
    control,
    formState,
    getValues,
    handleSubmit,
    setError,
    setFocus,
    setValue,
  } = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: getDefaultValues(server ?? prefill, {
      password: savedPassword,
      lastUsername: storage.appSettings.store.getState().lastUsername,
    }),
  });
  const {dirtyFields, isDirty, isSubmitted, isSubmitting} = formState;
  const leaveScreen = useDiscardPrompt(isDirty);

  const setField = (name, value) =>
    setValue(name, value, {shouldDirty: true, shouldValidate: isSubmitted});

  /** Spreads a link or `host:port` over the fields, and returns whether the text was usable. */
  function expandHost() {
    const {values = {}, link, errorKey} = parseHostField(getValues('host'));
    Object.entries(values).forEach(([name, value]) => setField(name, value));
    pastedLink.current = link ?? pastedLink.current;
    if (errorKey) {
      setError('host', {message: errorKey});
    }
    return !errorKey;
  }

  function changeHost(text) {
    const isPaste = text.length > getValues('host').length + 1;
    setField('host', text);
    if (isPaste && text.includes(':')) {
      expandHost();
    }
  }

  const submitValues = handleSubmit(async values => {
    const keepsUnreadablePassword = savedPassword === null && !values.password;
    const isSaved = await runAction(() =>
      saveServer(storage, {
        server,
        values: keepsUnreadablePassword
          ? {...values, password: undefined}
          : values,
        link: pastedLink.current,
      }),
    );
    if (isSaved) {
      leaveScreen(StackActions.popToTop());
    }
  });
  const submitForm = () => (expandHost() ? submitValues() : setFocus('host'));

  const getFieldProps = (name, nextName) => ({
    control,
    name,
    label: t(`servers.form.${name}`),
    ...getChainedFieldProps(setFocus, nextName),
  });
  const isPinAffected =
    server?.certFingerprint && (dirtyFields.host || dirtyFields.port);

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <FormField
        {...getFieldProps('host', 'port')}
        inputMode="url"
        placeholder={t('servers.form.hostPlaceholder')}
        hint={t(
          isPinAffected
            ? 'servers.form.hostChangedHint'
            : 'servers.form.hostHint',
        )}
        onChangeText={changeHost}
        onBlur={expandHost}
      />
      <FormField {...getFieldProps('port', 'username')} inputMode="numeric" />
      <FormField
        {...getFieldProps('username', 'password')}
        hint={t('servers.form.usernameHint')}
      />
      <FormField
        {...getFieldProps('password', 'label')}
        isSecret
        placeholder={t('servers.form.optional')}
        hint={savedPassword === null && t('servers.form.passwordUnreadable')}
      />
      <FormField
        {...getFieldProps('label')}
        autoCapitalize="words"
        placeholder={t('servers.form.optional')}
      />
      <Controller
        control={control}
        name="proxyId"
        render={({field}) => (
          <ProxyChoice value={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
};

export default ServerForm;
