import type { Fix } from '@muster/domain/geometry/fix';
import type { Permission } from '../permission';

export interface TrackingAdapter {
  /** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
  defineTask: (task: (fixes: Fix[]) => Promise<void>) => void;
  /** Only while the app is in front. Android shows `notice` for as long as tracking runs. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** What tracking needs beyond the permission to use location in front. */
  checkPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}
