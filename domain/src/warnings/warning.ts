import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';
import { MINUTE_MS } from '../time';

export const QUIET_MS = 30 * MINUTE_MS;

/** What a phone tells the server of a warning. */
export const warningReportSchema = z.object({
  /** `zone` once the user has entered the danger zone, wherever they are now. */
  level: z.enum(['range', 'zone']),
  whereabouts: z.enum(['zone', 'range', 'away']),
  /** The user has been away since they acknowledged it. */
  hasLeft: z.boolean(),
  /** It rests on a fix worse than 100 m. */
  isApproximate: z.boolean(),
  firedAt: instantSchema,
  soundedAt: instantSchema,
  acknowledgedAt: instantSchema.nullable(),
});
export type WarningReport = z.infer<typeof warningReportSchema>;

export const warningSchema = warningReportSchema.extend({ id: idSchema, hazardId: idSchema });
/** One user's latest warning of one hazard. Its id is that of its alert. */
export type Warning = z.infer<typeof warningSchema>;

/** The server's own warning, which it keeps only for those who share their location. */
export type ServerWarning = Warning & { isDelivered: boolean };
export const warningRecords: RecordKind<ServerWarning> = { name: 'warning' };

export function acknowledge(warning: Warning, now: number): Warning {
  const hasLeft = warning.whereabouts === 'away';
  return { ...warning, acknowledgedAt: new Date(now).toISOString(), hasLeft };
}

export function isRecent({ firedAt }: WarningReport, now: number): boolean {
  return Math.abs(now - Date.parse(firedAt)) < QUIET_MS;
}

/** While a warning stands, being in range fires no other. */
export function stands(warning: WarningReport, now: number): boolean {
  return isRecent(warning, now) || (warning.acknowledgedAt !== null && !warning.hasLeft);
}
