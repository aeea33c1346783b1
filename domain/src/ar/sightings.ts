import { bearingBetween, nearestTo } from '../geometry/distance';
import type { LatLng } from '../geometry/schema';
import type { MapObject } from '../objects/mapObject';
import { isLiveHazard } from '../warnings/hazard';

export const AR_REACH_M = 500;

/** Nearer than this, a position is too rough to tell in which direction something lies. */
const UNDERFOOT_M = 3;

export interface Sighting {
  id: string;
  object: MapObject;
  isHazard: boolean;
  bearing: number;
  distanceM: number;
}

/** The objects whose nearest edge is within reach: hazards first, then the nearest. */
export function sightingsFrom(
  place: LatLng,
  objects: readonly MapObject[],
  now: number,
): Sighting[] {
  return objects
    .map((object) => {
      const { spot, distanceM } = nearestTo(place, object.geometry);
      const bearing = bearingBetween(place, spot);
      return { id: object.id, object, isHazard: isLiveHazard(object, now), bearing, distanceM };
    })
    .filter(({ distanceM }) => distanceM <= AR_REACH_M)
    .sort((a, b) => Number(b.isHazard) - Number(a.isHazard) || a.distanceM - b.distanceM);
}

export function isUnderfoot({ distanceM }: Sighting): boolean {
  return distanceM < UNDERFOOT_M;
}
