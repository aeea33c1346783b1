import { z } from 'zod';
import { geometrySchema } from '../geometry/schema';
import { idSchema, instantSchema, notesSchema, titleSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';
import { ALERT_LIFE_MS } from './alert';

export const newPublicAlertSchema = z.object({
  id: idSchema.optional(),
  title: titleSchema,
  message: notesSchema.min(1, 'Say what people should do.'),
  area: geometrySchema.refine(({ type }) => type.endsWith('Polygon'), 'Draw an area.'),
  expiresAt: instantSchema,
});
export type NewPublicAlert = z.infer<typeof newPublicAlertSchema>;

export const publicAlertSchema = newPublicAlertSchema.extend({
  id: idSchema,
  orgId: idSchema,
  departmentId: idSchema,
  /** Its entry in the Alerts feed. */
  alertId: idSchema,
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type PublicAlert = z.infer<typeof publicAlertSchema>;

export const publicAlertRecords: RecordKind<PublicAlert> = { name: 'publicAlert' };

export function expiryProblem(expiresAt: string, now: number): string | undefined {
  const lifeMs = Date.parse(expiresAt) - now;
  return lifeMs > 0 && lifeMs <= ALERT_LIFE_MS ? undefined : 'Choose a time in the next 7 days.';
}

/** Goes by the time too, as an offline phone does not hear that an alert has ended. */
export function isInForce({ endedAt, expiresAt }: PublicAlert, now: number): boolean {
  return endedAt === null && Date.parse(expiresAt) > now;
}
