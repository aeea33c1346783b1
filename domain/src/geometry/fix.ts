import { z } from 'zod';
import { instantSchema } from '../input/fields';
import { latLngSchema } from './schema';

/** One reading of where a phone is. */
export const fixSchema = latLngSchema.extend({
  accuracyM: z.number().min(0),
  heading: z.number().min(0).max(360).nullable().default(null),
  recordedAt: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;
