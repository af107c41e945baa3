import {ROOT_CHANNEL_ID} from '../mumble/constants';

/** Returns the channel names from below the root down to `channelId`. ChannelTable admits no cycle. */
export function getChannelPath(channels, channelId) {
  const path = [];
  let channel = channels.get(channelId);
  while (channel && channel.id !== ROOT_CHANNEL_ID) {
    path.unshift(channel.name);
    channel = channels.get(channel.parentId);
  }
  return path;
}

function findChild(channels, parentId, name) {
  const children = [...channels.values()].filter(
    channel => channel.parentId === parentId,
  );
  return (
    children.find(child => child.name === name) ??
    children.find(child => child.name.toLowerCase() === name.toLowerCase())
  );
}

/**
 * Returns the deepest channel that `path` reaches, and whether that is its end.
 * Letter case is ignored. A segment that matches no child is joined to the next
 * with a slash, which resolves names that contain one.
 */
export function resolveChannelPath(channels, path) {
  let channelId = ROOT_CHANNEL_ID;
  let unmatchedSegments = [];
  for (const segment of path) {
    unmatchedSegments.push(segment);
    const child = findChild(channels, channelId, unmatchedSegments.join('/'));
    if (child) {
      channelId = child.id;
      unmatchedSegments = [];
    }
  }
  return {channelId, isComplete: unmatchedSegments.length === 0};
}
