export default {
  main: preview => preview.press('Settings'),
  about: preview => preview.navigate('About'),
  privacy: preview => preview.navigate('Privacy'),
  licences: preview => preview.navigate('Licences'),
  async 'licence-text'(preview) {
    await preview.navigate('Licences');
    await preview.press('@babel/runtime');
  },
  async recovery(preview) {
    await preview.connect();
    // A label that is not text makes the next render throw.
    await preview.evaluate(({client: {storage}}) =>
      storage.servers.store.setState(({items}) => ({
        items: items.map(item => ({...item, label: {}})),
      })),
    );
    await preview.waitForText('This screen stopped');
  },
};
