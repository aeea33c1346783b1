import type { CompassAdapter, CompassReading } from '@/device/compass/types';

export interface TestCompass extends CompassAdapter {
  isFitted: boolean;
  isWatched: () => boolean;
  face: (bearing: number, details?: { pitch?: number; isReliable?: boolean }) => void;
}

export function createTestCompass(): TestCompass {
  const listeners = new Set<(reading: CompassReading) => void>();
  let latest: CompassReading = { pose: { bearing: 0, pitch: 0 }, isReliable: true };

  const compass: TestCompass = {
    isFitted: true,
    isAvailable: async () => compass.isFitted,
    isWatched: () => listeners.size > 0,
    watch(listener) {
      listeners.add(listener);
      listener(latest);
      return () => void listeners.delete(listener);
    },
    face(bearing, { pitch = 0, isReliable = true } = {}) {
      latest = { pose: { bearing, pitch }, isReliable };
      listeners.forEach((listener) => listener(latest));
    },
  };
  return compass;
}
