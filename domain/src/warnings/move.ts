import { nearestTo, pathsOf, toLatLng, toPosition } from '../geometry/distance';
import type { Fix } from '../geometry/fix';
import type { Geometry, LatLng } from '../geometry/schema';
import { MINUTE_MS } from '../time';

/** The straight stretch that led to a fix. It has no length when the way there is unknown. */
export interface Move {
  from: LatLng;
  to: Fix;
}

const APPROXIMATE_FROM_M = 100;
/** For this long after their last fix, someone is taken to be still there. */
export const PRESENCE_MS = 30 * MINUTE_MS;

export function isApproximate({ accuracyM }: Fix): boolean {
  return accuracyM > APPROXIMATE_FROM_M;
}

export function moveTo(fix: Fix, previous: Fix | null = null): Move {
  if (!previous) return { from: fix, to: fix };
  const apartMs = Date.parse(fix.recordedAt) - Date.parse(previous.recordedAt);
  // Drawn straight, a step over the antimeridian would run around the world.
  const wrapsAround = Math.abs(fix.lng - previous.lng) > 180;
  const isKnown = apartMs >= 0 && apartMs < MINUTE_MS && !wrapsAround;
  return { from: isKnown ? previous : fix, to: fix };
}

type Segment = [LatLng, LatLng];

function sideOf([start, end]: Segment, place: LatLng): number {
  return Math.sign(
    (end.lng - start.lng) * (place.lat - start.lat) -
      (end.lat - start.lat) * (place.lng - start.lng),
  );
}

function straddles([start, end]: Segment, line: Segment): boolean {
  return sideOf(line, start) !== sideOf(line, end);
}

/** The least distance between a shape and any spot along the move. */
export function closestApproach({ from, to }: Move, geometry: Geometry): number {
  const stretch: Segment = [from, to];
  const line: Geometry = { type: 'LineString', coordinates: stretch.map(toPosition) };
  let closest = Math.min(nearestTo(from, geometry).distanceM, nearestTo(to, geometry).distanceM);

  for (const path of pathsOf(geometry)) {
    const corners = path.map(toLatLng);
    for (const [index, corner] of corners.entries()) {
      const edge: Segment = [corners[index - 1] ?? corner, corner];
      if (straddles(edge, stretch) && straddles(stretch, edge)) return 0;
      closest = Math.min(closest, nearestTo(corner, line).distanceM);
    }
  }
  return closest;
}
