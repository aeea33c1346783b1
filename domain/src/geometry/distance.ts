import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import type { Geometry, LatLng, Position } from './schema';

export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

/** By the haversine formula. */
export function metresBetween(from: LatLng, to: LatLng): number {
  return distance(toPosition(from), toPosition(to), { units: 'meters' });
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function bearingBetween(from: LatLng, to: LatLng): number {
  return (bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

/** A shape's lines and rings. A point is a path of one position. */
export function pathsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function isInside(place: LatLng, geometry: Geometry): boolean {
  const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
  return isArea && booleanPointInPolygon(toPosition(place), geometry);
}

/** Finds the spot on a plane laid around `place`, where an edge is as straight as the map draws it. */
function nearestOnEdge(place: LatLng, start: LatLng, end: LatLng): LatLng {
  const eastScale = Math.cos((place.lat * Math.PI) / 180);
  const east = (end.lng - start.lng) * eastScale;
  const north = end.lat - start.lat;
  if (east === 0 && north === 0) return start;

  const along = (place.lng - start.lng) * eastScale * east + (place.lat - start.lat) * north;
  const share = Math.min(1, Math.max(0, along / (east ** 2 + north ** 2)));
  return { lat: start.lat + share * north, lng: start.lng + share * (end.lng - start.lng) };
}

export interface Nearest {
  spot: LatLng;
  distanceM: number;
}

/** The nearest spot of a shape: `place` itself inside an area, though not inside one of its holes. */
export function nearestTo(place: LatLng, geometry: Geometry): Nearest {
  if (isInside(place, geometry)) return { spot: place, distanceM: 0 };

  let nearest = { spot: place, distanceM: Infinity };
  for (const path of pathsOf(geometry)) {
    path.forEach((end, index) => {
      const spot = nearestOnEdge(place, toLatLng(path[index - 1] ?? end), toLatLng(end));
      const distanceM = metresBetween(place, spot);
      if (distanceM < nearest.distanceM) nearest = { spot, distanceM };
    });
  }
  return nearest;
}

export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPointOf(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'north';
}
