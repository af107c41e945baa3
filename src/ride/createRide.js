import {createAudioFocus} from './createAudioFocus';
import {createBackgroundCall} from './createBackgroundCall';
import {createCallSummary} from './createCallSummary';
import {createFloatingControls} from './createFloatingControls';
import {createPermissions} from './createPermissions';
import {createRoutes} from './createRoutes';
import {createTalkKey} from './createTalkKey';
import {createRemoteLearning} from './remotes/createRemoteLearning';
import {createRemotes} from './remotes/createRemotes';

/**
 * Connects a client to the phone: audio session, routes, background service, remotes and floating controls.
 * It needs neither React nor JS timers, so it keeps working with the screen locked.
 */
export function createRide({client, services, translate}) {
  const {engine, call, storage} = client;
  const {audioSettings, remoteBindings} = storage;
  const dependencies = {
    ...services,
    client,
    engine,
    call,
    audioSettings,
    remoteBindings,
    translate,
  };

  const permissions = createPermissions(dependencies);
  const routes = createRoutes(dependencies);
  const learning = createRemoteLearning(dependencies);
  const talkKey = createTalkKey(dependencies);
  const remotes = createRemotes({...dependencies, talkKey, learning});
  const audioFocus = createAudioFocus({...dependencies, routes, learning});
  const callSummary = createCallSummary({...dependencies, routes});
  const backgroundCall = createBackgroundCall({
    ...dependencies,
    talkKey,
    callSummary,
    permissions,
  });
  const floating = createFloatingControls({
    ...dependencies,
    talkKey,
    callSummary,
    permissions,
  });
  const parts = [
    permissions,
    routes,
    learning,
    remotes,
    audioFocus,
    callSummary,
    backgroundCall,
    floating,
  ];
  let cleanups = [];

  async function start() {
    cleanups = parts.flatMap(part => part.watch());
    await Promise.all([permissions.refresh(), routes.refresh()]);
  }

  async function close() {
    await Promise.all(cleanups.splice(0).map(cleanup => cleanup()));
  }

  return {
    start,
    close,
    talkKey,
    permissions,
    routes,
    learning,
    remotes,
    floating,
  };
}
