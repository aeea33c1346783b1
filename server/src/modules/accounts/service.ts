import { isStaff } from '@muster/domain/accounts/roles';
import {
  accountRecords,
  memberRecords,
  type ProfileChange,
  type User,
} from '@muster/domain/accounts/user';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { forbidden, invalid } from '../../refusals';
import { publish, publishTo, unpublish } from '../feed/publish';
import { findOrganization } from '../organizations/queries';
import { findUserByEmail, insertResident, lockUser, updateUser } from './queries';

export interface UserRevision {
  before: User;
  after: User;
}

export const userChanged: Happening<UserRevision> = { name: 'user changed' };

/** They were deactivated, or are no longer in the department that they were in. */
export function hasLeft({ before, after }: UserRevision): boolean {
  return !after.active || after.departmentId !== before.departmentId;
}

async function publishUser(tx: Transaction, user: User): Promise<void> {
  await publishTo(tx, accountRecords, user, [audience.user(user.id)]);
  if (!isStaff(user)) return unpublish(tx, memberRecords, [user.id]);

  const { id, displayName, role, departmentId, active, email } = user;
  const member = { id, displayName, role, departmentId, active };
  const views = [
    { audiences: [audience.admins(departmentId)], record: { ...member, email } },
    { audiences: [audience.organizationStaff(user.orgId)], record: member },
  ];
  await publish(tx, memberRecords, [{ id, views }]);
}

export async function findOrCreateUser(tx: Transaction, email: string): Promise<User> {
  const known = await findUserByEmail(tx, email);
  if (known) return known;
  const user = await insertResident(tx, email);
  await publishUser(tx, user);
  return user;
}

/** The one way to change a user. The caller has checked that the change is allowed. */
export async function changeUser(
  tx: Transaction,
  id: string,
  change: Partial<Omit<User, 'id'>>,
): Promise<User> {
  const before = await lockUser(tx, id);
  const after = { ...before, ...change };
  await updateUser(tx, after);
  await publishUser(tx, after);
  await tx.announce(userChanged, { before, after });
  return after;
}

export async function changeProfile(
  tx: Transaction,
  id: string,
  change: ProfileChange,
): Promise<User> {
  // A resident may have joined a department since their request was authenticated.
  const user = await lockUser(tx, id);
  if (change.shareLocation && !isStaff(user)) throw forbidden('Residents do not share a location.');
  if (change.orgId && change.orgId !== user.orgId) {
    if (isStaff(user)) throw forbidden('Staff belong to their department’s organization.');
    if (!(await findOrganization(tx, change.orgId))) throw invalid({ orgId: 'Choose a city.' });
  }
  return changeUser(tx, id, change.displayName ? { ...change, isNamed: true } : change);
}
