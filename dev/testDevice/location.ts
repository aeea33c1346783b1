import type { Fix } from '@muster/domain/geometry/fix';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { LocationAccess, LocationAdapter } from '@/device/location/types';

export interface TestLocation extends LocationAdapter {
  access: LocationAccess;
  /** What the user will answer to the system's prompt. */
  answer: LocationAccess;
  moveTo: (place: LatLng & Partial<Fix>) => void;
}

export function createTestLocation(): TestLocation {
  const listeners = new Set<(fix: Fix) => void>();
  let latest: Fix | undefined;

  const location: TestLocation = {
    access: { permission: 'granted', isPrecise: true },
    answer: { permission: 'granted', isPrecise: true },
    checkAccess: async () => location.access,
    requestAccess: async () => (location.access = location.answer),
    async watch(listener) {
      listeners.add(listener);
      if (latest) listener(latest);
      return () => listeners.delete(listener);
    },
    moveTo(place) {
      const fix = { accuracyM: 5, heading: null, recordedAt: new Date().toISOString(), ...place };
      latest = fix;
      listeners.forEach((listener) => listener(fix));
    },
  };
  return location;
}
