export default {
  main: preview => preview.press('Settings'),
  async permissions(preview) {
    await preview.evaluate(({services, ride}) => {
      services.permissions.setStatus('microphone', 'granted');
      services.permissions.setStatus('notifications', 'blocked');
      services.permissions.setAnswer('overlay', 'denied');
      return ride.permissions.refresh();
    });
    await preview.navigate('Tabs', {screen: 'Settings'});
    await preview.press('Floating controls');
  },
  async links(preview) {
    await preview.press('Settings');
    await preview.findElement('Proxies').scrollIntoViewIfNeeded();
  },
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
