import { geometrySchema, positionsOf, type Geometry } from '@muster/domain/geometry/schema';
import { limits } from '@muster/domain/limits';
import { z } from 'zod';
import { RowError } from '../faults';
import { toNumber } from './values';

const coordinate = z.number().or(z.string().transform(toNumber).pipe(z.number()));
// Heights are dropped, and the range is checked later, as these may be metres or feet.
const position = z.tuple([coordinate, coordinate], z.unknown()).transform(([x, y]) => [x, y]);
const path = z.array(position).min(1);
const paths = z.array(path).min(1);

const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: path }),
  z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: paths }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(paths).min(1) }),
]);

const collectionSchema = z.object({ geometries: z.array(partSchema).min(1) });

/** KML has no other way to write a shape of several parts. Parts of different sorts do not join. */
function joinCollection(shape: unknown): unknown {
  const parts = collectionSchema.safeParse(shape).data?.geometries ?? [];
  const [sort, ...others] = new Set(parts.map(({ type }) => type.replace('Multi', '')));
  if (!sort) return undefined;
  if (others.length > 0) throw new RowError('mixed_shape');
  const coordinates = parts.flatMap((part): unknown[] =>
    part.type.startsWith('Multi') ? part.coordinates : [part.coordinates],
  );
  return parts.length === 1 ? parts[0] : { type: `Multi${sort}`, coordinates };
}

/** Checks a shape's structure, in whatever coordinate system it is. */
export function toGeometry(shape: unknown): Geometry {
  if (shape === undefined) throw new RowError('no_location');
  const geometry = (partSchema.safeParse(shape).data ?? joinCollection(shape)) as
    Geometry | undefined;
  if (!geometry) throw new RowError('invalid_shape');

  const positions = positionsOf(geometry);
  if (positions.length > limits.geometryVertices) throw new RowError('shape_too_detailed');
  // Systems write zero, or nearly zero, for "unknown". There is only sea there.
  const isAtZero = positions.every(([x, y]) => Math.abs(x) < 1 && Math.abs(y) < 1);
  if (isAtZero) throw new RowError('zero_location');
  return geometry;
}

export type Extent = 'degrees' | 'swapped' | 'projected';

// No city lies south of this, but all of eastern America does once its axes are swapped.
const ANTARCTIC_LATITUDE = -60;

export function extentOf(geometry: Geometry): Extent {
  const positions = positionsOf(geometry);
  const fits = (width: number, height: number): boolean =>
    positions.every(([x, y]) => Math.abs(x) <= width && Math.abs(y) <= height);
  const isAntarctic = positions.every(([, y]) => y < ANTARCTIC_LATITUDE);
  if (isAntarctic && fits(90, 180)) return 'swapped';
  if (fits(180, 90)) return 'degrees';
  return fits(90, 180) ? 'swapped' : 'projected';
}

export function checkInDegrees(geometry: Geometry): void {
  if (extentOf(geometry) !== 'degrees') {
    const [x, y] = positionsOf(geometry)[0] ?? [];
    throw new RowError('out_of_range', `${y}, ${x}`);
  }
  if (geometry.type !== 'Point' && !geometrySchema.safeParse(geometry).success) {
    throw new RowError('invalid_shape');
  }
}
