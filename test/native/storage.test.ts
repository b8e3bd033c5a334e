import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keyValueStorage, tokenStorage } from '../../src/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map<string, string>();
  function bindVariables(keys: string[]) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  }
  return {
    createAsyncStorage: () => ({
      getAllKeys: async () => [...values.keys()],
      getMany: async (keys: string[]) =>
        Object.fromEntries(bindVariables(keys).map(key => [key, values.get(key) ?? null])),
      setMany: async (entries: Record<string, string>) =>
        Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
      removeMany: async (keys: string[]) => bindVariables(keys).forEach(key => values.delete(key)),
    }),
  };
});

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async ({ service }) => credentialsByService.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => credentialsByService.delete(service)),
  };
});

describe('keyValueStorage', () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `tag/${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

  beforeEach(() => keyValueStorage.writeValues(entries));

  test('reads more keys than one SQL statement can hold', async () => {
    expect(await keyValueStorage.readValues(keys)).toEqual(entries);
  });

  test('deletes more keys than one SQL statement can hold', async () => {
    await keyValueStorage.deleteValues(keys.slice(1));

    expect(await keyValueStorage.listKeys()).toEqual(['tag/0']);
  });
});

describe('tokenStorage', () => {
  beforeEach(() => tokenStorage.writeToken('session-token'));

  test('returns the stored token', async () => {
    expect(await tokenStorage.readToken()).toBe('session-token');
  });

  test('returns null after the token is deleted', async () => {
    await tokenStorage.deleteToken();

    expect(await tokenStorage.readToken()).toBeNull();
  });

  test('rejects when the keychain refuses the write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(tokenStorage.writeToken('new-token')).rejects.toThrow('did not store');
  });

  test('does not report an unreadable keychain as a missing token', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

    await expect(tokenStorage.readToken()).rejects.toThrow('E_CRYPTO_FAILED');
  });
});
