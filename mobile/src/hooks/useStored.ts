import { useStore, type StoreApi } from 'zustand';
import type { StoreDefinition } from '@/store/stores';
import { useServices } from './useServices';

export function useStored<State extends object, Part>(
  definition: StoreDefinition<State>,
  select: (state: State) => Part,
): Part {
  return useStore(useServices().stores.get(definition), select);
}

export function useSetStored<State extends object>(
  definition: StoreDefinition<State>,
): StoreApi<State>['setState'] {
  return useServices().stores.get(definition).setState;
}
