import { useState, type ReactElement, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { MeContext } from '@/hooks/useMe';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useStored } from '@/hooks/useStored';
import { withUnsentChanges } from '@/services/profile';
import { sessionStore } from '@/store/session';

/** Provides `useMe`. It keeps the last user after sign-out, while their screens are still closing. */
export function CurrentUser({ children }: { children: ReactNode }): ReactElement {
  const confirmed = useStored(sessionStore, (state) => state.user);
  const entries = useOutboxEntries();
  const current = confirmed && withUnsentChanges(confirmed, entries);
  const [user, setUser] = useState(current);
  if (current && !shallow(current, user)) setUser(current);

  return <MeContext value={user}>{children}</MeContext>;
}
