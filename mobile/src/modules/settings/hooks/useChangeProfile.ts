import type { ProfileChange } from '@muster/domain/accounts/user';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { changeProfile } from '@/services/profile';

/** The change holds on the phone at once, and reaches the server when it can. */
export function useChangeProfile(): (change: ProfileChange) => Promise<boolean> {
  const me = useMe();
  const save = useSave();
  return (change) => save(changeProfile(me, change));
}
