import type { Readership } from '@muster/domain/conversations/readership';
import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { invalid } from '../../refusals';
import { partnerIdsOf, type Parting } from '../agreements/partners';

export async function checkPartners(tx: Transaction, readership: Readership): Promise<void> {
  const partnerIds = await partnerIdsOf(tx, readership.ownerDeptId);
  if (readership.departmentIds.every((id) => partnerIds.includes(id))) return;
  throw invalid({
    departmentIds: 'Choose departments of your organization, or ones with a sharing agreement.',
  });
}

/** Picks the channels or posts that an ended agreement withdraws. */
export function sharedUnder({ departmentId, formerPartnerId }: Parting): Sql {
  return sql`scope = 'cross_agency' and owner_dept_id = ${departmentId}
    and ${formerPartnerId} = any(department_ids)`;
}

export function withdrawn<Item extends Readership>(item: Item, { formerPartnerId }: Parting): Item {
  return { ...item, departmentIds: item.departmentIds.filter((id) => id !== formerPartnerId) };
}
