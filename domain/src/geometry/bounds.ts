import { z } from 'zod';
import { numbersIn } from '../input/fields';
import { latitudeSchema, longitudeSchema } from './schema';

/** West is greater than east when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

const ORDER = 'Give the box as west,south,east,north.';

// A box that wraps around more than half the world is far more likely a swapped one.
function isInOrder([west, south, east, north]: Bounds): boolean {
  return south <= north && (west <= east || west - east > 180);
}

export const boundsTextSchema = z
  .string()
  .transform(numbersIn)
  .pipe(
    z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], ORDER)
      .refine(isInOrder, ORDER),
  );

export function splitAtAntimeridian([west, south, east, north]: Bounds): Bounds[] {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}
