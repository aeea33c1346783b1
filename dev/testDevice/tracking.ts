import type { Fix } from '@muster/domain/geometry/fix';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Permission } from '@/device/permission';
import type { TrackingAdapter, TrackingTask } from '@/device/tracking/types';
import type { TestLocation } from './location';

export interface TestTracking extends TrackingAdapter {
  isRunning: boolean;
  permission: Permission;
  /** Runs the background task with one fix or none, as the system would, and waits for it to end. */
  deliver: (place?: LatLng & Partial<Fix>) => Promise<void>;
}

export function createTestTracking(location: TestLocation): TestTracking {
  let task: TrackingTask | undefined;

  const tracking: TestTracking = {
    isRunning: false,
    permission: 'granted',
    defineTask: (defined) => void (task = defined),
    async start() {
      if (location.access.permission !== 'granted') throw new Error('Location is not allowed.');
      tracking.isRunning = true;
    },
    stop: async () => void (tracking.isRunning = false),
    checkPermission: async () => tracking.permission,
    requestPermission: async () => (tracking.permission = 'granted'),
    async deliver(place) {
      if (!task) throw new Error('The background task is not defined.');
      const recordedAt = new Date().toISOString();
      await task(place ? [{ accuracyM: 5, heading: null, recordedAt, ...place }] : []);
    },
  };
  return tracking;
}
