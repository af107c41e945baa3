/**
 * Orders records by `name`, without regard to letter case. `localeCompare` calls
 * into the platform on Hermes, which is too slow for 500 names.
 */
export default function compareNames(first, second) {
  const firstName = first.name.toLowerCase();
  const secondName = second.name.toLowerCase();
  return firstName < secondName ? -1 : Number(firstName > secondName);
}
