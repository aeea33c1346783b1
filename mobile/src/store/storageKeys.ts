import type { StorageAdapter } from '@/device/storage/types';

export async function keysUnder(storage: StorageAdapter, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeUnder(storage: StorageAdapter, prefix: string): Promise<void> {
  const keys = await keysUnder(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function readJson<Value>(
  storage: StorageAdapter,
  keys: string[],
): Promise<Map<string, Value>> {
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return new Map(pairs.flatMap(([key, text]) => (text ? [[key, JSON.parse(text) as Value]] : [])));
}
