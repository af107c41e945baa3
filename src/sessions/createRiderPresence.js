// A rider who changes network is back within this time, and is not announced.
export const LOSS_GRACE_MS = 3000;
const RETURN_WINDOW_MS = 30 * 60 * 1000;

function getChannelRiders({users, channelId, ownSession}) {
  return [...users.values()].filter(
    user => user.channelId === channelId && user.session !== ownSession,
  );
}

/** A rename keeps the session, and a new login keeps the name. */
const isOnServer = (users, {session, name}) =>
  users.has(session) || [...users.values()].some(user => user.name === name);

/**
 * Compares the snapshots of one session, and calls `onEvent(type, name)` with
 * `lost` when a rider in our channel leaves the server and `back` when that
 * rider is in our channel again. Our own reconnects and moves cause no event.
 */
export function createRiderPresence({scheduler, onEvent}) {
  const cancelLossByName = new Map();
  const lossTimeMsByName = new Map();
  let previous = null;
  let previousRiders = [];

  function cancelPendingLosses() {
    cancelLossByName.forEach(cancelLoss => cancelLoss());
    cancelLossByName.clear();
  }

  function removeExpiredLosses() {
    lossTimeMsByName.forEach((lossTimeMs, name) => {
      if (scheduler.getTimeMs() - lossTimeMs > RETURN_WINDOW_MS) {
        lossTimeMsByName.delete(name);
      }
    });
  }

  function scheduleLoss(name) {
    const cancelLoss = scheduler.setTimeout(() => {
      cancelLossByName.delete(name);
      lossTimeMsByName.set(name, scheduler.getTimeMs());
      onEvent('lost', name);
    }, LOSS_GRACE_MS);
    cancelLossByName.set(name, cancelLoss);
  }

  function compareRiders(users, riders) {
    for (const rider of previousRiders) {
      if (!isOnServer(users, rider)) {
        scheduleLoss(rider.name);
      }
    }
    for (const {name} of riders) {
      cancelLossByName.get(name)?.();
      cancelLossByName.delete(name);
      if (lossTimeMsByName.delete(name)) {
        onEvent('back', name);
      }
    }
  }

  return {
    update(snapshot) {
      if (snapshot.state !== 'connected') {
        cancelPendingLosses();
        previous = null;
        return;
      }
      if (snapshot.users === previous?.users) {
        return;
      }
      const riders = getChannelRiders(snapshot);
      removeExpiredLosses();
      if (snapshot.channelId === previous?.channelId) {
        compareRiders(snapshot.users, riders);
      } else {
        cancelPendingLosses();
        riders.forEach(({name}) => lossTimeMsByName.delete(name));
      }
      previous = snapshot;
      previousRiders = riders;
    },
    close: cancelPendingLosses,
  };
}
