import { vault } from '../vault';

const mockKeychain = new Map();

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => vault.write('session'));

test('a written secret is read back', async () => {
  expect(await vault.read()).toBe('session');
});

test('a cleared secret reads as null', async () => {
  await vault.clear();

  expect(await vault.read()).toBeNull();
});

test('the secret cannot be restored to another device', () => {
  expect([...mockKeychain.values()]).toMatchObject([{ options: { keychainAccessible: 'thisDeviceOnly' } }]);
});
