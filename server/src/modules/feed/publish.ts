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
    insert into uncommitted_changes (kind, record_ids, audiences)
    select ${kind}, array_agg(id), array_agg(audiences::text) from changed having count(*) > 0`);
}

/**
 * Inside a list, PostgreSQL would parse each record's JSON several times over. So records are sent
 * a line each, with tabs between their views: JSON text holds neither character.
 */
function rowsOf(publications: Publication<SyncedRecord>[]): Sql {
  const audiences = publications.map(({ views }) => views.map((view) => view.audiences));
  const lines = publications.map(({ views }) =>
    views.map(({ record }) => JSON.stringify(record)).join('\t'),
  );
  return sql`
    select id, urgent, string_to_array(audiences, ',') as audiences, view_audiences,
      string_to_array(coalesce(line, ''), ${'\t'})::json[] as view_records
    from unnest(
      ${publications.map(({ id }) => id)}::uuid[],
      ${publications.map(({ urgent = false }) => urgent)}::boolean[],
      ${audiences.map((byView) => byView.flat().join())}::text[],
      ${audiences.map((byView) => JSON.stringify(byView))}::json[],
      string_to_array(${lines.join('\n')}, ${'\n'})
    ) as sent (id, urgent, audiences, view_audiences, line)`;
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
  await logChanges(
    tx,
    kind.name,
    sql`
      insert into published (kind, id, audiences, view_audiences, view_records, urgent)
      select ${kind.name}, id, audiences, view_audiences, view_records, urgent
      from (${rowsOf(publications)}) as given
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
