import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import {useSession} from '../../hooks/useSessions';
import {getChannelRights} from '../../utils/adminRights';
import {
  channelFormSchema,
  getChannelFields,
  getChannelFormValues,
} from '../../utils/channelForm';
import useAdmin from './useAdmin';

const EMPTY_CHANNEL = {
  parentId: null,
  name: '',
  description: '',
  isTemporary: false,
};

/** Edits `channelId`, or creates a channel inside `parentId`. Untouched fields follow the server. */
export default function useChannelForm({serverId, channelId, parentId}) {
  const {sessions} = useApplication().client;
  const getAdmin = useAdmin(serverId);
  const runAction = useAction();
  const isNew = channelId === undefined;
  const channel =
    useSession(serverId, session =>
      isNew
        ? {
            ...EMPTY_CHANNEL,
            parentId,
            isTemporary: !getChannelRights(session, parentId)
              .canCreatePermanent,
          }
        : session.channels.get(channelId),
    ) ?? EMPTY_CHANNEL;
  const {control, handleSubmit, formState, setError} = useForm({
    resolver: zodResolver(channelFormSchema),
    values: getChannelFormValues(channel),
    resetOptions: {keepDirtyValues: true},
  });
  const {dirtyFields, isSubmitting} = formState;
  const leaveScreen = useDiscardPrompt(Object.keys(dirtyFields).length > 0);

  useEffect(() => {
    if (channel.hasUnloadedDescription) {
      sessions.requestChannelDescription(serverId, channelId);
    }
  }, [channel.hasUnloadedDescription, sessions, serverId, channelId]);

  function writeChannel(fields) {
    if (isNew) {
      return getAdmin().createChannel(fields);
    }
    const changes = Object.entries(fields).filter(([key]) => dirtyFields[key]);
    return getAdmin().updateChannel(channelId, Object.fromEntries(changes));
  }

  const saveChannel = handleSubmit(values =>
    runAction(async () => {
      try {
        await writeChannel(getChannelFields(values, channel));
        leaveScreen();
      } catch (error) {
        if (error.details?.type !== 'channelName') {
          throw error;
        }
        setError('name', {message: 'errors.permissionDenied.channelName'});
      }
    }),
  );

  return {channel, isNew, control, isSubmitting, saveChannel};
}
