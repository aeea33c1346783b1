import {
  isLastAdmin,
  type ManagedMember,
  type MemberChange,
  type MemberDevice,
} from '@muster/domain/accounts/member';
import type { User } from '@muster/domain/accounts/user';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, notFound } from '../../refusals';
import { changeUser } from '../accounts/service';
import { recordAudit } from '../audit/record';
import { requireAdmin } from '../auth/permissions';
import { endSession, endSessionsOf } from '../auth/sessions';
import { lockDepartment } from '../organizations/queries';
import {
  findActiveAdmins,
  findMember,
  findOpenSession,
  listOpenSessions,
  lockMember,
} from './queries';

export async function changeMember(
  tx: Transaction,
  user: User,
  id: string,
  change: MemberChange,
): Promise<ManagedMember> {
  // Admins who act at once take turns, so the second sees what the first has done to them.
  const { id: departmentId } = await lockDepartment(tx, requireAdmin(user).departmentId);
  const admins = await findActiveAdmins(tx, departmentId);
  if (!admins.some((admin) => admin.id === user.id)) throw forbidden('You are no longer an admin.');

  const before = await lockMember(tx, departmentId, id);
  if (!before) throw notFound('member');
  const after = { ...before, ...change };
  const { role, active } = after;
  if (isLastAdmin(id, admins) && (role !== 'admin' || !active)) {
    throw conflict('last_admin', 'A department needs an admin. Make someone else admin first.');
  }

  await changeUser(tx, id, change);
  const deed = { departmentId, actorId: user.id, memberId: id };
  if (role !== before.role) await recordAudit(tx, { ...deed, action: 'role_changed', role });
  if (active !== before.active) {
    // In both directions, so that reactivating never brings an old token back to life.
    await endSessionsOf(tx, id);
    const action = active ? 'member_reactivated' : 'member_deactivated';
    await recordAudit(tx, { ...deed, action });
  }
  return after;
}

async function requireMember(db: Queryable, user: User, id: string): Promise<void> {
  if (!(await findMember(db, requireAdmin(user).departmentId, id))) throw notFound('member');
}

export async function listDevices(
  db: Queryable,
  { user, sessionId }: { user: User; sessionId: string },
  memberId: string,
  query: ListQuery,
): Promise<List<MemberDevice>> {
  await requireMember(db, user, memberId);
  return toList(await listOpenSessions(db, memberId, sessionId, query), query.limit);
}

export async function revokeDevice(
  tx: Transaction,
  user: User,
  { id, deviceId }: { id: string; deviceId: string },
): Promise<void> {
  await requireMember(tx, user, id);
  const session = await findOpenSession(tx, id, deviceId);
  if (!session) throw notFound('device');

  await endSession(tx, deviceId);
  await recordAudit(tx, {
    departmentId: user.departmentId,
    action: 'device_revoked',
    actorId: user.id,
    memberId: id,
    subject: session.deviceName ?? undefined,
  });
}
