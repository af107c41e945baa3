const FAKE_MUMBLE_ENTRIES = [
  ['Alpine Riders', 'voice.example.org', 64738, 'Austria', 'AT'],
  ['Support van', 'van.example.net', 50100, 'Italy', 'IT'],
  ['Club Room', 'mumble.example.org', 64738, 'Germany', 'DE'],
  ['Grand Tour &amp; Rally', 'large.example.org', 64738, 'France', 'FR'],
];
const COUNTRIES = [
  ['Germany', 'DE'],
  ['United States', 'US'],
  ['Portugal', 'PT'],
  ['United Kingdom', 'GB'],
  ['Norway', 'NO'],
  ['Japan', 'JP'],
  ['New Zealand', 'NZ'],
];
const PLACES =
  'Coastal Nordic Desert Highland Münster Lakeside Midnight Border Canyon Harbour Forest'.split(
    ' ',
  );
const GROUPS = 'Tourers Scramblers Lounge Gamers Radio Café Crew Convoy'.split(
  ' ',
);

function createGeneratedEntry(index) {
  const place = PLACES[index % PLACES.length];
  const group = GROUPS[index % GROUPS.length];
  return [
    `${place} ${group} ${index}`,
    `server-${index}.example.com`,
    64738,
    ...COUNTRIES[index % COUNTRIES.length],
  ];
}

function formatEntry([name, host, port, country, countryCode]) {
  return `<server name="${name}" ca="0" continent_code="EU" country="${country}" country_code="${countryCode}" ip="${host}" port="${port}" url="https://${host}/"/>`;
}

/** Returns a list in the directory's XML format: the fakeMumble servers, then generated entries up to `entryCount`. */
export function createDirectoryXml(entryCount = FAKE_MUMBLE_ENTRIES.length) {
  const lines = Array.from({length: entryCount}, (_, index) =>
    formatEntry(FAKE_MUMBLE_ENTRIES[index] ?? createGeneratedEntry(index)),
  );
  return `<?xml version="1.0" standalone="yes"?>\n<servers>\n${lines.join('\n')}\n</servers>`;
}
