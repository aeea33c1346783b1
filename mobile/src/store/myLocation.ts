import type { Fix } from '@muster/domain/geometry/fix';
import type { LocationAccess } from '@/device/location/types';
import type { StoreDefinition } from './stores';

export interface MyLocation {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
}

export const myLocationStore: StoreDefinition<MyLocation> = {
  name: 'myLocation',
  keep: 'memory',
  initial: { access: null, fix: null },
};
