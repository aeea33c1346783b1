import { clockLeadStore, toServerTime } from '@/services/serverTime';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** `serverNow`, for screens. */
export function useServerNow(): number {
  const services = useServices();
  const now = useNow();
  return useStored(clockLeadStore, () => toServerTime(services, now));
}
