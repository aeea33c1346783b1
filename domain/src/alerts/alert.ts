import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import { languageSchema } from '../language';
import { limits } from '../limits';
import type { ServerEvent } from '../socket';
import type { RecordKind } from '../sync/feed';
import { DAY_MS } from '../time';

export const ALERT_LIFE_MS = 7 * DAY_MS;

const alertKindSchema = z.enum([
  'proximity',
  'hazard',
  'sensor',
  'connector',
  'broadcast',
  'emergency',
  'incident',
  'task',
  'notice',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

const alertTextSchema = z.object({ title: z.string(), body: z.string() });
export type AlertText = z.infer<typeof alertTextSchema>;

const sharedAlertSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  text: z.record(languageSchema, alertTextSchema),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The record that the alert is about. */
  refId: idSchema.nullable(),
  /** The route in the app that shows that record. */
  link: z.string().nullable(),
  /** Sounds on the phone's urgent channel. */
  urgent: z.boolean(),
  createdAt: instantSchema,
});
/** An alert as all of its recipients share it. */
export type SharedAlert = z.infer<typeof sharedAlertSchema>;

export const alertSchema = sharedAlertSchema.extend({
  ...alertTextSchema.shape,
  /** Holds the caller once they have read it. Who else has is not theirs to know. */
  readBy: z.array(idSchema),
});
export type Alert = z.infer<typeof alertSchema>;

export const newAlertReadingSchema = z.object({
  id: idSchema.optional(),
  alertIds: z.array(idSchema).min(1).max(limits.pageSize),
});
export type NewAlertReading = z.infer<typeof newAlertReadingSchema>;

export const alertReadingSchema = z.object({ id: idSchema, alertIds: z.array(idSchema) });
/** Alerts that a user marked as read in one go. */
export type AlertReading = z.infer<typeof alertReadingSchema>;

export const alertRecords: RecordKind<SharedAlert> = { name: 'alert' };
export const alertReadingRecords: RecordKind<AlertReading> = { name: 'alertReading' };

/** Its `title` and `body` are in English, as one event serves all recipients. */
export const newAlertEvent: ServerEvent<Alert> = { name: 'alert:new' };
