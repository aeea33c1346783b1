import type { CompassAdapter } from '@/device/compass/types';

export type TestCompass = CompassAdapter;

export function createTestCompass(): TestCompass {
  return {};
}
