import { z } from 'zod';
import { geometrySchema } from '../geometry/schema';
import { idSchema, instantSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import { sharedWithSchema, visibilitySchema } from '../objects/mapObject';
import { faultSchema, rowFaultSchema } from '../sources/faults';
import { fieldMapSchema } from '../sources/fieldMap';

const fileMappingSchema = fieldMapSchema.pick({
  id: true,
  title: true,
  notes: true,
  lat: true,
  lng: true,
  location: true,
  recordsPath: true,
  epsg: true,
  publicFields: true,
});

export const newImportSchema = z.object({
  id: idSchema.optional(),
  typeId: idSchema,
  visibility: visibilitySchema.default('department'),
  sharedWith: sharedWithSchema.default([]),
  mapping: fileMappingSchema.default({}),
});
export type NewImport = z.infer<typeof newImportSchema>;

/** An uploaded file, which can be previewed any number of times before it is imported. */
export const importFileSchema = z.object({ id: idSchema, name: z.string() });
export type ImportFile = z.infer<typeof importFileSchema>;

export const refusedRowSchema = rowFaultSchema.extend({ id: z.string(), reason: z.string() });
export type RefusedRow = z.infer<typeof refusedRowSchema>;

export const refusalQuerySchema = listQuerySchema.extend({
  cursor: z.coerce.number().pipe(z.int32()).default(0),
});
export type RefusalQuery = z.infer<typeof refusalQuerySchema>;

export const importSummarySchema = z.object({
  id: idSchema,
  typeId: idSchema,
  fileName: z.string(),
  createdAt: instantSchema,
  state: z.enum(['running', 'done', 'failed']),
  /** The file's records. Null until it has been read. */
  total: z.int().nullable(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refusedCount: z.int(),
  fault: faultSchema.nullable(),
  undo: z.enum(['running', 'done']).nullable(),
  /** The objects that undoing removed or put back, and those that it left alone. */
  undone: z.int(),
  spared: z.int(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importSchema = importSummarySchema.extend({
  /** The first 5,000, once the import has ended. `GET /imports/:id/refusals` pages all. */
  refused: z.array(refusedRowSchema),
  message: z.string().optional(),
  /** The box around the first of the objects that it added. */
  extent: geometrySchema.nullable(),
});
export type Import = z.infer<typeof importSchema>;
