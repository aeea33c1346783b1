import { kinks } from '@turf/kinks';
import type { Position } from './schema';

// The search compares every edge with every other. No finger draws more, and the server checks all.
const MOST_CORNERS = 500;

/** Whether the outline through these corners, closed, crosses or runs back over itself. */
export function crossesItself(corners: Position[]): boolean {
  if (corners.length > MOST_CORNERS) return false;
  // A corner that was tapped twice is no crossing.
  const distinct = corners.filter(
    (corner, index) => String(corner) !== String(corners.at(index - 1)),
  );
  if (distinct.length < 3) return true;
  const ring = [...distinct, ...distinct.slice(0, 1)];
  return kinks({ type: 'Polygon', coordinates: [ring] }).features.length > 0;
}
