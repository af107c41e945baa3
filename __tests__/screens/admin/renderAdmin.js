import {act} from '@testing-library/react-native';
import {createIdleAudioDevice} from '../../support/createTestClient';
import {renderApplication} from '../../support/renderApplication';

// Covers the server's rate limit on consecutive ACL messages.
const REQUEST_DURATION_MS = 5000;

/** Connects, by default as an owner of Alpine Riders, and opens `routeName` if given. */
export async function renderAdmin(routeName, params, serverFields) {
  const app = await renderApplication({
    services: {audioDevice: createIdleAudioDevice()},
  });
  const serverId = await app.connect(serverFields);
  const waitForServer = () => app.advance(REQUEST_DURATION_MS);
  const getSession = () => app.client.sessions.store.getState().items[0];
  if (routeName) {
    await app.navigate(routeName, {serverId, ...params});
    await waitForServer();
  }
  return {
    ...app,
    serverId,
    getSession,
    waitForServer,
    findUser: name =>
      [...getSession().users.values()].find(user => user.name === name),
    findChannel: name =>
      [...getSession().channels.values()].find(item => item.name === name),

    async pressAndWait(...texts) {
      for (const text of texts) {
        await app.press(text);
      }
      await waitForServer();
    },

    /** Runs `operation(admin)` without the screens, and returns its result. */
    async request(operation) {
      let result;
      await act(async () => {
        result = operation(app.client.sessions.getAdmin(serverId));
      });
      await waitForServer();
      return result;
    },
  };
}
