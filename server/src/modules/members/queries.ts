import type { ManagedMember, MemberDevice } from '@muster/domain/accounts/member';
import type { ListQuery } from '@muster/domain/input/list';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

const members = sql`
  select id, email, display_name, role, department_id, active, share_location, alert_radius_m
  from users`;

export function listMembers(
  db: Queryable,
  departmentId: string,
  query: ListQuery,
): Promise<ManagedMember[]> {
  return db.all(sql`${members} where department_id = ${departmentId} and ${pageById(query)}`);
}

export function findMember(
  db: Queryable,
  departmentId: string,
  id: string,
): Promise<ManagedMember | undefined> {
  return db.first(sql`${members} where id = ${id} and department_id = ${departmentId}`);
}

export function lockMember(
  tx: Transaction,
  departmentId: string,
  id: string,
): Promise<ManagedMember | undefined> {
  return tx.first(
    sql`${members} where id = ${id} and department_id = ${departmentId} for no key update`,
  );
}

export function findActiveAdmins(db: Queryable, departmentId: string): Promise<ManagedMember[]> {
  return db.all(
    sql`${members} where department_id = ${departmentId} and role = 'admin' and active`,
  );
}

export function listOpenSessions(
  db: Queryable,
  userId: string,
  currentId: string,
  query: ListQuery,
): Promise<MemberDevice[]> {
  return db.all(sql`
    select id, device_name as name, created_at, last_seen_at, id = ${currentId} as is_current
    from sessions where user_id = ${userId} and ended_at is null and ${pageById(query)}`);
}

export function findOpenSession(
  db: Queryable,
  userId: string,
  id: string,
): Promise<{ deviceName: string | null } | undefined> {
  return db.first(sql`
    select device_name from sessions where id = ${id} and user_id = ${userId} and ended_at is null`);
}
