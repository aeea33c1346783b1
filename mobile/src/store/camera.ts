import type { Camera } from '@muster/domain/map/viewport';
import type { StoreDefinition } from './stores';

/** Where the home map last came to rest. */
export const cameraStore: StoreDefinition<{ camera: Camera | null }> = {
  name: 'mapCamera',
  keep: 'user',
  initial: { camera: null },
};
