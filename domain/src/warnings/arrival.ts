import { nearestTo } from '../geometry/distance';
import type { LatLng } from '../geometry/schema';
import type { MapObject } from '../objects/mapObject';
import type { RecordKind } from '../sync/feed';

/** A new object of a followed type, for followers whose phone alone knows where they are. */
export type Arrival = Pick<MapObject, 'id' | 'title' | 'geometry'> & { typeName: string };

export const arrivalRecords: RecordKind<Arrival> = { name: 'arrival' };

export function arrivesNear({ geometry }: Arrival, place: LatLng, alertRadiusM: number): boolean {
  return nearestTo(place, geometry).distanceM <= alertRadiusM;
}
