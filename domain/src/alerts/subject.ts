import { pointOnFeature } from '@turf/point-on-feature';
import { toLatLng } from '../geometry/distance';
import type { LatLng, Position } from '../geometry/schema';
import type { MapObject } from '../objects/mapObject';

/** The part of an alert that points at an object. It says nothing of where the reader is. */
export function aboutObject({ id, geometry }: Pick<MapObject, 'id' | 'geometry'>): {
  refId: string;
  link: string;
  place: LatLng;
} {
  const place = toLatLng(pointOnFeature(geometry).geometry.coordinates as Position);
  return { refId: id, link: `/objects/${id}`, place };
}
