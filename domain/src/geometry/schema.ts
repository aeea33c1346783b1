import { z } from 'zod';
import { limits } from '../limits';

const NESTING = 'The coordinates are nested in too many or too few lists for this type of shape.';

function coordinate(message: string): z.ZodNumber {
  return z.number({ error: ({ input }) => (Array.isArray(input) ? NESTING : message) });
}

export const latitudeSchema = coordinate('Latitude must be between −90 and 90.').min(-90).max(90);
export const longitudeSchema = coordinate('Longitude must be between −180 and 180.')
  .min(-180)
  .max(180);

export const latLngSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type LatLng = z.infer<typeof latLngSchema>;

const POSITION = 'A position is [longitude, latitude].';
const position = z
  .tuple([longitudeSchema, latitudeSchema], coordinate(POSITION), {
    error: ({ input }) => (typeof input === 'number' ? NESTING : POSITION),
  })
  .refine((numbers) => numbers.length <= 4, 'A position has at most four numbers.');
export type Position = z.infer<typeof position>;

function isClosed(positions: Position[]): boolean {
  const first = positions[0];
  const last = positions.at(-1);
  return first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

const line = z.array(position, NESTING).min(2, 'A line needs at least two points.');
const ring = z
  .array(position, NESTING)
  .min(4, 'An area needs at least three corners.')
  .refine(isClosed, 'A ring must end at the position where it starts.');
const polygon = z.array(ring, NESTING).min(1, 'An area needs an outline.');
const EMPTY = 'The shape has no parts.';

const shapeSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Point'), coordinates: position }),
    z.object({
      type: z.literal('MultiPoint'),
      coordinates: z.array(position, NESTING).min(1, EMPTY),
    }),
    z.object({ type: z.literal('LineString'), coordinates: line }),
    z.object({
      type: z.literal('MultiLineString'),
      coordinates: z.array(line, NESTING).min(1, EMPTY),
    }),
    z.object({ type: z.literal('Polygon'), coordinates: polygon }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(polygon, NESTING).min(1, EMPTY),
    }),
  ],
  'Use a GeoJSON Point, LineString or Polygon, or the Multi form of one.',
);
export type Geometry = z.infer<typeof shapeSchema>;

export function positionsOf(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

export const geometrySchema = shapeSchema.refine(
  (geometry) => positionsOf(geometry).length <= limits.geometryVertices,
  `A shape has at most ${limits.geometryVertices.toLocaleString('en-US')} points.`,
);
