import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { idSchema, instantSchema } from '../input/fields';

export const reachStatusSchema = z.enum(['acknowledged', 'delivered', 'not_reached']);
export type ReachStatus = z.infer<typeof reachStatusSchema>;

export const personInRangeSchema = latLngSchema.extend({
  id: idSchema,
  displayName: z.string(),
  departmentId: idSchema,
  status: reachStatusSchema,
  distanceM: z.number(),
  isInZone: z.boolean(),
  /** When they were last seen there. */
  recordedAt: instantSchema,
});
export type PersonInRange = z.infer<typeof personInRangeSchema>;
