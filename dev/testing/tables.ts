import type { Transaction } from '@muster/server/database/transaction';
import sql, { join, raw } from 'sql-template-tag';

/** Each table's rows, as JSON. */
export type Rows = Record<string, string>;

const KEPT_TABLES = ['migrations', 'spatial_ref_sys', 'changes', 'change_counter'];

async function listTables(tx: Transaction): Promise<string[]> {
  const tables = await tx.all<{ name: string }>(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${KEPT_TABLES})`);
  return tables.map(({ name }) => name);
}

export async function readRows(tx: Transaction): Promise<Rows> {
  const rows: Rows = {};
  for (const table of await listTables(tx)) {
    const { json } = await tx.one<{ json: string | null }>(
      sql`select json_agg(each_row)::text as json from ${raw(table)} as each_row`,
    );
    if (json) rows[table] = json;
  }
  return rows;
}

/** Leaves the database holding only these rows. */
export async function replaceRows(tx: Transaction, rows: Rows): Promise<void> {
  // Waits for a call that is still ending, which would otherwise deadlock with the deletes.
  await tx.run(sql`lock table channels in exclusive mode`);
  // Skips foreign keys and triggers, so the order does not matter.
  await tx.run(sql`set local session_replication_role = replica`);

  const tables = await listTables(tx);
  const deletions = tables.map((table) => raw(`no_${table} as (delete from ${table})`));
  await tx.run(sql`with ${join(deletions)} select`);
  for (const [table, json] of Object.entries(rows)) {
    await tx.run(sql`
      insert into ${raw(table)} overriding system value
      select * from json_populate_recordset(null::${raw(table)}, ${json})`);
  }
}
