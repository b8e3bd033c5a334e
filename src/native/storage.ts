import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../services/storage';

const KEYCHAIN_SERVICE = 'app.pinfolio.session';
// Each key is one variable of an SQL statement, and SQLite allows 999 before Android 12.
const MAX_KEYS_PER_CALL = 900;

const database = createAsyncStorage('pinfolio');

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export const keyValueStorage: KeyValueStorage = {
  listKeys: () => database.getAllKeys(),
  async readValues(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  writeValues: entries => database.setMany(entries),
  async deleteValues(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials === false ? null : credentials.password;
  },
  async writeToken(token) {
    const result = await setGenericPassword('token', token, {
      service: KEYCHAIN_SERVICE,
      // A backup must not carry the session to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`The keychain did not store the token of service ${KEYCHAIN_SERVICE}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
