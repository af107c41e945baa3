import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createDirectorySearch} from '../../src/utils/directorySearch';

const ENTRIES = [
  {name: 'Alpine Riders', country: 'Austria', countryCode: 'AT'},
  {name: 'Café Racers', country: 'Germany', countryCode: 'DE'},
  {name: 'Outback Riders', country: 'Australia', countryCode: 'AU'},
];

test.each([
  ['a blank query', ' ', ENTRIES.map(entry => entry.name)],
  ['part of a name', 'RIDER', ['Alpine Riders', 'Outback Riders']],
  ['a country, and not a similar one', 'austria', ['Alpine Riders']],
  ['a name and a country together', 'australia riders', ['Outback Riders']],
  ['a name typed without its accent', 'cafe', ['Café Racers']],
  ['a typing error', 'germny', ['Café Racers']],
  ['nothing for an unknown word', 'zeppelin', []],
])('matches %s', async (_, query, expectedNames) => {
  const search = createDirectorySearch(ENTRIES, createManualScheduler());

  const matches = await search(query);

  expect(matches.map(entry => entry.name)).toEqual(expectedNames);
});
