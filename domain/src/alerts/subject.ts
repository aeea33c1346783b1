import type { LatLng } from '../geometry/schema';
import { anchorsOf } from '../map/anchors';
import type { MapObject } from '../objects/mapObject';

interface Subject {
  refId: string;
  link: string;
  place: LatLng | null;
}

/** The part of an alert that points at an object. It says nothing of where the reader is. */
export function aboutObject({ id, geometry }: Pick<MapObject, 'id' | 'geometry'>): Subject {
  return { refId: id, link: `/objects/${id}`, place: anchorsOf(geometry)[0] ?? null };
}
