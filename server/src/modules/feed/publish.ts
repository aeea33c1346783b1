import type { Geometry } from '@muster/domain/geometry/schema';
import type { Audience, View } from '@muster/domain/sync/audience';
import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import sql, { type Sql } from 'sql-template-tag';
import { prepared } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export interface Publication<Shape> {
  id: string;
  views: View<Shape>[];
  /** Comes in the very first page of a new copy. For the few records a phone cannot wait for. */
  urgent?: boolean;
  /** For a record that is looked up by place. Left out, the record stays where it was. */
  geometry?: Geometry;
}

/** Logs a change for each row that a write returns. */
function logged(kind: RecordKind<SyncedRecord>, write: Sql): Sql {
  return sql`
    with changed as (${write})
    insert into uncommitted_changes (kind, record_ids, audiences)
    select ${kind.name}, array_agg(id), array_agg(audiences::text) from changed having count(*) > 0`;
}

function lineOf({ id, views, urgent = false, geometry }: Publication<SyncedRecord>): string {
  const audiences = views.map((view) => view.audiences);
  return [
    id,
    urgent,
    audiences.flat().join(),
    JSON.stringify(audiences),
    geometry ? JSON.stringify(geometry) : '',
    ...views.map(({ record }) => JSON.stringify(record)),
  ].join('\t');
}

/**
 * Inside a list, each record's JSON would be escaped and then parsed several times over. So records
 * are sent a line each, with tabs between their cells: JSON text holds neither character.
 */
function insertion(kind: RecordKind<SyncedRecord>, publications: Publication<SyncedRecord>[]): Sql {
  return sql`
    insert into published (kind, id, urgent, audiences, view_audiences, shape, view_records)
    select ${kind.name}, cell[1]::uuid, cell[2]::boolean, string_to_array(cell[3], ','), cell[4]::json,
      st_force2d(st_geomfromgeojson(nullif(cell[5], ''))), cell[6:]
    from (
      select string_to_array(string_to_table(${publications.map(lineOf).join('\n')}, ${'\n'}), ${'\t'})
    ) as sent (cell)`;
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
  const write = sql`
    ${insertion(kind, publications)}
    on conflict (kind, id) do update set
      former_audiences = published.audiences, audiences = excluded.audiences,
      view_audiences = excluded.view_audiences, view_records = excluded.view_records,
      urgent = excluded.urgent, shape = coalesce(excluded.shape, published.shape)
    where published.view_audiences::text <> excluded.view_audiences::text
      or published.view_records <> excluded.view_records
    returning id, audiences || former_audiences as audiences`;
  await tx.run(prepared('publish', logged(kind, write)));
}

/** A quicker `publish`, for records that were only just made. */
export async function publishNew<Shape extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Shape>,
  publications: Publication<Shape>[],
): Promise<void> {
  const write = sql`${insertion(kind, publications)} returning id, audiences`;
  await tx.run(prepared('publish new', logged(kind, write)));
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
  const write = sql`delete from published where kind = ${kind.name} and id = any(${ids}) returning id, audiences`;
  await tx.run(logged(kind, write));
}
