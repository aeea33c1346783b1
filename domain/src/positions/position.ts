import { z } from 'zod';
import { fixSchema } from '../geometry/fix';
import { idSchema } from '../input/fields';
import type { ClientEvent, ServerEvent } from '../socket';
import { MINUTE_MS } from '../time';

export const subjectKindSchema = z.enum(['person', 'vehicle', 'drone']);
export type SubjectKind = z.infer<typeof subjectKindSchema>;

/** Only a subject's latest position is kept, so `id` and `subjectId` are the same. */
export const livePositionSchema = fixSchema.extend({
  id: idSchema,
  subjectId: idSchema,
  subjectKind: subjectKindSchema,
  label: z.string(),
  departmentId: idSchema,
  connectorId: idSchema.nullable(),
});
export type LivePosition = z.infer<typeof livePositionSchema>;

/** One whole record for each move. A socket whose handshake asks for `frames` gets none. */
export const positionUpdateEvent: ServerEvent<LivePosition> = { name: 'position:update' };

export const reportPositionEvent: ClientEvent<typeof fixSchema, LivePosition> = {
  name: 'position:update',
  schema: fixSchema,
};

export const STALE_AFTER_MS = 5 * MINUTE_MS;

export function isStale(recordedAt: string, now: number): boolean {
  return now - Date.parse(recordedAt) > STALE_AFTER_MS;
}

/** A time in the future counts as now. The result is in UTC, so such times compare as text. */
export function noLaterThan(now: Date, instant: string): string {
  return new Date(Math.max(0, Math.min(Date.parse(instant), now.getTime()))).toISOString();
}
