import { freshnessStore } from '@/store/connection';
import { useIsOffline } from './useIsOffline';
import { useStored } from './useStored';

/** While it lasts, an empty list only means that its records have not arrived yet. */
export function useIsFirstSync(): boolean {
  const isOffline = useIsOffline();
  return useStored(freshnessStore, ({ syncedAt }) => syncedAt === null && !isOffline);
}

/** While it lasts, a record that is missing may be on its way. */
export function useIsCopying(): boolean {
  const isOffline = useIsOffline();
  return useStored(freshnessStore, ({ isCaughtUp }) => !isCaughtUp && !isOffline);
}
