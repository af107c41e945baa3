import DEFAULT_USER_PREF from '../utils/defaultUserPref';
import {applyChanges} from './records';

// Mumble user names are unique regardless of letter case.
const findPref = (items, serverId, userName) =>
  items.find(
    pref =>
      pref.serverId === serverId &&
      pref.userName.toLowerCase() === userName.toLowerCase(),
  );

const isDefaultPref = ({muted, volumePct}) =>
  muted === DEFAULT_USER_PREF.muted &&
  volumePct === DEFAULT_USER_PREF.volumePct;

/** Per-user mute and volume. Only values that differ from the default are stored. */
export function createUserPrefs({table, enqueue}) {
  return {
    store: table.store,

    /** Returns `{muted, volumePct}`, the same object until it changes. */
    getPref: (serverId, userName) =>
      findPref(table.store.getState().items, serverId, userName) ??
      DEFAULT_USER_PREF,

    setPref: (serverId, userName, changes) =>
      enqueue(async () => {
        const items = await table.read();
        const previous = findPref(items, serverId, userName);
        const pref = table.validate(
          applyChanges(previous ?? DEFAULT_USER_PREF, {
            ...changes,
            serverId,
            userName,
          }),
        );
        const others = items.filter(item => item !== previous);
        await table.write(isDefaultPref(pref) ? others : [...others, pref]);
      }),
  };
}
