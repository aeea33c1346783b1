import { z } from 'zod';
import { idSchema, nameSchema, notesSchema } from '../input/fields';
import { hazardRadiusSchema } from '../objects/mapObject';
import type { RecordKind } from '../sync/feed';
import { noFields, typeFieldsSchema } from './fields';

export const categorySchema = z.enum(['hazard', 'preplan', 'asset', 'event']);
export type Category = z.infer<typeof categorySchema>;

export const objectTypeSchema = z.object({
  id: idSchema,
  departmentId: idSchema,
  name: nameSchema,
  /** An uploaded icon's id, or a Phosphor name. A name that the phone lacks is drawn as a pin. */
  iconKey: z.string().regex(/^[a-z0-9-]{1,60}$/, 'Choose an icon.'),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Use a colour like #0B6E8A.'),
  /** Objects of a type in the hazard category start as hazards. */
  category: categorySchema,
  fields: typeFieldsSchema,
  /** The danger zone that a new hazard of this type starts with. */
  hazardRadiusM: hazardRadiusSchema,
  /** What a warning tells people to do when the hazard has no notes of its own. */
  hazardAdvice: notesSchema,
  residentsMayReport: z.boolean(),
  archived: z.boolean(),
});
export type ObjectType = z.infer<typeof objectTypeSchema>;

export const newObjectTypeSchema = objectTypeSchema
  .pick({ name: true, iconKey: true, color: true })
  .extend({
    id: idSchema.optional(),
    category: categorySchema.default('asset'),
    fields: typeFieldsSchema.default(noFields),
    hazardRadiusM: hazardRadiusSchema.default(100),
    hazardAdvice: notesSchema.default(''),
    residentsMayReport: z.boolean().default(false),
  });
export type NewObjectType = z.infer<typeof newObjectTypeSchema>;

export const objectTypeChangeSchema = objectTypeSchema
  .omit({ id: true, departmentId: true })
  .partial();
export type ObjectTypeChange = z.infer<typeof objectTypeChangeSchema>;

export const objectTypeRecords: RecordKind<ObjectType> = { name: 'objectType' };
