import {createStore} from 'zustand/vanilla';
import {chooseRoute, getActiveRoute, isHeadset} from './chooseRoute';
import {addListeners} from './subscriptions';

export const ROUTE_RETRY_DELAY_MS = 5000;
/** The streams reopen after a route change, and a cue played sooner would be cut. */
const ROUTE_CUE_DELAY_MS = 700;

/** Keeps audio on the best route while the audio session is active, and announces headset loss and return. */
export function createRoutes({
  audioSession,
  scheduler,
  engine,
  call,
  audioSettings,
}) {
  const store = createStore(() => ({
    routes: [],
    activeRouteId: null,
    // The route in use, or the one that activating the audio session would select.
    currentRoute: null,
    isHeadsetLost: false,
    isInterrupted: false,
  }));
  let isSessionActive = false;
  let selectedRouteId = null;
  let settledRoute = null;
  let pendingRequest = null;
  let cancelCue = null;

  const getTargetRoute = routes =>
    chooseRoute(routes, {
      selectedRouteId,
      preferredType: audioSettings.store.getState().preferredRouteType,
    });

  function clearRequest() {
    pendingRequest?.cancelRetry();
    pendingRequest = null;
  }

  /** A hands-free link takes seconds to open and can be refused, so the request repeats until it holds. */
  async function requestRoute(routeId) {
    clearRequest();
    const cancelRetry = scheduler.setTimeout(() => {
      clearRequest();
      applyRoutes(store.getState());
    }, ROUTE_RETRY_DELAY_MS);
    pendingRequest = {routeId, cancelRetry};
    await audioSession.selectRoute(routeId).catch(() => {});
  }

  function announceRoute() {
    const {currentRoute, isHeadsetLost} = store.getState();
    if (isHeadset(currentRoute) && isHeadsetLost) {
      store.setState({isHeadsetLost: false});
      engine.playCue('routeRestored');
    } else if (
      isHeadset(settledRoute) &&
      !isHeadset(currentRoute) &&
      currentRoute?.id !== selectedRouteId
    ) {
      store.setState({isHeadsetLost: true});
      engine.playCue('routeLost');
    }
    settledRoute = currentRoute;
  }

  async function applyRoutes({routes, activeRouteId}) {
    const knownIds = store.getState().routes.map(({id}) => id);
    if (
      routes.some(route => isHeadset(route) && !knownIds.includes(route.id))
    ) {
      selectedRouteId = null;
    }
    const target = getTargetRoute(routes);
    const currentRoute = isSessionActive
      ? getActiveRoute({routes, activeRouteId})
      : target;
    store.setState({routes, activeRouteId, currentRoute: currentRoute ?? null});
    if (!isSessionActive || !target) {
      return;
    }
    cancelCue?.();
    cancelCue = scheduler.setTimeout(announceRoute, ROUTE_CUE_DELAY_MS);
    if (
      target.id === activeRouteId &&
      (pendingRequest?.routeId ?? target.id) === target.id
    ) {
      clearRequest();
    } else if (target.id !== pendingRequest?.routeId) {
      await requestRoute(target.id);
    }
  }

  const refresh = async () => applyRoutes(await audioSession.getRoutes());

  async function handleSessionActivated() {
    isSessionActive = true;
    await refresh();
  }

  function handleSessionDeactivated() {
    isSessionActive = false;
    settledRoute = null;
    cancelCue?.();
    clearRequest();
    if (!call.store.getState().isActive) {
      store.setState({isHeadsetLost: false});
    }
    applyRoutes(store.getState());
  }

  /** Uses `routeId` until the call ends or another headset connects. */
  async function selectRoute(routeId) {
    const {type} = store.getState().routes.find(({id}) => id === routeId);
    selectedRouteId = routeId;
    store.setState({isHeadsetLost: false});
    await applyRoutes(store.getState());
    await audioSettings.update({preferredRouteType: type});
  }

  function watch() {
    return [
      addListeners(audioSession, {routes: applyRoutes}),
      call.store.subscribe((state, previous) => {
        if (previous.isActive && !state.isActive) {
          selectedRouteId = null;
        }
      }),
      handleSessionDeactivated,
    ];
  }

  return {
    store,
    refresh,
    selectRoute,
    handleSessionActivated,
    handleSessionDeactivated,
    watch,
  };
}
