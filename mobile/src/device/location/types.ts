import type { Fix } from '@muster/domain/geometry/fix';
import type { Permission } from '../permission';

export interface LocationAccess {
  permission: Permission;
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
}

export interface LocationAdapter {
  checkAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Reports fixes while the app is in front, until the returned function is called. */
  watch: (listener: (fix: Fix) => void) => Promise<() => void>;
}
