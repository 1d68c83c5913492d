import AsyncStorage from '@react-native-async-storage/async-storage';

/** `setItems` is not atomic: after a crash, any subset of its entries may be stored. */
export type KeyValueStorage = {
  getItems: (keys: string[]) => Promise<(string | null)[]>;
  setItems: (entries: [key: string, value: string][]) => Promise<void>;
  removeItems: (keys: string[]) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
};

export const asyncStorage: KeyValueStorage = {
  async getItems(keys) {
    const valuesByKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
