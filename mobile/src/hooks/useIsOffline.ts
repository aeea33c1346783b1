import { connectionStore } from '@/store/connection';
import { useStored } from './useStored';

export function useIsOffline(): boolean {
  return useStored(connectionStore, ({ status }) => status === 'offline');
}
