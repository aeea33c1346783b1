import { destination } from '@turf/destination';
import { COMPASS_POINTS, toPosition, type CompassPoint } from './distance';
import type { LatLng, Position } from './schema';
import type { Sketch } from './sketch';

export interface Cordon {
  source: LatLng;
  isolationM: number;
  plume: { windFrom: CompassPoint; downwindM: number } | null;
}

const STEP_DEGREES = 10;
// An edge between two corners on a circle cuts inside it, so the corners lie this much further out.
const OUTSET = 1 / Math.cos((STEP_DEGREES / 2) * (Math.PI / 180));

/**
 * The isolation circle, joined to the downwind zone. That zone starts at the source, and is as wide
 * as it is long, or as the circle if that is wider.
 */
export function sketchCordon({ source, isolationM, plume }: Cordon): Sketch {
  const radiusM = isolationM * OUTSET;
  const downwind = plume ? COMPASS_POINTS.indexOf(plume.windFrom) * 45 + 180 : 0;

  function corner(metres: number, turn: number): Position {
    const place = destination(toPosition(source), metres, downwind + turn, { units: 'meters' });
    return place.geometry.coordinates as Position;
  }

  function arc(from: number, to: number): Position[] {
    const length = (to - from) / STEP_DEGREES + 1;
    return Array.from({ length }, (_, step) => corner(radiusM, from + step * STEP_DEGREES));
  }

  if (!plume) return { kind: 'polygon', corners: arc(0, 360 - STEP_DEGREES) };

  const lengthM = Math.max(plume.downwindM, radiusM);
  const halfWidthM = Math.max(plume.downwindM / 2, radiusM);
  const diagonalM = Math.hypot(lengthM, halfWidthM);
  const spread = Math.atan2(halfWidthM, lengthM) * (180 / Math.PI);
  const farEdge = [corner(diagonalM, -spread), corner(diagonalM, spread)];
  const zone =
    halfWidthM > radiusM ? [corner(halfWidthM, -90), ...farEdge, corner(halfWidthM, 90)] : farEdge;
  return { kind: 'polygon', corners: [...arc(90, 270), ...zone] };
}
