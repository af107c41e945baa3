/** Returns an ISO 8601 time for a server time, which is UTC with or without a zone, or null. */
export function parseServerTime(text = '') {
  const timeMs = Date.parse(`${text.slice(0, 19).replace(' ', 'T')}Z`);
  return Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString();
}
