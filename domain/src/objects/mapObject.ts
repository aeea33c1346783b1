import { z } from 'zod';
import { boundsTextSchema } from '../geometry/bounds';
import { geometrySchema } from '../geometry/schema';
import { idSchema, instantSchema, notesSchema, titleSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import { limits } from '../limits';
import { propsSchema } from '../objectTypes/fields';
import type { RecordKind } from '../sync/feed';
import { documentSchema, photoSchema } from './attachment';
import { fieldNoteSchema } from './fieldNote';

export const visibilitySchema = z.enum(['department', 'shared', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const sharedWithSchema = z.array(idSchema).max(limits.sharedDepartments);

export const hazardRadiusSchema = z
  .int(`Enter whole metres, from 0 to ${limits.hazardRadiusM.toLocaleString('en-US')}.`)
  .min(0)
  .max(limits.hazardRadiusM);

export const editableSchema = z.object({
  typeId: idSchema,
  title: titleSchema,
  notes: notesSchema,
  geometry: geometrySchema,
  props: propsSchema,
  visibility: visibilitySchema,
  sharedWith: sharedWithSchema,
  isHazard: z.boolean(),
  hazardRadiusM: hazardRadiusSchema,
  hazardExpiresAt: instantSchema.nullable(),
});
export type Editable = z.infer<typeof editableSchema>;

/** An object as its owner, and the departments it is shared with, see it. */
const wholeObjectSchema = editableSchema.extend({
  id: idSchema,
  ownerDeptId: idSchema,
  source: z.enum(['user', 'connector']),
  connectorId: idSchema.nullable(),
  /** A resident's report that staff have not confirmed. */
  unverified: z.boolean(),
  /** The keys of `props` that the public may see. Null means all of them. */
  publicProps: z.array(z.string()).nullable(),
  createdBy: idSchema.nullable(),
  createdByName: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  // Each of these lists is oldest first, and absent when empty.
  photos: z.array(photoSchema).optional(),
  documents: z.array(documentSchema).optional(),
  /** The latest few. */
  fieldNotes: z.array(fieldNoteSchema).optional(),
});
export type WholeObject = z.infer<typeof wholeObjectSchema>;

/** An object as any viewer gets it: the public view lacks the internal fields. */
export const mapObjectSchema = wholeObjectSchema.partial({
  sharedWith: true,
  publicProps: true,
  createdBy: true,
  createdByName: true,
});
export type MapObject = z.infer<typeof mapObjectSchema>;

export const newObjectSchema = editableSchema
  .partial()
  .extend(editableSchema.pick({ typeId: true, title: true, geometry: true }).shape)
  .extend({ id: idSchema.optional() });
export type NewObject = z.infer<typeof newObjectSchema>;

/** `props` merges key by key, and a null value removes its key. */
const objectChangeSchema = editableSchema.partial();
export type ObjectChange = z.infer<typeof objectChangeSchema>;

export const objectEditSchema = objectChangeSchema.extend({
  /** The `updatedAt` that the editor saw. Whoever has changed the same field since gets a notice. */
  basedOn: instantSchema.optional(),
});
export type ObjectEdit = z.infer<typeof objectEditSchema>;

export const objectQuerySchema = listQuerySchema.extend({ bbox: boundsTextSchema.optional() });
export type ObjectQuery = z.infer<typeof objectQuerySchema>;

export const objectRecords: RecordKind<MapObject> = { name: 'object' };
