import { z } from 'zod';
import { geometrySchema } from '../geometry/schema';
import { propsSchema } from '../objectTypes/fields';
import { faultSchema, rowFaultSchema } from './faults';
import { fieldMapSchema } from './fieldMap';

const sourceFieldSchema = z.object({ name: z.string(), example: z.string() });

/** What a file or feed would become. With a `fault`, it holds as much as could be read. */
export const previewSchema = z.object({
  fields: z.array(sourceFieldSchema),
  /** The given map, completed with guesses. */
  fieldMap: fieldMapSchema,
  /** The records bring their own shapes, so no field needs to hold a location. */
  hasShapes: z.boolean(),
  /** The coordinate system that the source or the admin named, unless it is plain degrees. */
  coordinateSystem: z.string().nullable(),
  /** The lists that a JSON document holds. */
  recordPaths: z.array(z.string()),
  /** What a sensor feed measures. */
  metrics: z.array(z.string()),
  /** How many records have a video address that is left out, as it holds a password. */
  lockedVideoCount: z.int(),
  /** How many of an event feed's records are older than `keepHours`. They do not count as usable. */
  tooOldCount: z.int(),
  /** How many official warnings have expired or were cancelled. Nor do these. */
  endedCount: z.int(),
  usableCount: z.int(),
  refusedCount: z.int(),
  /** The first few of each. */
  samples: z.array(
    z.object({ row: z.int(), title: z.string(), geometry: geometrySchema, props: propsSchema }),
  ),
  refused: z.array(rowFaultSchema),
  fault: faultSchema.nullable(),
});
export type Preview = z.infer<typeof previewSchema>;

export const coordinateSystemSchema = z.object({ epsg: z.int(), name: z.string() });
export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;
