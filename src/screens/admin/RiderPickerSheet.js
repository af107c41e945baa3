import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import {useSession} from '../../hooks/useSessions';
import {getServerRights} from '../../utils/adminRights';
import CodedError from '../../utils/CodedError';
import {filterByText} from './SearchableList';
import TextPromptSheet from './TextPromptSheet';
import useAdmin from './useAdmin';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the names of registered riders: those online, then the rest where the list may be read. */
function useRegisteredNames(serverId) {
  const getAdmin = useAdmin(serverId);
  const [listedNames, setListedNames] = useState([]);
  const canList = useSession(
    serverId,
    session => getServerRights(session).canManageRegistrations,
  );
  const onlineNames = useSession(serverId, ({users}) =>
    [...users.values()]
      .filter(user => user.registeredId !== null)
      .map(user => user.name),
  );

  useEffect(() => {
    if (canList) {
      // Without the list, a typed name is still looked up.
      getAdmin()
        .getRegisteredUsers()
        .then(
          users => setListedNames(users.map(user => user.name)),
          () => setListedNames([]),
        );
    }
  }, [canList, getAdmin]);

  return [...new Set([...(onlineNames ?? []), ...listedNames])];
}

/** A known name is sent in its own letter case, because the server caches the spelling of the query. */
async function findRider(admin, typedName, knownNames) {
  const name =
    knownNames.find(other => other.toLowerCase() === typedName.toLowerCase()) ??
    typedName;
  try {
    return await admin.findRegisteredUser(name);
  } catch (error) {
    throw error.code === 'notFound'
      ? new CodedError('notRegistered', error.message)
      : error;
  }
}

/** Calls `onPick({id, name})` with a registered rider. */
const RiderPickerSheet = ({serverId, title, excludedNames = [], onPick}) => {
  const {t} = useTranslation();
  const getAdmin = useAdmin(serverId);
  const knownNames = useRegisteredNames(serverId);
  const offeredNames = knownNames.filter(name => !excludedNames.includes(name));

  return (
    <TextPromptSheet
      title={title}
      message={t('admin.riderPicker.message')}
      label={t('admin.riderPicker.name')}
      submitLabel={t('admin.riderPicker.submit')}
      onSubmit={async name =>
        onPick(await findRider(getAdmin(), name, knownNames))
      }
      renderExtra={(text, submitText) => (
        <View>
          {filterByText(offeredNames, String, text)
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(name => (
              <ListRow
                key={name}
                left={<Avatar name={name} />}
                title={name}
                right={null}
                onPress={() => submitText(name)}
              />
            ))}
        </View>
      )}
    />
  );
};

export default RiderPickerSheet;
