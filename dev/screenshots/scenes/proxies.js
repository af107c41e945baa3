async function openProxyList(preview) {
  await preview.evaluate(async ({client: {storage}}) => {
    await storage.proxies.add({
      label: 'Club proxy',
      type: 'socks5',
      host: 'proxy.example.org',
      port: 1080,
      username: 'rider',
      password: 'secret',
      isGlobal: true,
    });
    const officeProxy = await storage.proxies.add({
      label: 'Office network on the third floor of the workshop',
      type: 'http',
      host: 'gateway.third-floor.workshop.example.net',
      port: 3128,
      voiceViaProxy: false,
    });
    const server = {port: 64738, username: 'Sam'};
    await storage.servers.add({
      ...server,
      label: 'Alpine Riders',
      host: 'voice.example.org',
    });
    await storage.servers.add({
      ...server,
      label: 'Support van',
      host: 'van.example.net',
      proxyId: officeProxy.id,
    });
  });
  await preview.navigate('Proxies');
}

async function openActions(preview) {
  await openProxyList(preview);
  await preview.press('More for Club proxy');
}

export default {
  empty: preview => preview.navigate('Proxies'),
  list: openProxyList,
  actions: openActions,

  async delete(preview) {
    await openActions(preview);
    await preview.press('Delete');
    await preview.waitForText('Delete Club proxy?');
  },

  async edit(preview) {
    await openProxyList(preview);
    await preview.press('Club proxy');
    await preview.waitForText('Edit proxy');
  },

  async 'form-errors'(preview) {
    await preview.navigate('ProxyForm');
    await preview.fill('Port', '70000');
    await preview.press('Save');
    await preview.waitForText('Port 1–65535');
  },

  async 'choice-after-delete'(preview) {
    await openProxyList(preview);
    const serverId = await preview.evaluate(async ({client: {storage}}) => {
      const server = storage.servers.store.getState().items[1];
      await storage.proxies.remove(server.proxyId);
      return server.id;
    });
    await preview.navigate('ServerForm', {serverId});
    await preview.page
      .getByRole('radiogroup', {name: 'Proxy'})
      .scrollIntoViewIfNeeded();
  },
};
