import type { MapObject } from '@muster/domain/objects/mapObject';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { Local } from '@/store/records';
import { objectIndex } from '../objectIndex';

/** The same array until a hazard changes. It may hold some that have just expired. */
export function useHazards(): readonly Local<MapObject>[] {
  return useStore(objectIndex(useServices()), ({ hazards }) => hazards);
}
