import { delMany, getMany, keys as listAllKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/device/storage';
import type { TokenStore } from '@/services/device/tokenStore';

const TOKEN_KEY = 'sessionToken';

/** IndexedDB, because a farm's cache exceeds the localStorage quota. */
export const browserStorage: KeyValueStorage = {
  getItems: async (keys) => (await getMany<string | undefined>(keys)).map((value) => value ?? null),
  setItems: (entries) => setMany(entries),
  removeItems: (keys) => delMany(keys),
  listKeys: async (prefix) => (await listAllKeys<string>()).filter((key) => key.startsWith(prefix)),
};

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
