import {shallow} from 'zustand/shallow';
import {buildChannelRows} from '../../utils/buildChannelRows';

/** Replaces a row's channel by the fields that the row shows. */
const flattenRow = ({channel, ...row}) =>
  channel
    ? {
        ...row,
        channelId: channel.id,
        name: channel.name,
        canEnter: channel.canEnter,
        canSpeak: channel.canSpeak,
      }
    : row;

// `shallow` builds two Maps for each call, which is too slow for 1,000 rows.
const areRowsEqual = (first, second) =>
  first.length === second.length &&
  first.every((row, index) =>
    Object.keys(row).every(name => row[name] === second[index][name]),
  );

/**
 * Returns a selector of a session's list rows, whose result changes only when a row does:
 * a large server sends permissions for seconds, and few of them change a row.
 * The rows also stay during a reconnect, because the new login passes through the root channel.
 */
export default function createRowSelector(expandedById) {
  let tree = null;
  let rows = [];
  return ({state, channels, users, channelId, ownSession}) => {
    const nextTree = {channels, users, ownChannelId: channelId, ownSession};
    if (!tree || (state === 'connected' && !shallow(tree, nextTree))) {
      tree = nextTree;
      const nextRows = buildChannelRows({...tree, expandedById}).map(
        flattenRow,
      );
      if (!areRowsEqual(rows, nextRows)) {
        rows = nextRows;
      }
    }
    return rows;
  };
}
