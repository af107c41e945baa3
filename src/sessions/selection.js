import {isLive} from './snapshot';

/**
 * Returns the shown server and the talk targets that remain valid for `items`.
 * Without a valid choice, the first live session is used.
 */
export function getSelection(items, {activeServerId, talkServerIds}) {
  const liveIds = items.filter(isLive).map(item => item.serverId);
  const chosenIds = liveIds.filter(id => talkServerIds.includes(id));
  const talkIds = chosenIds.length > 0 ? chosenIds : liveIds.slice(0, 1);
  return {
    activeServerId: liveIds.includes(activeServerId)
      ? activeServerId
      : (liveIds[0] ?? null),
    // An unchanged array keeps its identity, so selectors do not re-render.
    talkServerIds:
      talkIds.join() === talkServerIds.join() ? talkServerIds : talkIds,
  };
}
