import type { Fix } from '@muster/domain/geometry/fix';
import type { Permission } from '../permission';

/** It calls `onChecked` once any warning has sounded, and only calls to the server remain. */
export type TrackingTask = (fixes: Fix[], onChecked?: () => void) => Promise<void>;

export interface TrackingAdapter {
  /** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
  defineTask: (task: TrackingTask) => void;
  /**
   * Only while the app is in front. Android shows `notice` for as long as tracking runs.
   * It rejects while the phone's location is switched off.
   */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** What tracking needs beyond the permission to use location in front. */
  checkPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}
