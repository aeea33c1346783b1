import type { StorageAdapter } from '@/device/storage/types';

export interface TestStorage extends StorageAdapter {
  rows: Map<string, string>;
  /** The key of every write, in order. */
  writes: string[];
  /** In characters. A write past it fails, as on a full disk. */
  capacity: number;
  used: () => number;
}

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export function createTestStorage(): TestStorage {
  const rows = new Map<string, string>();

  function read(key: string): string | null {
    const value = rows.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_ROW_BYTES)
      throw new Error('Row too big to read');
    return value;
  }

  const storage: TestStorage = {
    rows,
    writes: [],
    capacity: Infinity,
    used: () => [...rows.values()].reduce((sum, value) => sum + value.length, 0),
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setItem(key, value) {
      const growth = value.length - (rows.get(key)?.length ?? 0);
      if (storage.capacity < Infinity && storage.used() + growth > storage.capacity) {
        throw new Error('Database or disk is full');
      }
      rows.set(key, value);
      storage.writes.push(key);
    },
  };
  return storage;
}
