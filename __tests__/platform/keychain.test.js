import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from '../../src/platform/keychain';

jest.mock('react-native', () => ({
  TurboModuleRegistry: {getEnforcing: () => ({})},
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

test('stores a secret readable while locked and bound to this device', async () => {
  await keychain.setSecret('identity', 'key');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('round-trips an empty secret through a non-empty password', async () => {
  await keychain.setSecret('password', '');
  const [, password] = setGenericPassword.mock.lastCall;
  getGenericPassword.mockResolvedValue({password});

  expect(password).not.toBe('');
  expect(await keychain.getSecret('password')).toBe('');
});

test('returns null for an absent secret', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getSecret('identity')).toBeNull();
});

test('rejects when the library reports a failed write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setSecret('identity', 'key')).rejects.toThrow(
    'identity',
  );
});
