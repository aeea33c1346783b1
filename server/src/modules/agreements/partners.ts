import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';

/** The departments that one may share and work with, itself included. */
export async function partnerIdsOf(tx: Transaction, departmentId: string): Promise<string[]> {
  const partners = await tx.all<{ id: string }>(sql`
    select id from departments
    where org_id = (select org_id from departments where id = ${departmentId})`);
  return partners.map(({ id }) => id);
}
