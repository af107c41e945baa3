import {createDevice, openStorage, rejectNextCall} from './openStorage';

const IDENTITY_KEY = 'leeward.identity';

test('the identity is generated on first use and kept across restarts', async () => {
  const {identity, device} = await openStorage();
  const generated = await identity.getIdentity();

  const reopened = await openStorage(device);

  expect(await reopened.identity.getIdentity()).toEqual(generated);
});

test('concurrent first uses generate one identity', async () => {
  const {identity, device} = await openStorage();
  const generate = jest.spyOn(device.certificates, 'generate');

  await Promise.all([identity.getIdentity(), identity.getIdentity()]);

  expect(generate).toHaveBeenCalledTimes(1);
});

test('a damaged identity is reported and not replaced', async () => {
  const device = createDevice();
  device.keychain.entries.set(IDENTITY_KEY, 'damaged');
  const {identity, problems} = await openStorage(device);

  await expect(identity.getIdentity()).rejects.toMatchObject({
    code: 'identityUnreadable',
  });

  expect(device.keychain.entries.get(IDENTITY_KEY)).toBe('damaged');
  expect(problems.store.getState().unreadableKeys).toEqual([IDENTITY_KEY]);
});

test('the identity opens again after a keychain failure', async () => {
  const {identity: firstIdentity, device} = await openStorage();
  const generated = await firstIdentity.getIdentity();
  const {identity} = await openStorage(device);
  rejectNextCall(device.keychain, 'getSecret');
  await expect(identity.getIdentity()).rejects.toThrow('I/O error');

  expect(await identity.getIdentity()).toEqual(generated);
});

test('an imported identity replaces the current one', async () => {
  const {identity, device} = await openStorage();
  await identity.getIdentity();
  const imported = await device.certificates.generate('Ana');

  await identity.replaceIdentity(imported);

  expect(await identity.getIdentity()).toEqual(imported);
});
