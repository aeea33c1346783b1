import { AR_REACH_M, isUnderfoot, sightingsFrom, type Sighting } from '@muster/domain/ar/sightings';
import type { LatLng } from '@muster/domain/geometry/schema';
import { useMemo } from 'react';
import { useExpiryClock } from '@/modules/map/hooks/useExpiryClock';
import { useHazards } from '@/modules/map/hooks/useHazards';
import { useNearby } from '@/modules/map/hooks/useNearby';
import { useSteadyPosition } from '@/modules/map/hooks/useOrigin';

/** The whole city is searched only after a walk this long. */
const SEARCH_EVERY_M = 50;

export interface Surroundings {
  around: Sighting[];
  /** What I stand in or beside, which lies in no direction. */
  underfoot: Sighting[];
}

export function useSurroundings(position: LatLng): Surroundings {
  const searchedFrom = useSteadyPosition(SEARCH_EVERY_M) ?? position;
  const candidates = useNearby(searchedFrom, AR_REACH_M + 2 * SEARCH_EVERY_M);
  const now = useExpiryClock(useHazards());

  return useMemo(() => {
    const objects = candidates.map(({ object }) => object);
    const sightings = sightingsFrom(position, objects, now);
    return {
      around: sightings.filter((sighting) => !isUnderfoot(sighting)),
      underfoot: sightings.filter(isUnderfoot),
    };
  }, [candidates, position, now]);
}
