import { isLastAdmin } from '@muster/domain/accounts/member';
import type { User } from '@muster/domain/accounts/user';
import type { Transaction } from '../../database/transaction';
import { conflict } from '../../refusals';
import { findUserByEmail } from '../accounts/queries';
import { changeUser } from '../accounts/service';
import { withdrawAlerts } from '../alerts/withdrawal';
import { endSessionsOf } from '../auth/sessions';
import { lockLiveEmergenciesOf } from '../emergencies/queries';
import { findActiveAdmins } from '../members/queries';
import { lockDepartment } from '../organizations/queries';
import { eraseName, NO_NAME } from './names';
import { deleteEmergenciesOf, deletePersonalRows } from './queries';

async function checkFreeToLeave(tx: Transaction, { id, departmentId }: User): Promise<void> {
  if (!departmentId) return;
  // Two admins who leave at once take turns, so the second finds that they are the last.
  await lockDepartment(tx, departmentId);
  if (isLastAdmin(id, await findActiveAdmins(tx, departmentId))) {
    throw conflict(
      'last_admin',
      'You are your department’s only admin. Make someone else admin first.',
    );
  }
  if ((await lockLiveEmergenciesOf(tx, [id])).length > 0) {
    throw conflict('in_emergency', 'Your call for help is still open. Cancel it first.');
  }
}

/** The user's row stays, emptied, so that the department's records keep their shape. */
export async function deleteAccount(tx: Transaction, user: User): Promise<void> {
  await checkFreeToLeave(tx, user);
  await changeUser(tx, user.id, {
    email: `${user.id}@deleted.invalid`,
    displayName: NO_NAME,
    role: 'resident',
    departmentId: null,
    orgId: null,
    active: false,
    shareLocation: false,
    followedTypeIds: [],
  });
  await endSessionsOf(tx, user.id);
  await withdrawAlerts(tx, 'emergency', await deleteEmergenciesOf(tx, user.id));
  await eraseName(tx, user.id);
  await deletePersonalRows(tx, user);
}

export async function deleteAccountAt(tx: Transaction, email: string): Promise<void> {
  const user = await findUserByEmail(tx, email);
  if (user) await deleteAccount(tx, user);
}
