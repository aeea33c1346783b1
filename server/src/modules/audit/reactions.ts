import type { Visibility, WholeObject } from '@muster/domain/objects/mapObject';
import type { AuditAction } from '@muster/domain/organizations/audit';
import type { Transaction } from '../../database/transaction';
import type { UserRevision } from '../accounts/service';
import type { ObjectsChanged, Revision } from '../objects/store';
import { recordAudit, recordBulkAudit, type Deed } from './record';

const SHARING_ACTIONS: Record<Visibility, AuditAction> = {
  department: 'unshared',
  shared: 'shared',
  public: 'made_public',
};

function isSharedAlike(before: WholeObject | null, after: WholeObject): boolean {
  const { visibility, sharedWith } = before ?? { visibility: 'department', sharedWith: [] };
  return (
    visibility === after.visibility &&
    sharedWith.length === after.sharedWith.length &&
    sharedWith.every((id) => after.sharedWith.includes(id))
  );
}

function deedOf({ before, after }: Revision): Deed | null {
  if (!after) {
    return before && { departmentId: before.ownerDeptId, action: 'deleted', subject: before.title };
  }
  if (isSharedAlike(before, after)) return null;
  return {
    departmentId: after.ownerDeptId,
    action: SHARING_ACTIONS[after.visibility],
    subject: after.title,
    departmentIds: after.sharedWith,
  };
}

/** Logs what staff share and delete. What feeds and residents bring is not the department's doing. */
export async function auditObjects(
  tx: Transaction,
  { actor, revisions }: ObjectsChanged,
): Promise<void> {
  if (!actor?.departmentId) return;
  const totals = new Map<string, Deed>();
  for (const deed of revisions.flatMap((revision) => deedOf(revision) ?? [])) {
    const key = [deed.departmentId, deed.action, deed.departmentIds].join();
    totals.set(key, { ...deed, actorId: actor.id, count: (totals.get(key)?.count ?? 0) + 1 });
  }
  for (const deed of totals.values()) {
    if (deed.count === 1) await recordAudit(tx, deed);
    else await recordBulkAudit(tx, { ...deed, subject: undefined });
  }
}

/** An admin's changes to a member are logged where they are made, which knows who made them. */
export async function auditMove(tx: Transaction, { before, after }: UserRevision): Promise<void> {
  if (before.departmentId === after.departmentId) return;
  const { id: memberId, departmentId, role } = after;
  await recordAudit(tx, { departmentId: before.departmentId, action: 'member_left', memberId });
  await recordAudit(tx, { departmentId, action: 'member_joined', memberId, role });
}
