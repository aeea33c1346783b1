import { preferencesStore, type Units } from '@/store/preferences';
import { useStored } from './useStored';

export function useUnits(): Units {
  return useStored(preferencesStore, ({ units }) => units);
}
