import type { Audience, View } from '@muster/domain/sync/audience';
import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export interface Publication<Shape> {
  id: string;
  views: View<Shape>[];
  /** Comes in the very first page of a new copy. For the few records a phone cannot wait for. */
  urgent?: boolean;
}

async function logChanges(tx: Transaction, kind: string, write: Sql): Promise<void> {
  await tx.run(sql`
    with changed as (${write})
    insert into uncommitted_changes (kind, records)
    select ${kind}, json_agg(changed) from changed having count(*) > 0`);
}

/**
 * Puts records on the phones of their audiences, and takes them off the phones of former ones.
 * An unchanged record sends nothing. Hold the lock on the record's own row while publishing it.
 */
export async function publish<Shape extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Shape>,
  publications: Publication<Shape>[],
): Promise<void> {
  if (publications.length === 0) return;
  const rows = publications.map(({ id, views, urgent = false }) => ({
    id,
    urgent,
    audiences: views.flatMap((view) => view.audiences),
    viewAudiences: views.map((view) => view.audiences),
    viewRecords: views.map((view) => view.record),
  }));
  await logChanges(
    tx,
    kind.name,
    sql`
      insert into published (kind, id, audiences, view_audiences, view_records, urgent)
      select ${kind.name}, id, audiences, view_audiences, view_records, urgent
      from json_to_recordset(${toJsonRows(rows)})
        as given (id uuid, audiences text[], view_audiences json, view_records json[], urgent boolean)
      on conflict (kind, id) do update set
        former_audiences = published.audiences, audiences = excluded.audiences,
        view_audiences = excluded.view_audiences, view_records = excluded.view_records,
        urgent = excluded.urgent
      where published.view_audiences::text <> excluded.view_audiences::text
        or published.view_records::text[] <> excluded.view_records::text[]
      returning id, audiences || former_audiences as audiences`,
  );
}

/** Publishes one record that all of its audiences see alike. */
export function publishTo<Shape extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Shape>,
  record: Shape,
  audiences: Audience[],
): Promise<void> {
  return publish(tx, kind, [{ id: record.id, views: [{ audiences, record }] }]);
}

export async function unpublish(
  tx: Transaction,
  kind: RecordKind<SyncedRecord>,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await logChanges(
    tx,
    kind.name,
    sql`delete from published where kind = ${kind.name} and id = any(${ids}) returning id, audiences`,
  );
}
