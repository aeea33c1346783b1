import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export function insertIcon(
  tx: Transaction,
  departmentId: string,
  png: Buffer,
): Promise<{ id: string }> {
  return tx.one(sql`
    insert into icons (department_id, png, created_at) values (${departmentId}, ${png}, ${tx.now})
    returning id`);
}

export function findIcon(
  db: Queryable,
  id: string,
): Promise<{ departmentId: string; png: Buffer } | undefined> {
  return db.first(sql`select department_id, png from icons where id = ${id}`);
}

/** An icon is uploaded before its type is saved, so a new one is spared for a week. */
export async function pruneUnusedIcons(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`
    delete from icons
    where created_at < ${now}::timestamptz - interval '7 days'
      and not exists (select from object_types where icon_key = icons.id::text)`);
}
