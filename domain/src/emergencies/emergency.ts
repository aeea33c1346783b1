import { z } from 'zod';
import { canDispatch, type Viewer } from '../accounts/roles';
import { fixSchema } from '../geometry/fix';
import { idSchema, instantSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

/** An emergency as its caller's phone knows it. The phone sends all of it after each change. */
export const emergencyCallSchema = z.object({
  raisedAt: instantSchema,
  fix: fixSchema.nullable().default(null),
  isCancelled: z.boolean().default(false),
});
export type EmergencyCall = z.infer<typeof emergencyCallSchema>;

export const emergencySchema = z.object({
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  departmentId: idSchema,
  raisedAt: instantSchema,
  /** Null while the phone has none, and once the emergency is over. */
  fix: fixSchema.nullable(),
  acknowledgedBy: z.array(z.object({ id: idSchema, displayName: z.string() })),
  endedAt: instantSchema.nullable(),
});
export type Emergency = z.infer<typeof emergencySchema>;

/** Holds only those that are not over. */
export const emergencyRecords: RecordKind<Emergency> = { name: 'emergency' };

/** Their dispatchers too, as the caller's phone may be lost or broken. */
export function canEndEmergency(viewer: Viewer, { userId, departmentId }: Emergency): boolean {
  return viewer.id === userId || (canDispatch(viewer) && viewer.departmentId === departmentId);
}

export function hasAcknowledged(viewer: Viewer, { acknowledgedBy }: Emergency): boolean {
  return acknowledgedBy.some(({ id }) => id === viewer.id);
}
