import {createNavigationContainerRef} from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import {connectToServer} from '../../dev/connectToServer';
import {createStandInServices} from '../../dev/createStandInServices';
import {createSharingStandIns} from '../../dev/standIns/createSharingStandIns';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createApplication} from '../../src/createApplication';

/** Long enough for a login or a request to the fake servers. */
const ROUND_TRIP_MS = 600;
const ANIMATION_MS = 250;

const openApplications = [];

afterEach(async () => {
  for (const {client, ride, services, view} of openApplications.splice(0)) {
    await view.unmountAsync();
    const closed = Promise.all([ride.close(), client.close()]);
    await services.scheduler.advanceAsync(ROUND_TRIP_MS);
    await closed;
  }
});

/**
 * Renders the whole app on stand-ins and a manual scheduler. `services` replaces
 * stand-ins, and `prepare` runs before the app starts.
 */
export async function renderApplication({services: overrides, prepare} = {}) {
  const scheduler = createManualScheduler();
  const sharing = createSharingStandIns();
  const {services, fakeMumble} = await createStandInServices({
    ...sharing.services,
    scheduler,
    ...overrides,
  });
  const controls = {...sharing.controls, fakeMumble: fakeMumble.controls};
  await prepare?.({services, controls});

  const application = createApplication(services);
  const navigationRef = createNavigationContainerRef();
  await application.started;
  const view = await renderAsync(
    <App application={application} navigationRef={navigationRef} />,
  );

  /** Moves the scheduler by `durationMs`, then lets transitions and sheets finish. */
  async function advance(durationMs = ROUND_TRIP_MS) {
    await act(() => scheduler.advanceAsync(durationMs));
    await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
  }
  const app = {
    ...application,
    controls,
    view,
    navigationRef,
    advance,
    navigate: (name, params) =>
      act(async () => navigationRef.navigate(name, params)),

    async addServer(fields) {
      const server = await act(() =>
        application.client.storage.servers.add({username: 'Sam', ...fields}),
      );
      return server.id;
    },

    async connect(fields) {
      const serverId = await act(() => connectToServer(app, fields));
      await advance();
      return serverId;
    },

    /** Presses the topmost element with this accessibility label or text. */
    async press(text) {
      const element =
        screen.queryAllByLabelText(text).at(-1) ??
        screen.getAllByText(text).at(-1);
      await act(async () => {
        fireEvent.press(element);
      });
      await advance(0);
    },

    fill: (label, text) =>
      act(async () =>
        fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text),
      ),
  };
  openApplications.push(app);
  return app;
}
