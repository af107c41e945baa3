import {buildAddon} from './buildAddon';

/**
 * Returns a new, independent binding with the methods of
 * specs/NativeLeewardCore.js, for one call of createNativeServices.
 */
export function loadAddon() {
  return require(buildAddon()).createBinding();
}
