import type { StoreDefinition } from './stores';

export interface ConnectionState {
  status: 'connecting' | 'online' | 'offline';
}

export const connectionStore: StoreDefinition<ConnectionState> = {
  name: 'connection',
  keep: 'memory',
  initial: { status: 'connecting' },
};

export interface FreshnessState {
  /** When the copy was last known to match the server. Null until the first sync ends. */
  syncedAt: string | null;
  /** False while the server holds records that the copy is still waiting for. */
  isCaughtUp: boolean;
  /** The user may see more objects than a phone keeps. */
  hasOverflowed: boolean;
}

export const freshnessStore: StoreDefinition<FreshnessState> = {
  name: 'freshness',
  keep: 'user',
  initial: { syncedAt: null, isCaughtUp: false, hasOverflowed: false },
};
