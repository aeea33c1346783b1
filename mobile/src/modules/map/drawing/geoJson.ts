import { toPosition } from '@muster/domain/geometry/distance';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import type { Feature, FeatureCollection } from 'geojson';

export function pointAt(place: LatLng): Geometry {
  return { type: 'Point', coordinates: toPosition(place) };
}

export function feature(geometry: Geometry, properties: object = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
