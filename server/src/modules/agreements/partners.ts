import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';

export interface Parting {
  departmentId: string;
  formerPartnerId: string;
}

/** Announced once for each side: take the former partner off all that the department owns. */
export const agreementEnded: Happening<Parting> = { name: 'agreement ended' };

/**
 * The departments that one may share and work with, itself included. Its agreements cannot end
 * before this transaction does, so their ending finds whatever it shares. One that is already
 * being ended is locked, and does not count.
 */
export async function partnerIdsOf(tx: Transaction, departmentId: string): Promise<string[]> {
  const partners = await tx.all<{ id: string }>(sql`
    with agreed as (
      select proposer_dept_id, partner_dept_id from agreements
      where ${departmentId} in (proposer_dept_id, partner_dept_id) and state = 'active'
        and (expires_at is null or expires_at > ${tx.now})
      for share skip locked)
    select id from departments
    where org_id = (select org_id from departments where id = ${departmentId})
    union select proposer_dept_id from agreed
    union select partner_dept_id from agreed`);
  return partners.map(({ id }) => id);
}
