import type { Role } from '@muster/domain/accounts/roles';
import type { AuditAction } from '@muster/domain/organizations/audit';
import { MINUTE_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';

export interface Deed {
  /** Whose log it goes in. A resident has none, so nothing is kept. */
  departmentId: string | null;
  action: AuditAction;
  actorId?: string;
  memberId?: string;
  subject?: string;
  role?: Role;
  departmentIds?: string[];
  count?: number;
}

const LONGEST_PAUSE_MS = MINUTE_MS;

export async function recordAudit(tx: Transaction, deed: Deed): Promise<void> {
  const { departmentId, action, actorId, memberId, subject, role } = deed;
  if (!departmentId) return;
  await tx.run(sql`
    insert into audit_entries (
      department_id, action, actor_id, member_id, subject, role, department_ids, count, at)
    values (
      ${departmentId}, ${action}, ${actorId}, ${memberId}, ${subject}, ${role},
      ${deed.departmentIds ?? []}, ${deed.count ?? 1}, ${tx.now})`);
}

/** A bulk change arrives in chunks, which add up in one entry. */
export async function recordBulkAudit(tx: Transaction, deed: Deed): Promise<void> {
  const since = new Date(tx.now.getTime() - LONGEST_PAUSE_MS);
  const continued = await tx.first(sql`
    update audit_entries set count = count + ${deed.count}, at = ${tx.now}
    where id = (
      select id from audit_entries
      where at > ${since} and department_id = ${deed.departmentId} and action = ${deed.action}
        and actor_id = ${deed.actorId} and department_ids = ${deed.departmentIds ?? []}
        and subject is null
      limit 1)
    returning id`);
  if (!continued) await recordAudit(tx, deed);
}
