import { nearestTo } from '../geometry/distance';
import { positionsOf, type LatLng } from '../geometry/schema';
import type { MapObject } from '../objects/mapObject';
import { boundsOf } from './viewport';

/** A little under the true figure, so that the quick test never rules out too much. */
const METRES_PER_DEGREE = 100_000;

export interface Near<Found> {
  id: string;
  object: Found;
  distanceM: number;
}

/** The objects whose nearest edge is within their reach of a place, nearest first. */
export function findNearby<Found extends MapObject>(
  objects: readonly Found[],
  from: LatLng,
  reachOf: (object: Found) => number,
): Near<Found>[] {
  const eastScale = Math.cos((from.lat * Math.PI) / 180);

  function isPlainlyFar({ geometry }: Found, reachM: number): boolean {
    const degrees = reachM / METRES_PER_DEGREE;
    if (geometry.type === 'Point' && Math.abs(geometry.coordinates[1] - from.lat) > degrees) {
      return true;
    }
    const [west, south, east, north] = boundsOf(positionsOf(geometry));
    const toMiddle = Math.abs((west + east) / 2 - from.lng);
    const sideways = Math.min(toMiddle, 360 - toMiddle) - (east - west) / 2;
    return Math.max(south - from.lat, from.lat - north, sideways * eastScale) > degrees;
  }

  return objects
    .filter((object) => !isPlainlyFar(object, reachOf(object)))
    .map((object) => ({
      id: object.id,
      object,
      distanceM: nearestTo(from, object.geometry).distanceM,
    }))
    .filter(({ object, distanceM }) => distanceM <= reachOf(object))
    .sort((a, b) => a.distanceM - b.distanceM);
}
