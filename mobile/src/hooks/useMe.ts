import type { User } from '@muster/domain/accounts/user';
import { createContext, use } from 'react';

export const MeContext = createContext<User | null>(null);

/** The signed-in user, with their unsent changes. */
export function useMe(): User {
  const user = use(MeContext);
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}
