import type { Bounds } from '../geometry/bounds';
import type { LatLng } from '../geometry/schema';

// A tile is about 550 m from south to north.
const TILES_PER_DEGREE = 200;

function centreOfSpan(degrees: number, limit: number): number {
  const index = Math.min(Math.floor(degrees * TILES_PER_DEGREE), limit * TILES_PER_DEGREE - 1);
  return (index + 0.5) / TILES_PER_DEGREE;
}

export function tileCentreOf({ lat, lng }: LatLng): LatLng {
  return { lat: centreOfSpan(lat, 90), lng: centreOfSpan(lng, 180) };
}

/** The tiles that a view touches, as the box from centre to centre. A small pan leaves it the same. */
export function tilesIn([west, south, east, north]: Bounds): Bounds {
  const first = tileCentreOf({ lat: south, lng: west });
  const last = tileCentreOf({ lat: north, lng: east });
  return [first.lng, first.lat, last.lng, last.lat];
}

export function hasTile([west, south, east, north]: Bounds, { lat, lng }: LatLng): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? west <= lng && lng <= east : west <= lng || lng <= east;
}
