import { applyChange } from '@muster/domain/objects/editing';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { inChunks } from '../../inChunks';
import { findObjects } from '../objects/queries';
import { reviseObjects } from '../objects/store';
import type { Parting } from './partners';

export async function withdrawObjects(
  tx: Transaction,
  { departmentId, formerPartnerId }: Parting,
): Promise<void> {
  const bothSides = [departmentId, formerPartnerId].map(audience.department);
  const shared = await tx.all<{ id: string }>(sql`
    select id from objects where owner_dept_id = ${departmentId} and id in (
      select id from published where kind = ${objectRecords.name} and audiences @> ${bothSides})
    order by id for no key update`);
  const ids = shared.map(({ id }) => id);

  for (const chunk of inChunks(ids)) {
    const objects = await findObjects(tx, chunk);
    const revisions = objects.map((before) => {
      const sharedWith = before.sharedWith.filter((id) => id !== formerPartnerId);
      return { before, after: applyChange(before, { sharedWith }, tx.now) };
    });
    await reviseObjects(tx, null, revisions);
  }

  // A deleted object is on no phone, but could be restored.
  await tx.run(sql`
    update objects set
      shared_with = array_remove(shared_with, ${formerPartnerId}),
      visibility = case
        when visibility = 'shared' and cardinality(shared_with) = 1 then 'department'
        else visibility end
    where owner_dept_id = ${departmentId} and deleted_at is not null and shared_with <> '{}'
      and ${formerPartnerId} = any(shared_with)`);
}
