import { clockLeadStore } from '@/services/serverTime';
import { useNow } from './useNow';
import { useStored } from './useStored';

/** `serverNow`, for screens. */
export function useServerNow(): number {
  const leadMs = useStored(clockLeadStore, (state) => state.leadMs);
  return useNow() - leadMs;
}
