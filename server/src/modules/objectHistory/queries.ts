import type { User } from '@muster/domain/accounts/user';
import type { ListQuery } from '@muster/domain/input/list';
import type { HistoryEntry } from '@muster/domain/objects/history';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { newestFirst } from '../objects/newestFirst';

export interface NewEntry extends Partial<Pick<HistoryEntry, 'changes' | 'madeAt'>> {
  objectId: string;
  action: HistoryEntry['action'];
}

export async function insertHistory(
  tx: Transaction,
  actor: User | null,
  entries: NewEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await tx.run(sql`
    insert into object_history (object_id, action, changes, made_at, actor_id, actor_name)
    select
      object_id, action, coalesce(changes, '[]'), coalesce(made_at, ${tx.now}),
      ${actor?.id}, ${actor?.displayName}
    from json_populate_recordset(null::object_history, ${toJsonRows(entries)})`);
}

export function listEntries(
  db: Queryable,
  objectId: string,
  query: ListQuery,
): Promise<HistoryEntry[]> {
  return db.all(sql`
    select id, action, changes, actor_name, made_at
    ${newestFirst(sql`object_history`, objectId, query)}`);
}

/** Who last changed each field that has changed since an instant. */
export function listLastEditors(
  db: Queryable,
  objectId: string,
  since: string,
): Promise<{ field: string; key: string | null; actorId: string | null }[]> {
  return db.all(sql`
    select distinct on (field, key) field, key, actor_id
    from object_history, jsonb_to_recordset(changes) as changed (field text, key text)
    where object_id = ${objectId} and made_at > ${new Date(since)}
    order by field, key, seq desc`);
}

/** False, and nothing is saved, when the user has left the department that owns the object. */
export async function insertNotice(
  tx: Transaction,
  { id, objectId }: { id: string; objectId: string },
  { userId, editorId }: { userId: string; editorId: string },
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into edit_notices (id, user_id, editor_id, object_id)
    select ${id}, users.id, ${editorId}, objects.id
    from users join objects on owner_dept_id = department_id
    where users.id = ${userId} and objects.id = ${objectId} returning id`);
  return inserted !== undefined;
}

async function deleteNotices(tx: Transaction, which: Sql): Promise<string[]> {
  const deleted = await tx.all<{ id: string }>(sql`
    delete from edit_notices where ${which} returning id`);
  return deleted.map(({ id }) => id);
}

export function deleteOwnNotice(tx: Transaction, user: User, id: string): Promise<string[]> {
  return deleteNotices(tx, sql`id = ${id} and user_id = ${user.id}`);
}

export function deleteNoticesAbout(tx: Transaction, objectIds: string[]): Promise<string[]> {
  return deleteNotices(tx, sql`object_id = any(${objectIds})`);
}

export function deleteNoticesOfFormerDepartment(tx: Transaction, user: User): Promise<string[]> {
  return deleteNotices(
    tx,
    sql`user_id = ${user.id} and not exists (
      select from objects where objects.id = object_id and owner_dept_id = ${user.departmentId})`,
  );
}
