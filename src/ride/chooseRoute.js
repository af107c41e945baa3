const TYPE_ORDER = ['bluetooth', 'wired', 'speaker', 'earpiece'];

export const isHeadset = route =>
  route?.type === 'bluetooth' || route?.type === 'wired';

export const getActiveRoute = ({routes, activeRouteId}) =>
  routes.find(({id}) => id === activeRouteId);

/**
 * Returns the route to use: `selectedRouteId` if present, else a headset, else the phone.
 * `preferredType` only breaks ties within those two groups, so a choice saved at a desk never keeps audio from the helmet.
 */
export function chooseRoute(routes, {selectedRouteId, preferredType}) {
  const headsets = routes.filter(isHeadset);
  const candidates = headsets.length > 0 ? headsets : routes;
  return (
    routes.find(({id}) => id === selectedRouteId) ??
    [preferredType, ...TYPE_ORDER]
      .map(type => candidates.find(route => route.type === type))
      .find(Boolean)
  );
}
