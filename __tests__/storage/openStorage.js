import {createFakeCertificates} from '../../dev/standIns/fakeCertificates';
import {
  createMemoryKeyValueStore,
  createMemoryKeychain,
} from '../../dev/standIns/memoryStores';
import {createStorage} from '../../src/storage/createStorage';

export const SERVER = {host: 'voice.example.org', port: 64738, username: 'Sam'};
export const PROXY = {type: 'socks5', host: 'proxy.example.org', port: 1080};

export const createDevice = () => ({
  keyValueStore: createMemoryKeyValueStore(),
  keychain: createMemoryKeychain(),
  certificates: createFakeCertificates(),
});

/** Loads storage from `device`, as an app start does. */
export async function openStorage(device = createDevice()) {
  const storage = createStorage(device);
  await storage.load();
  return {...storage, device};
}

export const getItems = collection => collection.store.getState().items;

export const rejectNextCall = (object, methodName) =>
  jest.spyOn(object, methodName).mockRejectedValueOnce(new Error('I/O error'));
