import type { HeldPositions } from '@muster/domain/positions/frame';
import type { StoreDefinition } from '@/store/stores';

/** The people, vehicles and drones in the tiles that the home map shows. */
export const positionsStore: StoreDefinition<{ positions: HeldPositions }> = {
  name: 'positions',
  keep: 'memory',
  initial: { positions: new Map() },
};
