import type { Geometry } from '@muster/domain/geometry/schema';
import type { ImportSummary, RefusalQuery } from '@muster/domain/imports/import';
import type { ListQuery } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { objectRecords } from '@muster/domain/objects/mapObject';
import type { Sharing } from '@muster/domain/objects/visibility';
import type { Fault, RowFault } from '@muster/domain/sources/faults';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export interface ImportOrder extends Omit<Sharing, 'ownerDeptId'> {
  id: string;
  departmentId: string;
  typeId: string;
  fileId: string;
  fileName: string;
  mapping: FieldMap;
  createdBy: string | null;
  createdAt: string;
}

const orderColumns = sql`
  id, department_id, type_id, file_id, file_name, mapping, visibility, shared_with, created_by,
  created_at`;

/** False when the id exists. */
export async function insertImport(tx: Transaction, order: ImportOrder): Promise<boolean> {
  // Turns go by `seq`, so a later import must not commit, and start, before an earlier one shows.
  await tx.run(sql`select pg_advisory_xact_lock(hashtext(${order.typeId}))`);
  const inserted = await tx.first(sql`
    insert into imports (${orderColumns})
    select ${orderColumns} from json_populate_recordset(null::imports, ${toJsonRows([order])})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

/** Imports of one type take turns, or two copies of a file would each add its rows. */
export function findRunningImport(
  db: Queryable,
  id: string,
): Promise<(ImportOrder & { mustWait: boolean }) | undefined> {
  return db.first(sql`
    select ${orderColumns}, exists (
      select from imports as other
      where other.type_id = imports.type_id
        and (other.state = 'running' and other.seq < imports.seq or other.undo = 'running')
    ) as must_wait
    from imports where id = ${id} and state = 'running'`);
}

export async function setTotal(db: Queryable, id: string, total: number): Promise<void> {
  await db.run(sql`update imports set total = ${total} where id = ${id}`);
}

export async function endImport(tx: Transaction, id: string, fault: Fault | null): Promise<void> {
  await tx.run(sql`
    update imports set state = ${fault ? 'failed' : 'done'}, fault = ${fault} where id = ${id}`);
}

function summaries(db: Queryable, condition: Sql, limit: number): Promise<ImportSummary[]> {
  return db.all(sql`
    select id, type_id, file_name, created_at, state, total, fault, undo, counts.*
    from imports, lateral (
      select coalesce(sum(created), 0) as created, coalesce(sum(updated), 0) as updated,
        coalesce(sum(unchanged), 0) as unchanged, coalesce(sum(refused), 0) as refused_count,
        coalesce(sum(undone), 0) as undone, coalesce(sum(spared), 0) as spared
      from import_chunks where import_id = imports.id) as counts
    where ${condition} order by seq desc limit ${limit}`);
}

export async function findImport(
  db: Queryable,
  departmentId: string,
  id: string,
): Promise<ImportSummary | undefined> {
  return (await summaries(db, sql`id = ${id} and department_id = ${departmentId}`, 1))[0];
}

export function listImportsOf(
  db: Queryable,
  departmentId: string,
  { cursor, limit }: ListQuery,
): Promise<ImportSummary[]> {
  const older = cursor ? sql`seq < (select seq from imports where id = ${cursor})` : sql`true`;
  return summaries(db, sql`department_id = ${departmentId} and ${older}`, limit + 1);
}

export async function findExtent(db: Queryable, id: string): Promise<Geometry | null> {
  const { extent } = await db.one<{ extent: Geometry | null }>(sql`
    select st_asgeojson(st_extent(shape))::json as extent from published
    where kind = ${objectRecords.name} and id in (
      select unnest(created_ids) from import_chunks where import_id = ${id} limit ${limits.pageSize})`);
  return extent;
}

export async function insertRefusals(
  tx: Transaction,
  id: string,
  refused: RowFault[],
): Promise<void> {
  if (refused.length === 0) return;
  await tx.run(sql`
    insert into import_refusals (import_id, "row", code, detail)
    select ${id}, "row", code, detail
    from json_populate_recordset(null::import_refusals, ${JSON.stringify(refused)})`);
}

export function listRefusalsOf(
  db: Queryable,
  id: string,
  { cursor, limit }: RefusalQuery,
): Promise<RowFault[]> {
  return db.all(sql`
    select "row", code, coalesce(detail, '') as detail from import_refusals
    where import_id = ${id} and "row" > ${cursor} order by "row" limit ${limit + 1}`);
}
