import type { Audience, View } from '@muster/domain/sync/audience';
import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import sql, { type Sql } from 'sql-template-tag';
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
    views,
    urgent,
    audiences: views.flatMap((view) => view.audiences),
  }));
  await logChanges(
    tx,
    kind.name,
    sql`
      insert into published (kind, id, audiences, views, urgent)
      select ${kind.name}, id, audiences, views, urgent
      from json_to_recordset(${JSON.stringify(rows)})
        as given (id uuid, audiences text[], views json, urgent boolean)
      on conflict (kind, id) do update set
        former_audiences = published.audiences, audiences = excluded.audiences,
        views = excluded.views, urgent = excluded.urgent
      where published.views::text <> excluded.views::text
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
