import type { MapAdapter } from '@/device/map/types';

export type TestMap = MapAdapter;

export function createTestMap(): TestMap {
  return {};
}
