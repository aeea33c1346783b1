import type { User } from '@muster/domain/accounts/user';
import {
  ALERT_LIFE_MS,
  alertReadingRecords,
  alertRecords,
  newAlertEvent,
  type Alert,
  type AlertKind,
  type AlertReading,
  type AlertText,
  type NewAlertReading,
} from '@muster/domain/alerts/alert';
import { pushDataOf } from '@muster/domain/alerts/push';
import type { LatLng } from '@muster/domain/geometry/schema';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import type { Translated } from '@muster/domain/language';
import { audience, type Audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { publishTo, unpublish } from '../feed/publish';
import { sendPush, type Push } from '../push/service';
import {
  deleteAlertsBefore,
  deleteReadingsBefore,
  findAlerts,
  insertReading,
  listAlertsOf,
  type AlertRow,
  type RefKind,
} from './queries';
import { storeAlerts } from './store';

export interface NewAlert {
  /** Raising an id again rewords that alert and sounds it anew. */
  id?: string;
  kind: AlertKind;
  to: Audience[];
  text: Translated<AlertText>;
  refId?: string;
  /** What `refId` names, if not an object. */
  refKind?: RefKind;
  link?: string;
  place?: LatLng | null;
  urgent?: boolean;
  /** For what happened before the server heard of it. */
  createdAt?: string;
}

interface Announcement {
  ids: string[];
  push: boolean;
}

export const announceAlertsJob: Job<Announcement> = { name: 'announce_alerts' };

function toRow(alert: NewAlert, now: Date): AlertRow & { refKind: RefKind } {
  return {
    id: alert.id ?? randomUUID(),
    kind: alert.kind,
    text: alert.text,
    lat: alert.place?.lat ?? null,
    lng: alert.place?.lng ?? null,
    refId: alert.refId ?? null,
    refKind: alert.refKind ?? 'object',
    link: alert.link ?? null,
    urgent: alert.urgent ?? false,
    audiences: [...new Set(alert.to)],
    createdAt: alert.createdAt ?? now.toISOString(),
  };
}

/** Puts alerts in their recipients' feeds and, once the transaction commits, pushes them. */
export async function raiseAlerts(
  tx: Transaction,
  alerts: NewAlert[],
  { push = true } = {},
): Promise<void> {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => toRow(alert, tx.now));
  await storeAlerts(tx, rows);
  await enqueue(tx, announceAlertsJob, { ids: rows.map(({ id }) => id), push });
}

export function raiseAlert(tx: Transaction, alert: NewAlert): Promise<void> {
  return raiseAlerts(tx, [alert]);
}

/** Alerts that read alike, as a hazard's do for all who are near it, leave as one push. */
function pushesFor(alerts: AlertRow[]): Push[] {
  const pushes = new Map<string, Push & { alertIds: string[] }>();
  for (const alert of alerts) {
    const { alertId, ...data } = pushDataOf(alert);
    const content = { ...data, text: alert.text };
    const key = JSON.stringify(content);
    const alike = pushes.get(key);
    pushes.set(key, {
      ...content,
      to: [...(alike?.to ?? []), ...alert.audiences],
      alertIds: [...(alike?.alertIds ?? []), alert.id],
      alertId: alike ? undefined : alertId,
    });
  }
  return [...pushes.values()];
}

export async function pushAlerts(tx: Transaction, alerts: AlertRow[]): Promise<void> {
  for (const push of pushesFor(alerts)) await sendPush(tx, push);
}

export async function announceAlerts(
  { db, realtime }: Context,
  { ids, push }: Announcement,
): Promise<void> {
  const alerts = await findAlerts(db, ids);
  if (push) await db.transaction((tx) => pushAlerts(tx, alerts));
  for (const { audiences, ...alert } of alerts) {
    realtime.emit(audiences, newAlertEvent, { ...alert, ...alert.text.en, readBy: [] });
  }
}

export async function listAlerts(
  db: Queryable,
  user: User,
  query: ListQuery,
): Promise<List<Alert>> {
  const alerts = (await listAlertsOf(db, user, query)).map(({ isRead, ...alert }) => ({
    ...alert,
    ...alert.text[user.language],
    readBy: isRead ? [user.id] : [],
  }));
  return toList(alerts, query.limit);
}

export async function markRead(
  tx: Transaction,
  user: User,
  { id = randomUUID(), alertIds }: NewAlertReading,
): Promise<AlertReading> {
  const reading = { id, alertIds };
  if (await insertReading(tx, user.id, reading)) {
    await publishTo(tx, alertReadingRecords, reading, [audience.user(user.id)]);
  }
  return reading;
}

export async function pruneAlerts(tx: Transaction): Promise<void> {
  const cutoff = new Date(tx.now.getTime() - ALERT_LIFE_MS);
  await unpublish(tx, alertRecords, await deleteAlertsBefore(tx, cutoff));
  await unpublish(tx, alertReadingRecords, await deleteReadingsBefore(tx, cutoff));
}
