import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, toSnakeCase } from './database';

/**
 * Records as rows of a table's type, for a `from` clause. Parsing JSON is a large part of a bulk
 * write, so only the first is sent whole, and of the others just the fields that vary.
 */
export function alikeRows<Row extends object>(table: Sql, records: Row[]): Sql {
  const first: Partial<Row> = records[0] ?? {};
  const varying = (Object.keys(first) as (keyof Row & string)[])
    .filter((key) => records.some((record) => record[key] !== first[key]))
    .map((key) => ({ key, column: toSnakeCase(key) }));
  const rows = records.map((record) => {
    const row: Record<string, unknown> = {};
    for (const { key, column } of varying) row[column] = record[key] ?? null;
    return row;
  });
  return sql`
    json_populate_recordset(
      json_populate_record(null::${table}, ${toJsonRows([first])}::json -> 0),
      ${JSON.stringify(rows)})`;
}
