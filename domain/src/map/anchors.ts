import { pointOnFeature } from '@turf/point-on-feature';
import { pathsOf, toLatLng } from '../geometry/distance';
import type { Geometry, LatLng, Position } from '../geometry/schema';

function middleOf(line: Position[]): LatLng {
  const middle = (line.length - 1) / 2;
  const [fromLng = 0, fromLat = 0] = line[Math.floor(middle)] ?? [];
  const [toLng = 0, toLat = 0] = line[Math.ceil(middle)] ?? [];
  return { lat: (fromLat + toLat) / 2, lng: (fromLng + toLng) / 2 };
}

/** Where a shape's markers stand: on each of its points, or on one spot of a line or an area. */
export function anchorsOf(geometry: Geometry): LatLng[] {
  switch (geometry.type) {
    case 'Point':
      return [toLatLng(geometry.coordinates)];
    case 'MultiPoint':
      return geometry.coordinates.map(toLatLng);
    case 'LineString':
    case 'MultiLineString':
      return pathsOf(geometry).slice(0, 1).map(middleOf);
    case 'Polygon':
    case 'MultiPolygon':
      return [toLatLng(pointOnFeature(geometry).geometry.coordinates as Position)];
  }
}
