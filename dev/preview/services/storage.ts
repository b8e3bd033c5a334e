import { createStore, delMany, getMany, keys as listStoreKeys, setMany } from 'idb-keyval';
import type { KeyValueStorage, TokenStorage } from '../../../src/services/storage';

const TOKEN_KEY = 'preview.token';
const valueStore = createStore('preview.values', 'values');

export const keyValueStorage: KeyValueStorage = {
  listKeys: () => listStoreKeys<string>(valueStore),
  async readValues(keys) {
    const values = await getMany<string | undefined>(keys, valueStore);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  writeValues: entries => setMany(Object.entries(entries), valueStore),
  deleteValues: keys => delMany(keys, valueStore),
};

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
