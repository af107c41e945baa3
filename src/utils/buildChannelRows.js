import {ROOT_CHANNEL_ID} from '../mumble/constants';
import compareNames from './compareNames';

const compareChannels = (first, second) =>
  first.position - second.position || compareNames(first, second);

function groupBy(items, key) {
  const groups = new Map();
  items.forEach(item => {
    const group = groups.get(item[key]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[key], [item]);
    }
  });
  return groups;
}

/** Returns `channelId` and its ancestors. The transport admits no cycle. */
function getLineage(channels, channelId) {
  const ids = [];
  for (
    let channel = channels.get(channelId);
    channel;
    channel = channels.get(channel.parentId)
  ) {
    ids.push(channel.id);
  }
  return ids;
}

function countUsersBelow(channels, usersByChannel) {
  const counts = new Map();
  usersByChannel.forEach((users, channelId) =>
    getLineage(channels, channelId).forEach(id =>
      counts.set(id, (counts.get(id) ?? 0) + users.length),
    ),
  );
  return counts;
}

export function getChannelUsers(users, channelId) {
  return Array.from(users.values())
    .filter(user => user.channelId === channelId)
    .sort(compareNames);
}

/**
 * Flattens the channel tree into list rows of type 'channel' and 'user'. The rider's
 * own channel and its ancestors are expanded unless `expandedById` says otherwise.
 * The root's children are always listed, level with the root.
 */
export function buildChannelRows({
  channels,
  users,
  ownChannelId,
  ownSession,
  expandedById,
}) {
  const childrenByParent = groupBy(channels, 'parentId');
  const usersByChannel = groupBy(users, 'channelId');
  const userCounts = countUsersBelow(channels, usersByChannel);
  const ownLineage = getLineage(channels, ownChannelId);
  const root = channels.get(ROOT_CHANNEL_ID);
  const pending = root ? [{channel: root, depth: 0}] : [];
  const rows = [];

  while (pending.length > 0) {
    const {channel, depth} = pending.pop();
    const {id} = channel;
    const isRoot = id === ROOT_CHANNEL_ID;
    const isOwn = id === ownChannelId;
    const children = childrenByParent.get(id) ?? [];
    const members = usersByChannel.get(id) ?? [];
    const isExpanded =
      expandedById[id] ?? (isRoot ? isOwn : ownLineage.includes(id));
    const listedMembers = isExpanded ? members.sort(compareNames) : [];

    rows.push({
      type: 'channel',
      key: `channel:${id}`,
      channel,
      depth,
      isOwn,
      isExpanded,
      isExpandable: members.length > 0 || (!isRoot && children.length > 0),
      isLast: listedMembers.length === 0,
      userCount: isRoot ? members.length : (userCounts.get(id) ?? 0),
    });
    listedMembers.forEach((user, index) =>
      rows.push({
        type: 'user',
        key: `user:${user.session}`,
        user,
        isSelf: user.session === ownSession,
        depth,
        isOwn,
        isLast: index === listedMembers.length - 1,
      }),
    );
    if (isRoot || isExpanded) {
      for (const child of children.sort(compareChannels).reverse()) {
        pending.push({channel: child, depth: isRoot ? 0 : depth + 1});
      }
    }
  }
  return rows;
}
