import type { ListQuery } from '@muster/domain/input/list';
import sql, { type Sql } from 'sql-template-tag';

/** The `from` clause, and all that follows it, for a page of one object's rows. */
export function newestFirst(table: Sql, objectId: string, { cursor, limit }: ListQuery): Sql {
  const isOlder = cursor ? sql`seq < (select seq from ${table} where id = ${cursor})` : sql`true`;
  return sql`
    from ${table} where object_id = ${objectId} and ${isOlder}
    order by seq desc limit ${limit + 1}`;
}
