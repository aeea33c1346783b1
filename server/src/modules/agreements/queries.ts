import type { ListQuery } from '@muster/domain/input/list';
import type { Agreement } from '@muster/domain/organizations/agreement';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

const columns = sql`id, proposer_dept_id, partner_dept_id, state, expires_at, created_at`;

export function findAgreement(db: Queryable, id: string): Promise<Agreement | undefined> {
  return db.first(sql`select ${columns} from agreements where id = ${id}`);
}

export function listAgreements(
  db: Queryable,
  departmentId: string,
  query: ListQuery,
): Promise<Agreement[]> {
  return db.all(sql`
    select ${columns} from agreements
    where ${departmentId} in (proposer_dept_id, partner_dept_id) and ${pageById(query)}`);
}

/** Undefined when the id is taken, or the two departments already have an agreement. */
export function insertAgreement(
  tx: Transaction,
  { id, proposerDeptId, partnerDeptId, expiresAt }: Omit<Agreement, 'state' | 'createdAt'>,
): Promise<Agreement | undefined> {
  return tx.first(sql`
    insert into agreements (${columns})
    values (${id}, ${proposerDeptId}, ${partnerDeptId}, 'proposed', ${expiresAt}, ${tx.now})
    on conflict do nothing returning ${columns}`);
}

/** Undefined when it is no longer a proposal. */
export function activateAgreement(tx: Transaction, id: string): Promise<Agreement | undefined> {
  return tx.first(sql`
    update agreements set state = 'active' where id = ${id} and state = 'proposed'
    returning ${columns}`);
}

/** Waits for every share that is being made under it. */
export function deleteAgreement(tx: Transaction, id: string): Promise<Agreement | undefined> {
  return tx.first(sql`delete from agreements where id = ${id} returning ${columns}`);
}

/** "Sheriff (Prairie County)" */
export async function findPartyName(db: Queryable, departmentId: string): Promise<string> {
  const { name, orgName } = await db.one<{ name: string; orgName: string }>(sql`
    select departments.name, organizations.name as org_name
    from departments join organizations on organizations.id = org_id
    where departments.id = ${departmentId}`);
  return `${name} (${orgName})`;
}
