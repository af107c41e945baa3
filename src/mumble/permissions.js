/** Bits of a permission mask. `kick` and those after it exist only on the root channel. */
export const PERMISSIONS = Object.freeze({
  write: 0x1,
  traverse: 0x2,
  enter: 0x4,
  speak: 0x8,
  muteDeafen: 0x10,
  move: 0x20,
  makeChannel: 0x40,
  linkChannel: 0x80,
  whisper: 0x100,
  textMessage: 0x200,
  makeTemporaryChannel: 0x400,
  listen: 0x800,
  kick: 0x10000,
  ban: 0x20000,
  register: 0x40000,
  selfRegister: 0x80000,
  resetUserContent: 0x100000,
});

export const ALL_PERMISSIONS = Object.values(PERMISSIONS).reduce(
  (mask, permission) => mask | permission,
);

/** A `mask` of null, which the server has not reported yet, grants nothing. */
export function hasPermission(mask, permission) {
  return (mask & permission) !== 0;
}
