import { buffer } from '@turf/buffer';
import { circle } from '@turf/circle';
import type { Geometry } from '../geometry/schema';

const STEPS_PER_QUARTER_TURN = 16;

/** All ground within `radiusM` of a shape. With no radius, that is the shape itself. */
export function zoneAround(geometry: Geometry, radiusM: number): Geometry {
  if (radiusM <= 0) return geometry;
  const zone =
    geometry.type === 'Point'
      ? circle(geometry, radiusM, { units: 'meters', steps: 4 * STEPS_PER_QUARTER_TURN })
      : buffer(geometry, radiusM, { units: 'meters', steps: STEPS_PER_QUARTER_TURN });
  return (zone?.geometry as Geometry | undefined) ?? geometry;
}
