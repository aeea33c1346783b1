import { z } from 'zod';
import type { AlertKind, SharedAlert } from './alert';

export const pushDeviceSchema = z.object({
  token: z.string('Give the token from APNs or FCM.').min(1).max(1024),
  platform: z.enum(['ios', 'android'], 'Choose ios or android.'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const pushStatusSchema = z.object({ hasGateway: z.boolean() });
export type PushStatus = z.infer<typeof pushStatusSchema>;

/** What travels with a notification, pushed or local. */
export const pushDataSchema = z.object({
  /** The route in the app that a tap opens. */
  link: z.string().regex(/^\/(?!\/)/),
  /** Notifications with one tag replace each other. */
  tag: z.string(),
  urgent: z.boolean(),
  alertId: z.string().optional(),
  alertKind: z.string().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

/** The ids of Android's notification channels. */
export const channels = { urgent: 'hazards', ordinary: 'updates' } as const;

export function channelOf({ urgent }: PushData): string {
  return urgent ? channels.urgent : channels.ordinary;
}

// Several of these can share a subject, and none outdates another or a warning.
const UNRELATED_KINDS: AlertKind[] = ['task', 'sensor', 'connector'];

/** Most alerts are tagged by their subject, so that the newest word on it stands alone. */
export function pushDataOf({
  id,
  kind,
  refId,
  link,
  urgent,
}: Omit<SharedAlert, 'text' | 'lat' | 'lng'>): PushData {
  const tag = refId && !UNRELATED_KINDS.includes(kind) ? refId : id;
  return { link: link ?? '/alerts', tag, urgent, alertId: id, alertKind: kind };
}
