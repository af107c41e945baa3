export function getChroot() {
  const chroot = process.env.LEEWARD_MUMBLE_CHROOT;
  if (!chroot) {
    throw new Error(
      'LEEWARD_MUMBLE_CHROOT is not set; see docs/interoperability.md',
    );
  }
  return chroot;
}

/** Rows for `describe.each`: a version, and the function that returns its `chroot` option. */
export const SERVER_VERSIONS = [
  ['1.3', () => null],
  ['1.5', getChroot],
];
