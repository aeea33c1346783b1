import type { User } from '@muster/domain/accounts/user';
import type { StoreDefinition } from './stores';

export interface SessionState {
  /** As the server last confirmed. Null while signed out. */
  user: User | null;
  /** The user keeps their map, warnings and outbox, and must sign in again to sync. */
  isExpired: boolean;
  /** From sign-in until the user has been offered warnings and location sharing. */
  needsSetUp: boolean;
}

export const sessionStore: StoreDefinition<SessionState> = {
  name: 'session',
  keep: 'user',
  initial: { user: null, isExpired: false, needsSetUp: false },
};
