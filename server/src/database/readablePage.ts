import type { ListQuery } from '@muster/domain/input/list';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from './database';
import { requireCursorRow } from './paging';

interface Listing {
  table: Sql;
  columns: Sql;
  /** Together they are unique, and an index holds them in this order. */
  keys: string[];
  /** True of the caller's rows. Another index can find those. */
  isReadable: Sql;
  /** The value that each of these columns must have, unless it is undefined. */
  filters?: Record<string, string | boolean | undefined>;
}

const PAGES_TO_SKIM = 20;

/**
 * A page of the rows that the caller may read, highest keys first. Give the rows to `toList`.
 *
 * No index both searches a list of readers and keeps an order, and the planner tends to choose the
 * order, which walks the whole table for someone who may read little of it. So only the first few
 * pages' worth is walked. If that leaves the page short, the caller's rows are found and then sorted.
 */
export async function readablePage<Row>(
  db: Queryable,
  { table, columns, keys, isReadable, filters = {} }: Listing,
  query: ListQuery,
): Promise<Row[]> {
  await requireCursorRow(db, query, table, isReadable);

  const { cursor, limit } = query;
  const key = raw(keys.join());
  const order = raw(keys.map((name) => `${name} desc`).join());
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${raw(column)} = ${value}`);
  if (cursor) conditions.push(sql`(${key}) < (select ${key} from ${table} where id = ${cursor})`);
  const candidates = sql`select * from ${table} where ${join([sql`true`, ...conditions], ' and ')}`;

  const skimmed = await db.all<Row>(sql`
    select ${columns} from (${candidates} order by ${order} limit ${PAGES_TO_SKIM * limit}) as latest
    where ${isReadable} order by ${order} limit ${limit + 1}`);
  if (skimmed.length > limit) return skimmed;

  return db.all(sql`
    with readable as materialized (${candidates} and ${isReadable})
    select ${columns} from readable order by ${order} limit ${limit + 1}`);
}
