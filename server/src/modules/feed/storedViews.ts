import type { Audience, View } from '@muster/domain/sync/audience';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';

interface StoredViews {
  viewAudiences: Audience[][] | null;
  viewRecords: string | null;
}

// The driver reads one text far faster than an array of them.
export const viewColumns = sql`view_audiences, array_to_string(view_records, ',') as view_records`;

/** Runs a query that selects `viewColumns`, and puts each row's `views` together from them. */
export async function selectWithViews<Row extends { views: View<unknown>[] }>(
  db: Queryable,
  query: Sql,
): Promise<Row[]> {
  const rows = await db.all<Row & StoredViews>(query);
  for (const row of rows) {
    const records: unknown[] = JSON.parse(`[${row.viewRecords ?? ''}]`);
    row.views = (row.viewAudiences ?? []).map((audiences, at) => ({
      audiences,
      record: records[at],
    }));
  }
  return rows;
}
