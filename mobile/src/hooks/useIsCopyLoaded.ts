import { useStore } from 'zustand';
import { useServices } from './useServices';

/** False for the moments after a start in which saved objects are still being read. */
export function useIsCopyLoaded(): boolean {
  return useStore(useServices().copy.progress, ({ isLoaded }) => isLoaded);
}
