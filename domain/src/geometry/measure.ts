import { area } from '@turf/area';
import { length } from '@turf/length';
import type { Geometry } from './schema';

/** Along every line, or around every outline and hole. */
export function lengthM(geometry: Geometry): number {
  return length({ type: 'Feature', geometry, properties: null }, { units: 'meters' });
}

/** Of every part, less the holes. Zero for points and lines. */
export function areaM2(geometry: Geometry): number {
  return area(geometry);
}
