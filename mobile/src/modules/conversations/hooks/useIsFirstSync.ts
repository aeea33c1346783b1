import { useIsOffline } from '@/hooks/useIsOffline';
import { useStored } from '@/hooks/useStored';
import { freshnessStore } from '@/store/connection';

/** While it lasts, an empty list only means that its records have not arrived yet. */
export function useIsFirstSync(): boolean {
  const isOffline = useIsOffline();
  return useStored(freshnessStore, ({ syncedAt }) => syncedAt === null && !isOffline);
}
