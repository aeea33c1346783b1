import sql, { type Sql } from 'sql-template-tag';
import { alikeRows } from '../../database/alikeRows';
import { prepared, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export interface SourceRow {
  key: string;
  objectId: string | null;
  content: string;
  stamp: string;
  firstSeenAt: string;
  keepUntil: string | null;
}

/** `isLive` is false once its object is deleted or hidden. */
export type KnownRecord = SourceRow & { isLive: boolean };

const rowColumns = sql`key, object_id, content, stamp, first_seen_at, keep_until`;

// Each lookup is a lateral join with a limit, which keeps it on its index. During a large import
// the table's statistics are far behind, and a plain join would scan the scope for every chunk.
export function findKnownRecords(
  db: Queryable,
  scopeId: string,
  keys: string[],
  contents: string[] = [],
): Promise<KnownRecord[]> {
  return db.all(sql`
    with by_key as (
      select found.* from unnest(${keys}::text[]) as wanted, lateral (
        select * from source_records where key = wanted and scope_id = ${scopeId} limit 1) as found
    ), by_content as (
      select found.* from unnest(${contents}::text[]) as wanted, lateral (
        select * from source_records where content = wanted and scope_id = ${scopeId} limit 1) as found
    )
    select ${rowColumns},
      coalesce((select deleted_at is null from objects where id = object_id), false) as is_live
    from (table by_key union table by_content) as known`);
}

export async function hasPresentRecords(db: Queryable, scopeId: string): Promise<boolean> {
  return Boolean(
    await db.first(sql`
      select key from source_records where scope_id = ${scopeId} and gone_at is null limit 1`),
  );
}

function insertion(scopeId: string, rows: SourceRow[]): Sql {
  return sql`
    insert into source_records (scope_id, ${rowColumns})
    select ${scopeId}, ${rowColumns} from ${alikeRows(sql`source_records`, rows)}`;
}

/** A quicker `saveSourceRows`, for keys that are sure to be new. */
export async function insertSourceRows(
  tx: Transaction,
  scopeId: string,
  rows: SourceRow[],
): Promise<void> {
  await tx.run(prepared('insert source rows', insertion(scopeId, rows)));
}

export async function saveSourceRows(
  tx: Transaction,
  scopeId: string,
  rows: SourceRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await tx.run(sql`
    ${insertion(scopeId, rows)}
    on conflict (scope_id, key) do update set
      object_id = excluded.object_id, content = excluded.content, stamp = excluded.stamp,
      keep_until = excluded.keep_until, gone_at = null`);
}

export async function forgetKeys(tx: Transaction, scopeId: string, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.run(sql`delete from source_records where scope_id = ${scopeId} and key = any(${keys})`);
}

export async function forgetScope(tx: Transaction, scopeId: string): Promise<void> {
  await tx.run(sql`delete from source_records where scope_id = ${scopeId}`);
}

export type PresentRecord = Pick<SourceRow, 'key' | 'objectId' | 'keepUntil'>;

export function listPresentRecords(db: Queryable, scopeId: string): Promise<PresentRecord[]> {
  return db.all(sql`
    select key, object_id, keep_until from source_records
    where scope_id = ${scopeId} and gone_at is null`);
}

export async function markGone(tx: Transaction, scopeId: string, keys: string[]): Promise<void> {
  await tx.run(sql`
    update source_records set gone_at = ${tx.now} where scope_id = ${scopeId} and key = any(${keys})`);
}

export async function forgetGoneBefore(db: Queryable, cutoff: Date): Promise<void> {
  await db.run(sql`delete from source_records where gone_at < ${cutoff}`);
}

/** The next reading of the source writes these records again, even if they are unchanged. */
export async function clearStamps(tx: Transaction, scopeId: string, keys: string[]): Promise<void> {
  await tx.run(sql`
    update source_records set stamp = '' where scope_id = ${scopeId} and key = any(${keys})`);
}
