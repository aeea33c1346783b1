import { toLatLng } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { SECOND_MS } from '@muster/domain/time';
import type { LocationAccess, LocationAdapter } from '@/device/location/types';
import { atBlock } from '../town/grid';

declare global {
  interface Window {
    /** Set it in the browser's console to move the phone. Null denies location. */
    musterPosition?: LatLng | null;
  }
}

// The browser's own position would be nowhere near the demo town.
const FIRE_STATION = toLatLng(atBlock(0.3, -9));

async function access(): Promise<LocationAccess> {
  return { permission: window.musterPosition === null ? 'denied' : 'granted', isPrecise: true };
}

export const previewLocation: LocationAdapter = {
  checkAccess: access,
  requestAccess: access,
  async watch(listener) {
    function report(): void {
      const place = window.musterPosition ?? FIRE_STATION;
      listener({ accuracyM: 8, heading: null, recordedAt: new Date().toISOString(), ...place });
    }
    report();
    const timer = setInterval(report, SECOND_MS);
    return () => clearInterval(timer);
  },
};
