import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceTiles from '../../components/ChoiceTiles';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useProxies from '../../hooks/useProxies';
import getChainedFieldProps from '../../utils/getChainedFieldProps';
import {PROXY_TYPES, proxyFormSchema} from '../../utils/schemas';
import expandProxyHost from './expandProxyHost';
import useConfirmDirect from './useConfirmDirect';

const DEFAULT_PORTS = {socks5: '1080', http: '8080'};
const TYPE_ICONS = {socks5: 'lan-connect', http: 'web'};

const getDefaultValues = (proxy, savedPassword) => ({
  type: proxy?.type ?? 'socks5',
  host: proxy?.host ?? '',
  port: String(proxy?.port ?? DEFAULT_PORTS.socks5),
  // A label that repeats the host stays empty, so that it follows an edited host.
  label: proxy && proxy.label !== proxy.host ? proxy.label : '',
  username: proxy?.username ?? '',
  password: savedPassword ?? '',
  voiceViaProxy: proxy?.voiceViaProxy ?? true,
  isGlobal: proxy?.isGlobal ?? false,
});

/** `proxy` is null for a new one. `savedPassword` is null if it is unreadable. */
const ProxyForm = ({title, proxy, savedPassword}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const runAction = useAction();
  const confirmDirect = useConfirmDirect();
  const otherGlobalProxy = useProxies().find(
    item => item.isGlobal && item.id !== proxy?.id,
  );
  const {control, formState, getValues, handleSubmit, setFocus, setValue} =
    useForm({
      resolver: zodResolver(proxyFormSchema),
      defaultValues: getDefaultValues(proxy, savedPassword),
    });
  const [type, voiceViaProxy, isGlobal] = useWatch({
    control,
    name: ['type', 'voiceViaProxy', 'isGlobal'],
  });
  const leaveScreen = useDiscardPrompt(formState.isDirty);
  const {isSubmitted, isSubmitting} = formState;

  const setValues = values =>
    Object.entries(values).forEach(([name, value]) =>
      setValue(name, value, {shouldDirty: true, shouldValidate: isSubmitted}),
    );
  const expandHost = () => setValues(expandProxyHost(getValues('host')));

  const changeType = nextType => {
    const hasDefaultPort = getValues('port') === DEFAULT_PORTS[type];
    setValues({
      type: nextType,
      ...(hasDefaultPort && {port: DEFAULT_PORTS[nextType]}),
    });
  };

  const saveProxy = async ({password, ...values}) => {
    if (proxy?.isGlobal && !values.isGlobal && !(await confirmDirect())) {
      return;
    }
    const keepsPassword = savedPassword === null && password === '';
    const changes = {...values, password: keepsPassword ? undefined : password};
    const isSaved = await runAction(() =>
      proxy ? proxies.update(proxy.id, changes) : proxies.add(changes),
    );
    if (isSaved) {
      leaveScreen();
    }
  };

  const submitForm = () => {
    expandHost();
    return handleSubmit(saveProxy)();
  };

  const getFieldProps = (name, nextName) => ({
    control,
    name,
    label: t(`proxies.form.${name}`),
    ...getChainedFieldProps(setFocus, nextName),
  });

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
      <ChoiceTiles
        label={t('proxies.form.type')}
        options={PROXY_TYPES.map(value => ({
          value,
          label: t(`proxies.types.${value}`),
          icon: TYPE_ICONS[value],
        }))}
        value={type}
        onChange={changeType}
      />
      <FormField
        {...getFieldProps('host', 'port')}
        placeholder={t('proxies.form.hostPlaceholder')}
        inputMode="url"
        onBlur={expandHost}
      />
      <FormField {...getFieldProps('port', 'label')} inputMode="numeric" />
      <FormField
        {...getFieldProps('label')}
        placeholder={t('proxies.form.optional')}
        autoCapitalize="sentences"
      />
      <Section title={t('proxies.form.use')}>
        <Card isList>
          <SwitchRow
            title={t('proxies.voiceProxied')}
            subtitle={
              voiceViaProxy
                ? t('proxies.form.voiceOn', {context: type})
                : t('proxies.form.voiceOff')
            }
            value={voiceViaProxy}
            onChange={value => setValues({voiceViaProxy: value})}
          />
          <SwitchRow
            title={t('proxies.applyToAll')}
            subtitle={
              isGlobal && otherGlobalProxy
                ? t('proxies.applyToAllReplaces', {
                    name: otherGlobalProxy.label,
                  })
                : t('proxies.applyToAllHint')
            }
            value={isGlobal}
            onChange={value => setValues({isGlobal: value})}
          />
        </Card>
      </Section>
      <Section title={t('proxies.form.login')}>
        <FormField {...getFieldProps('username', 'password')} />
        <FormField
          {...getFieldProps('password')}
          hint={
            savedPassword === null
              ? t('proxies.form.passwordUnreadable')
              : undefined
          }
          isSecret
        />
      </Section>
    </Screen>
  );
};

export default ProxyForm;
