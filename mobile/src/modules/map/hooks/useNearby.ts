import type { LatLng } from '@muster/domain/geometry/schema';
import { findNearby, type Near } from '@muster/domain/map/nearby';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import type { Category } from '@muster/domain/objectTypes/objectType';
import { isLiveHazard, rangeOf } from '@muster/domain/warnings/hazard';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import type { Local } from '@/store/records';
import { useExpiryClock } from './useExpiryClock';
import { useHazards } from './useHazards';
import { useTypesById } from './useTypesById';

export type NearbyItem = Near<Local<MapObject>> & { category: Category };

const titles = new Intl.Collator(undefined, { numeric: true });
const hazardRank = ({ category }: NearbyItem): number => (category === 'hazard' ? 0 : 1);

/** Each starts from a list that has the nearest first, and keeps that order among equals. */
export const nearbySorts = {
  hazardsFirst: (a, b) => hazardRank(a) - hazardRank(b),
  nearest: (a, b) => a.distanceM - b.distanceM,
  newest: (a, b) => Date.parse(b.object.updatedAt) - Date.parse(a.object.updatedAt),
  title: (a, b) => titles.compare(a.object.title, b.object.title),
} satisfies Record<string, (a: NearbyItem, b: NearbyItem) => number>;
export type NearbySort = keyof typeof nearbySorts;

/** What lies within reach, whatever the layers hide. A hazard counts from as far as it warns. */
export function useNearby(origin: LatLng, reachM: number): NearbyItem[] {
  const { alertRadiusM } = useMe();
  const objects = useRecords(objectRecords);
  const types = useTypesById();
  const now = useExpiryClock(useHazards());

  return useMemo(() => {
    function reachOf(object: MapObject): number {
      return isLiveHazard(object, now) ? Math.max(reachM, rangeOf(object, alertRadiusM)) : reachM;
    }
    function categoryOf(object: MapObject): Category {
      if (isLiveHazard(object, now)) return 'hazard';
      const category = types.get(object.typeId)?.category ?? 'asset';
      const wasCleared = category === 'hazard';
      return wasCleared ? 'event' : category;
    }
    return findNearby(objects, origin, reachOf).map((near) => ({
      ...near,
      category: categoryOf(near.object),
    }));
  }, [objects, types, origin, reachM, alertRadiusM, now]);
}
