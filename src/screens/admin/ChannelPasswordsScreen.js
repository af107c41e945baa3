import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import {useServer} from '../../hooks/useServers';
import describeError from '../../utils/describeError';
import TextPromptSheet from './TextPromptSheet';
import useTokens from './useTokens';

const TokenRow = ({token, onRemove}) => {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ListRow
      icon="key"
      title={isRevealed ? token : `${[...token][0]}•••••••`}
      isRightCompact
      right={
        <>
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <IconButton
            icon="delete"
            label={t('admin.passwords.remove')}
            onPress={onRemove}
          />
        </>
      }
    />
  );
};

const ChannelPasswordsScreen = ({route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const runAction = useAction();
  const confirm = useConfirm();
  const server = useServer(serverId);
  const {getTokens, addToken, removeToken} = useTokens(serverId);
  const [{tokens, error}, setResult] = useState({});

  const loadTokens = useCallback(() => {
    getTokens().then(
      savedTokens => setResult({tokens: savedTokens}),
      loadError => setResult({error: loadError}),
    );
  }, [getTokens]);
  useEffect(loadTokens, [loadTokens]);

  const showAddSheet = () =>
    showSheet(
      <TextPromptSheet
        icon="key"
        title={t('admin.passwords.addTitle')}
        label={t('admin.passwords.label')}
        onSubmit={async token => setResult({tokens: await addToken(token)})}
      />,
    );

  const forgetToken = async token => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('admin.passwords.removeTitle'),
      message: t('admin.passwords.removeMessage'),
      confirmLabel: t('admin.passwords.removeAction'),
    });
    if (isConfirmed) {
      runAction(async () => setResult({tokens: await removeToken(token)}));
    }
  };

  return (
    <Screen
      title={t('admin.passwords.title')}
      footer={
        tokens && (
          <Button
            icon="plus"
            label={t('admin.passwords.add')}
            onPress={showAddSheet}
          />
        )
      }>
      {error && (
        <Banner
          tone="danger"
          message={describeError(error, t)}
          action={{label: t('common.retry'), onPress: loadTokens}}
        />
      )}
      {tokens?.length === 0 && (
        <EmptyState
          icon="key"
          title={t('admin.passwords.emptyTitle')}
          message={t('admin.passwords.explanation')}
        />
      )}
      {tokens?.length > 0 && (
        <Section title={server?.label} note={t('admin.passwords.explanation')}>
          <Card isList>
            {tokens.map(token => (
              <TokenRow
                key={token}
                token={token}
                onRemove={() => forgetToken(token)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
};

export default ChannelPasswordsScreen;
