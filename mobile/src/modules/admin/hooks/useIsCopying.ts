import { useIsOffline } from '@/hooks/useIsOffline';
import { useStored } from '@/hooks/useStored';
import { freshnessStore } from '@/store/connection';

export function useIsCopying(): boolean {
  const isCaughtUp = useStored(freshnessStore, (state) => state.isCaughtUp);
  return !useIsOffline() && !isCaughtUp;
}
