import type { KeepAwakeAdapter } from '@/device/keepAwake/types';

export type TestKeepAwake = KeepAwakeAdapter;

export function createTestKeepAwake(): TestKeepAwake {
  return {};
}
