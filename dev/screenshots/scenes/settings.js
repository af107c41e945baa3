export default {
  main: preview => preview.press('Settings'),
  about: preview => preview.navigate('About'),
  privacy: preview => preview.navigate('Privacy'),
  licences: preview => preview.navigate('Licences'),
  async recovery(preview) {
    await preview.connect();
    // The user list is not iterable, so the next render throws.
    await preview.evaluate(({client: {sessions}}) =>
      sessions.store.setState(({items}) => ({
        items: items.map(item => ({...item, users: {}})),
      })),
    );
    await preview.waitForText('This screen stopped');
  },
};
