import type { Viewer } from '@muster/domain/accounts/roles';
import type { AlertReading, SharedAlert } from '@muster/domain/alerts/alert';
import type { ListQuery } from '@muster/domain/input/list';
import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';

export type AlertRow = SharedAlert & { audiences: Audience[] };

/** Clients choose ids, so records of two kinds may have the same one. */
export type RefKind =
  'object' | 'incident' | 'task' | 'channel' | 'emergency' | 'publicAlert' | 'connector';

const sharedColumns = sql`id, kind, text, lat, lng, ref_id, link, urgent, created_at`;
const rowColumns = sql`${sharedColumns}, audiences`;

/** An alert that exists keeps its subject, its time and its place in the list. */
export function saveAlerts(
  tx: Transaction,
  alerts: (AlertRow & { refKind?: RefKind })[],
): Promise<AlertRow[]> {
  return tx.all(sql`
    insert into alerts (${rowColumns}, ref_kind)
    select ${rowColumns}, ref_kind from json_populate_recordset(null::alerts, ${toJsonRows(alerts)})
    on conflict (id) do update set
      text = excluded.text, lat = excluded.lat, lng = excluded.lng, link = excluded.link,
      urgent = excluded.urgent, audiences = excluded.audiences
    returning ${rowColumns}`);
}

export function findAlerts(db: Queryable, ids: string[]): Promise<AlertRow[]> {
  return db.all(sql`select ${rowColumns} from alerts where id = any(${ids}) order by seq`);
}

export function lockAlertsAbout(
  tx: Transaction,
  refKind: RefKind,
  refIds: string[],
): Promise<AlertRow[]> {
  return tx.all(sql`
    select ${rowColumns} from alerts where ref_kind = ${refKind} and ref_id = any(${refIds})
    order by id for update`);
}

export function lockAlertsFor(tx: Transaction, recipient: Audience): Promise<AlertRow[]> {
  return tx.all(sql`
    select ${rowColumns} from alerts where audiences && ${[recipient]} order by id for update`);
}

export function listAlertsOf(
  db: Queryable,
  viewer: Viewer,
  query: ListQuery,
): Promise<(SharedAlert & { isRead: boolean })[]> {
  const readIds = sql`select unnest(alert_ids) from alert_readings where user_id = ${viewer.id}`;
  const listing = {
    table: sql`alerts`,
    columns: sql`${sharedColumns}, id in (${readIds}) as is_read`,
    keys: ['created_at', 'seq'],
    isReadable: sql`audiences && ${audiencesOf(viewer)}`,
  };
  return readablePage(db, listing, query);
}

export async function deleteAlerts(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length > 0) await tx.run(sql`delete from alerts where id = any(${ids})`);
}

/** False if its id is taken. */
export async function insertReading(
  tx: Transaction,
  userId: string,
  { id, alertIds }: AlertReading,
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into alert_readings (id, user_id, alert_ids, read_at)
    values (${id}, ${userId}, ${alertIds}, ${tx.now})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

export async function deleteAlertsBefore(tx: Transaction, cutoff: Date): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    sql`delete from alerts where created_at < ${cutoff} returning id`,
  );
  return rows.map(({ id }) => id);
}

export async function deleteReadingsBefore(tx: Transaction, cutoff: Date): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    sql`delete from alert_readings where read_at < ${cutoff} returning id`,
  );
  return rows.map(({ id }) => id);
}
