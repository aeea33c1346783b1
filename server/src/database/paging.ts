import type { ListQuery } from '@muster/domain/input/list';
import sql, { type Sql } from 'sql-template-tag';
import { invalid } from '../refusals';
import type { Queryable } from './database';

/** The last condition of a `where`, and all that follows it. Give the rows to `toList`. */
export function pageById({ cursor, limit }: ListQuery): Sql {
  return sql`${cursor ? sql`id > ${cursor}` : sql`true`} order by id limit ${limit + 1}`;
}

/** For a list that is ordered by its cursor's row. Without that row, it would seem to have ended. */
export async function requireCursorRow(
  db: Queryable,
  { cursor }: ListQuery,
  table: Sql,
  isListed: Sql,
): Promise<void> {
  if (!cursor) return;
  const row = await db.first(sql`select id from ${table} where id = ${cursor} and ${isListed}`);
  if (!row) throw invalid({ cursor: 'This list has changed. Load it again from the start.' });
}
