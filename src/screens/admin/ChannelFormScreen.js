import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useSheet} from '../../context/SheetContext';
import {useSession} from '../../hooks/useSessions';
import {canHoldChannel, getChannelRights} from '../../utils/adminRights';
import {hasFormatting} from '../../utils/channelForm';
import AdminScreen from './AdminScreen';
import ChannelPickerSheet from './ChannelPickerSheet';
import useChannelForm from './useChannelForm';

const PlacementCard = ({serverId, channelId, control}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const session = useSession(serverId);
  const parentField = useController({control, name: 'parentId'}).field;
  const temporaryField = useController({control, name: 'isTemporary'}).field;
  const rights = getChannelRights(session, parentField.value);
  const canChooseLifetime =
    rights.canCreatePermanent && rights.canCreateTemporary;

  return (
    <Card isList>
      <ListRow
        icon="file-tree"
        title={t('admin.channel.parent')}
        subtitle={session.channels.get(parentField.value)?.name}
        onPress={() =>
          showSheet(
            <ChannelPickerSheet
              serverId={serverId}
              title={t('admin.channel.parentTitle')}
              isOffered={parent =>
                canHoldChannel(session, parent.id, {
                  id: channelId,
                  isTemporary: temporaryField.value,
                })
              }
              onPick={parent => parentField.onChange(parent.id)}
            />,
          )
        }
      />
      {channelId === undefined && (
        <SwitchRow
          icon="timer-sand"
          title={t('admin.channel.temporary')}
          subtitle={t('admin.channel.temporaryHint')}
          disabled={!canChooseLifetime}
          value={temporaryField.value}
          onChange={temporaryField.onChange}
        />
      )}
    </Card>
  );
};

function getDescriptionHintKey(channel) {
  if (channel.hasUnloadedDescription) {
    return 'admin.loading';
  }
  return hasFormatting(channel.description)
    ? 'admin.channel.descriptionIsHtml'
    : 'admin.channel.descriptionHint';
}

const ChannelFormScreen = ({route}) => {
  const {serverId, channelId, parentId} = route.params;
  const {t} = useTranslation();
  const {channel, isNew, control, isSubmitting, saveChannel} = useChannelForm(
    route.params,
  );
  const isRoot = channel.parentId === null;
  const isAllowed = session =>
    isNew
      ? getChannelRights(session, parentId).canCreate
      : getChannelRights(session, channelId).canEdit;

  return (
    <AdminScreen
      serverId={serverId}
      channelId={isNew ? parentId : channelId}
      isAllowed={isAllowed}
      title={t(isNew ? 'admin.channel.new' : 'admin.channel.edit')}
      footer={
        <Button
          label={t(isNew ? 'admin.channel.create' : 'common.save')}
          isLoading={isSubmitting}
          onPress={saveChannel}
        />
      }>
      <FormField
        control={control}
        name="name"
        label={t('admin.channel.name')}
        hint={isRoot && t('admin.channel.rootNameHint')}
        editable={!isRoot}
        autoCapitalize="sentences"
      />
      <FormField
        control={control}
        name="description"
        label={t('admin.channel.description')}
        hint={t(getDescriptionHintKey(channel))}
        editable={!channel.hasUnloadedDescription}
        autoCapitalize="sentences"
        multiline
      />
      {!isRoot && (
        <PlacementCard
          serverId={serverId}
          channelId={channelId}
          control={control}
        />
      )}
      <FormField
        control={control}
        name="maxUsers"
        label={t('admin.channel.maxUsers')}
        placeholder={t('admin.channel.noLimit')}
        inputMode="numeric"
      />
      {!isRoot && (
        <FormField
          control={control}
          name="position"
          label={t('admin.channel.position')}
          hint={t('admin.channel.positionHint')}
          placeholder="0"
          keyboardType="numbers-and-punctuation"
        />
      )}
    </AdminScreen>
  );
};

export default ChannelFormScreen;
