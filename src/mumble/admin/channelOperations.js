const findChannelState = (replies, predicate) =>
  replies.find(
    ({name, message}) => name === 'ChannelState' && predicate(message),
  )?.message;

export function createChannelOperations({requests, server}) {
  /** Resolves with the new channel's id. The server moves the creator into a temporary channel. */
  async function createChannel({
    parentId,
    name,
    description,
    position,
    maxUsers,
    isTemporary,
  }) {
    server.requireChannel(parentId);
    const message = {
      parent: parentId,
      name: name.trim(),
      description: description || undefined,
      position,
      maxUsers,
      temporary: isTemporary,
    };
    return requests.request('ChannelState', message, {
      isRateLimited: true,
      getResult: replies =>
        findChannelState(
          replies,
          reply => reply.parent === parentId && reply.name === message.name,
        )?.channelId,
    });
  }

  /** Sends only what differs: each field needs its own permission, and the current name counts as a duplicate. */
  async function updateChannel(channelId, changes) {
    const channel = server.requireChannel(channelId);
    const selectChanged = (value, current) =>
      value === current ? undefined : value;
    const fields = {
      parent: selectChanged(changes.parentId, channel.parentId),
      name: selectChanged(changes.name?.trim(), channel.name),
      description: channel.hasUnloadedDescription
        ? changes.description
        : selectChanged(changes.description, channel.description),
      position: selectChanged(changes.position, channel.position),
      maxUsers: selectChanged(changes.maxUsers, channel.maxUsers),
    };
    if (Object.values(fields).some(value => value !== undefined)) {
      await requests.request(
        'ChannelState',
        {channelId, ...fields},
        {
          getResult: replies =>
            findChannelState(replies, reply => reply.channelId === channelId),
        },
      );
    }
  }

  /** Removes the channel's descendants too. */
  async function removeChannel(channelId) {
    server.requireChannel(channelId);
    await requests.request(
      'ChannelRemove',
      {channelId},
      {getResult: () => !server.channels.get(channelId)},
    );
  }

  return {createChannel, updateChannel, removeChannel};
}
