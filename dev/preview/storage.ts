import { delMany, get, getMany, keys, set } from 'idb-keyval';
import type { SecretsAdapter } from '@/device/secrets/types';
import type { StorageAdapter } from '@/device/storage/types';

// IndexedDB, since localStorage holds only about 5 MB.
export const previewStorage: StorageAdapter = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (names) => delMany(names),
  async multiGet(names) {
    const values = await getMany<string>(names);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
};

export const previewSecrets: SecretsAdapter = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
