import {
  auditActionsByTopic,
  auditActionSchema,
  type AuditEntry,
  type AuditQuery,
} from '@muster/domain/organizations/audit';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../database/database';

/** Newest first. It reads one page of each action, so a rare topic costs no more than a common one. */
export function listAuditEntries(
  db: Queryable,
  departmentId: string,
  { topic, cursor, limit }: AuditQuery,
): Promise<AuditEntry[]> {
  const actions = topic ? auditActionsByTopic[topic] : auditActionSchema.options;
  const older = cursor
    ? sql`and seq < (select seq from audit_entries where id = ${cursor})`
    : empty;
  return db.all(sql`
    select entry.id, entry.action, subject, role, department_ids, count, at,
      (select display_name from users where id = actor_id) as actor_name,
      (select display_name from users where id = member_id) as member_name
    from unnest(${actions}::text[]) as wanted (name), lateral (
      select * from audit_entries
      where department_id = ${departmentId} and action = wanted.name ${older}
      order by seq desc limit ${limit + 1}) as entry
    order by seq desc limit ${limit + 1}`);
}

export async function pruneAuditEntries(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`delete from audit_entries where at < ${now}::timestamptz - interval '3 years'`);
}
