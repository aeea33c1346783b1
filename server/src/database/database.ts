import type pg from 'pg';
import type { Sql } from 'sql-template-tag';

export type Query = Pick<Sql, 'text' | 'values'> & { name?: string };

/** Has each connection plan a query once. For one whose best plan never depends on its values. */
export function prepared(name: string, { text, values }: Sql): Query {
  return { name, text, values };
}

/** Rows come back with camelCase keys, instants as ISO text and counts as numbers. */
export interface Queryable {
  all: <Row>(query: Query) => Promise<Row[]>;
  first: <Row>(query: Query) => Promise<Row | undefined>;
  /** For a query that always returns a row. */
  one: <Row>(query: Query) => Promise<Row>;
  run: (query: Query) => Promise<void>;
}

function toCamelCase(column: string): string {
  return column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

// An import converts the same few keys for each of its thousands of rows.
const columnNames = new Map<string, string>();

export function toSnakeCase(key: string): string {
  const name =
    columnNames.get(key) ?? key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  columnNames.set(key, name);
  return name;
}

/** Records as JSON with column names for keys, which `json_populate_recordset` turns into rows. */
export function toJsonRows(records: object[]): string {
  const rows = records.map((record) => {
    const row: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(record)) row[toSnakeCase(key)] = value;
    return row;
  });
  return JSON.stringify(rows);
}

export function queryableOn(connection: pg.Pool | pg.PoolClient): Queryable {
  async function all<Row>({ name, text, values }: Query): Promise<Row[]> {
    const { fields, rows } = await connection.query<unknown[]>({
      name,
      text,
      values,
      rowMode: 'array',
    });
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  }

  async function first<Row>(query: Query): Promise<Row | undefined> {
    return (await all<Row>(query))[0];
  }

  async function one<Row>(query: Query): Promise<Row> {
    const row = await first<Row>(query);
    if (!row) throw new Error(`Expected a row from: ${query.text}`);
    return row;
  }

  async function run(query: Query): Promise<void> {
    await all(query);
  }

  return { all, first, one, run };
}
