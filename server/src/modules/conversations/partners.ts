import type { Readership } from '@muster/domain/conversations/readership';
import type { Transaction } from '../../database/transaction';
import { invalid } from '../../refusals';
import { partnerIdsOf } from '../agreements/partners';

export async function checkPartners(tx: Transaction, readership: Readership): Promise<void> {
  const partnerIds = await partnerIdsOf(tx, readership.ownerDeptId);
  if (readership.departmentIds.every((id) => partnerIds.includes(id))) return;
  throw invalid({
    departmentIds: 'Choose departments of your organization, or ones with a sharing agreement.',
  });
}

/** Those of a department's channels or posts that list a former partner, each without it. */
export async function withoutFormerPartners<Item extends Readership>(
  tx: Transaction,
  ownerDeptId: string,
  items: Item[],
): Promise<Item[]> {
  const partnerIds = await partnerIdsOf(tx, ownerDeptId);
  const isPartner = (id: string): boolean => partnerIds.includes(id);
  return items
    .filter((item) => !item.departmentIds.every(isPartner))
    .map((item) => ({ ...item, departmentIds: item.departmentIds.filter(isPartner) }));
}
