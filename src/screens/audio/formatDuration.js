const padTwoDigits = value => String(value).padStart(2, '0');

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export default function formatDuration(durationS) {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padTwoDigits(Math.floor(durationS) % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
