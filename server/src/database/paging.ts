import type { ListQuery } from '@muster/domain/input/list';
import sql, { type Sql } from 'sql-template-tag';

/** The last condition of a `where`, and all that follows it. Give the rows to `toList`. */
export function pageById({ cursor, limit }: ListQuery): Sql {
  return sql`${cursor ? sql`id > ${cursor}` : sql`true`} order by id limit ${limit + 1}`;
}
