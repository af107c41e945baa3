import {getItems, openStorage} from './openStorage';

test('a preference follows a user name in any letter case', async () => {
  const {userPrefs} = await openStorage();

  await userPrefs.setPref('server', 'Ana', {volumePct: 150});

  expect(userPrefs.getPref('server', 'ANA').volumePct).toBe(150);
});

test('a preference that returns to the default is not stored', async () => {
  const {userPrefs} = await openStorage();
  await userPrefs.setPref('server', 'Ana', {muted: true});

  await userPrefs.setPref('server', 'Ana', {muted: false});

  expect(getItems(userPrefs)).toEqual([]);
});
