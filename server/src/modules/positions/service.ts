import { isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser } from '@muster/domain/accounts/user';
import type { Fix } from '@muster/domain/geometry/fix';
import type { LivePosition } from '@muster/domain/positions/position';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { hasLeft, type UserRevision } from '../accounts/service';
import { findPositions, lockSharingUsers } from './queries';
import { removePosition, savePositions, type PositionToSave } from './store';

export interface SentFix {
  userId: string;
  fix: Fix;
}

export interface PositionReport {
  user: StaffUser;
  /** Never dated in the future, or before `previous`. */
  fix: Fix;
  previous: Fix | null;
}

/** The reports of many phones at once, one for each user. */
export const positionsReported: Happening<PositionReport[]> = { name: 'positions reported' };

function positionOf(user: StaffUser, fix: Fix): PositionToSave {
  return {
    ...fix,
    subjectId: user.id,
    subjectKind: 'person',
    label: user.displayName,
    departmentId: user.departmentId,
    connectorId: null,
    alertRadiusM: user.alertRadiusM,
    audiences: [
      audience.department(user.departmentId),
      audience.organizationDispatchers(user.orgId),
    ],
  };
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns each sender's latest position by their id, without those who do not share theirs. */
export async function reportPositions(
  tx: Transaction,
  sent: SentFix[],
): Promise<Map<string, LivePosition>> {
  const senderIds = sent.map(({ userId }) => userId);
  const users = byId(await lockSharingUsers(tx, senderIds));
  const latest = byId(await findPositions(tx, [...users.keys()]));
  const positions = sent.flatMap(({ userId, fix }) => {
    const user = users.get(userId);
    return user ? positionOf(user, fix) : [];
  });

  const reports: PositionReport[] = [];
  for (const saved of await savePositions(tx, positions)) {
    const { audiences: _audiences, alertRadiusM: _alertRadiusM, ...fix } = saved;
    const id = fix.subjectId;
    const user = users.get(id);
    if (user) reports.push({ user, fix, previous: latest.get(id) ?? null });
    latest.set(id, { id, ...fix });
  }
  if (reports.length > 0) await tx.announce(positionsReported, reports);
  return latest;
}

/** A marker follows its user's name and radius, and goes when they stop sharing or leave the department. */
export async function followUserChange(tx: Transaction, revision: UserRevision): Promise<void> {
  const { before, after } = revision;
  if (hasLeft(revision) || !after.shareLocation || !isStaff(after))
    return removePosition(tx, after.id);
  if (after.displayName === before.displayName && after.alertRadiusM === before.alertRadiusM) {
    return;
  }

  const [position] = await findPositions(tx, [after.id]);
  if (position) await savePositions(tx, [positionOf(after, position)]);
}
