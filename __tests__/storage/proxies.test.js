import {
  PROXY,
  SERVER,
  createDevice,
  getItems,
  openStorage,
  rejectNextCall,
} from './openStorage';

const PROXY_MISSING = expect.objectContaining({code: 'proxyMissing'});

async function openWithProxiedServer({isGlobal}) {
  const storage = await openStorage();
  const proxy = await storage.proxies.add({
    ...PROXY,
    password: 'secret',
    isGlobal,
  });
  const {id} = await storage.servers.add({
    ...SERVER,
    proxyId: isGlobal ? 'global' : proxy.id,
  });
  const getProxy = () =>
    storage.proxies.getProxyFor(storage.servers.getById(id));
  return {...storage, proxy, getProxy};
}

test('at most one proxy applies to all servers', async () => {
  const {proxies} = await openStorage();
  await proxies.add({...PROXY, isGlobal: true});

  await proxies.add({...PROXY, isGlobal: true});

  expect(getItems(proxies).map(proxy => proxy.isGlobal)).toEqual([false, true]);
});

test('a server set to none bypasses the global proxy', async () => {
  const {proxies} = await openWithProxiedServer({isGlobal: true});

  expect(proxies.getProxyFor({proxyId: null})).toBeNull();
});

test('a server set to global is direct while no proxy applies to all', async () => {
  const {proxies} = await openWithProxiedServer({isGlobal: false});

  expect(proxies.getProxyFor({proxyId: 'global'})).toBeNull();
});

describe.each([{isGlobal: false}, {isGlobal: true}])(
  'with isGlobal $isGlobal',
  options => {
    test('the server resolves to its proxy', async () => {
      const {proxy, getProxy} = await openWithProxiedServer(options);

      expect(getProxy()).toEqual(proxy);
    });

    test('deleting the proxy does not make the server direct', async () => {
      const {proxies, proxy, getProxy} = await openWithProxiedServer(options);

      await proxies.remove(proxy.id);

      expect(getProxy).toThrow(PROXY_MISSING);
    });

    test('deleting the proxy makes the server direct on request', async () => {
      const {proxies, proxy, getProxy} = await openWithProxiedServer(options);

      await proxies.remove(proxy.id, {makeServersDirect: true});

      expect(getProxy()).toBeNull();
    });
  },
);

test('deleting a proxy removes its password', async () => {
  const {proxies, proxy, device} = await openWithProxiedServer({
    isGlobal: false,
  });

  await proxies.remove(proxy.id);

  expect(device.keychain.entries.size).toBe(0);
});

test('a proxy whose password cannot be deleted stays, so that deleting can be repeated', async () => {
  const {proxies, proxy, device} = await openWithProxiedServer({
    isGlobal: false,
  });
  rejectNextCall(device.keychain, 'removeSecret');

  await expect(proxies.remove(proxy.id)).rejects.toThrow('I/O error');

  expect(getItems(proxies)).toEqual([proxy]);
});

test('unreadable proxies do not make a server direct, also after a later write', async () => {
  const device = createDevice();
  device.keyValueStore.entries.set('leeward.proxies', '{"version":1,"rec');
  await (await openStorage(device)).proxies.add(PROXY);

  const {proxies} = await openStorage(device);

  expect(() => proxies.getProxyFor({proxyId: 'global'})).toThrow(PROXY_MISSING);
});
