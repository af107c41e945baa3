import {isLive} from './snapshot';

/**
 * Returns the shown server and the talk targets for `items`. The talk targets
 * are the live ones of `chosenServerIds`, so a failure never adds a listener.
 */
export function getSelection(
  items,
  {activeServerId, talkServerIds, chosenServerIds},
) {
  const liveIds = items.filter(isLive).map(item => item.serverId);
  const talkIds = liveIds.filter(id => chosenServerIds.includes(id));
  return {
    activeServerId: liveIds.includes(activeServerId)
      ? activeServerId
      : (liveIds[0] ?? null),
    // An unchanged array keeps its identity, so selectors do not re-render.
    talkServerIds:
      talkIds.join() === talkServerIds.join() ? talkServerIds : talkIds,
  };
}
