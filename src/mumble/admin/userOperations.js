export function createUserOperations({requests, server}) {
  async function changeUser(session, fields, isApplied) {
    server.requireUser(session);
    await requests.request(
      'UserState',
      {session, ...fields},
      {
        isRateLimited: session === server.ownSession,
        getResult: () => {
          const user = server.users.get(session);
          return user !== undefined && isApplied(user);
        },
      },
    );
  }

  async function removeUser(session, fields) {
    server.requireUser(session);
    await requests.request(
      'UserRemove',
      {session, ...fields},
      {getResult: () => !server.users.get(session)},
    );
  }

  return {
    kickUser: (session, reason) => removeUser(session, {reason}),

    /** Bans the user's address and certificate permanently. */
    banUser: (session, reason) => removeUser(session, {reason, ban: true}),

    async moveUser(session, channelId) {
      server.requireChannel(channelId);
      await changeUser(
        session,
        {channelId},
        user => user.channelId === channelId,
      );
    },

    setServerMute: (session, isMuted) =>
      changeUser(session, {mute: isMuted}, user => user.serverMute === isMuted),

    /** Resolves with the user's registered id. */
    async registerUser(session) {
      if (server.requireUser(session).registeredId === null) {
        await changeUser(
          session,
          {userId: 0},
          user => user.registeredId !== null,
        );
      }
      return server.requireUser(session).registeredId;
    },
  };
}
