export const ROOT_CHANNEL_ID = 0;

const compareText = (first, second) =>
  first < second ? -1 : Number(first > second);
// `localeCompare` calls into the platform on Hermes, which is too slow for 500 names.
const compareNames = (first, second) =>
  compareText(first.name.toLowerCase(), second.name.toLowerCase());
const compareChannels = (first, second) =>
  first.position - second.position || compareNames(first, second);

function groupBy(items, key) {
  const groups = new Map();
  for (const item of items) {
    const group = groups.get(item[key]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[key], [item]);
    }
  }
  return groups;
}

/** Returns `channelId` and its ancestors. A server that reports a cycle ends the walk. */
function getLineage(channels, channelId) {
  const ids = new Set();
  let channel = channels.get(channelId);
  while (channel && !ids.has(channel.id)) {
    ids.add(channel.id);
    channel = channels.get(channel.parentId);
  }
  return ids;
}

function countUsersBelow(channels, usersByChannel) {
  const counts = new Map();
  for (const [channelId, users] of usersByChannel) {
    for (const id of getLineage(channels, channelId)) {
      counts.set(id, (counts.get(id) ?? 0) + users.length);
    }
  }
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
  expandedById,
}) {
  const childrenByParent = groupBy(channels.values(), 'parentId');
  const usersByChannel = groupBy(users.values(), 'channelId');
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
      expandedById[id] ?? (isRoot ? isOwn : ownLineage.has(id));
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
        depth,
        isOwn,
        isLast: index === listedMembers.length - 1,
      }),
    );
    if (isRoot || isExpanded) {
      for (const child of children.sort(compareChannels).reverse()) {
        if (child !== root) {
          pending.push({channel: child, depth: isRoot ? 0 : depth + 1});
        }
      }
    }
  }
  return rows;
}
