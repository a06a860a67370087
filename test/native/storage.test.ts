import * as Keychain from 'react-native-keychain';
import { secureStorage, storage } from '../../src/native/storage';

const mockDatabase = new Map();
const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockDatabase.get(key) ?? null,
    setItem: async (key, value) => mockDatabase.set(key, value),
    removeItem: async key => mockDatabase.delete(key),
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
}));

beforeEach(() => {
  mockDatabase.clear();
  mockKeychain.clear();
});

describe.each(Object.entries({ storage, secureStorage }))('%s', (_, store) => {
  test('returns the stored value', async () => {
    await store.setItem('key', 'value');
    expect(await store.getItem('key')).toBe('value');
  });

  test('returns null after removal', async () => {
    await store.setItem('key', 'value');
    await store.removeItem('key');
    expect(await store.getItem('key')).toBeNull();
  });
});

test('a secret is written to the keychain only', async () => {
  await secureStorage.setItem('session', 'secret');
  expect([...mockDatabase.values()]).not.toContain('secret');
});

test('a secret that survived a reinstall is discarded', async () => {
  await secureStorage.setItem('session', 'secret');
  mockDatabase.clear();
  expect(await secureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a secret that cannot be decrypted counts as absent', async () => {
  await secureStorage.setItem('session', 'secret');
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Wrong key'));
  expect(await secureStorage.getItem('session')).toBeNull();
});
