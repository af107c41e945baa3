import EventEmitter from 'eventemitter3';

const SPEAKER = {id: 'speaker', type: 'speaker', name: 'Speaker'};
const EARPIECE = {id: 'earpiece', type: 'earpiece', name: 'Earpiece'};
const HEADSET = {id: 'headset', type: 'bluetooth', name: 'Helmet intercom'};

/** Like Android in communication mode, it falls back to the earpiece and never selects a headset by itself. */
export function createFakeAudioSession({platform}) {
  const session = new EventEmitter();
  let routes = [SPEAKER, EARPIECE];
  let activeRouteId = EARPIECE.id;
  let isInPhoneCall = false;

  function setRoutes(nextRoutes, nextActiveRouteId) {
    routes = nextRoutes;
    activeRouteId = routes.some(({id}) => id === nextActiveRouteId)
      ? nextActiveRouteId
      : EARPIECE.id;
    session.emit('routes', {routes, activeRouteId});
  }

  return Object.assign(session, {
    mixingDisablesMediaButtons: platform === 'ios',
    async activate(options) {
      if (isInPhoneCall) {
        throw new Error('The audio session is held by a phone call');
      }
      session.activeOptions = options;
    },
    async deactivate() {
      session.activeOptions = null;
      activeRouteId = EARPIECE.id;
    },
    getRoutes: async () => ({routes, activeRouteId}),
    async selectRoute(routeId) {
      if (!routes.some(({id}) => id === routeId)) {
        throw new Error(`routeId ${routeId} is not available`);
      }
      setRoutes(routes, routeId);
    },

    /** The options of the last `activate`, or null while inactive. */
    activeOptions: null,
    getActiveRoute: () => routes.find(({id}) => id === activeRouteId),
    connectHeadset(headset = HEADSET) {
      setRoutes(
        [headset, ...routes.filter(({id}) => id !== headset.id)],
        activeRouteId,
      );
    },
    dropHeadset(routeId = HEADSET.id) {
      setRoutes(
        routes.filter(({id}) => id !== routeId),
        activeRouteId,
      );
    },
    startPhoneCall() {
      isInPhoneCall = true;
      session.activeOptions = null;
      session.emit('interruption', {isInterrupted: true});
    },
    /** iOS does not always report the end of an interruption; `isReported: false` reproduces that. */
    endPhoneCall({isReported = true} = {}) {
      isInPhoneCall = false;
      activeRouteId = EARPIECE.id;
      if (isReported) {
        session.emit('interruption', {isInterrupted: false});
      }
    },
  });
}
