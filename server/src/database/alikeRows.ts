import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows } from './database';

/**
 * Records as rows of a table's type, for a `from` clause. Parsing JSON is a large part of a bulk
 * write, so only the first is sent whole, and of each record what differs from it.
 */
export function alikeRows<Row extends object>(table: Sql, records: Row[]): Sql {
  const first: Partial<Row> = records[0] ?? {};
  const differences = records.map((record) => {
    const difference: Record<string, unknown> = {};
    for (const key in first) if (record[key] === undefined) difference[key] = null;
    for (const key in record) if (record[key] !== first[key]) difference[key] = record[key] ?? null;
    return difference;
  });
  return sql`
    json_populate_recordset(
      json_populate_record(null::${table}, ${toJsonRows([first])}::json -> 0),
      ${toJsonRows(differences)})`;
}
