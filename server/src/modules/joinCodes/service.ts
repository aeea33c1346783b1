import type { JoinCode, NewJoinCode } from '@muster/domain/accounts/joinCode';
import type { User } from '@muster/domain/accounts/user';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import { DAY_MS } from '@muster/domain/time';
import { randomInt, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';
import { idTaken, invalid, notFound } from '../../refusals';
import { lockUser } from '../accounts/queries';
import { changeUser } from '../accounts/service';
import { recordAudit } from '../audit/record';
import { requireAdmin } from '../auth/permissions';

// No 0, O, 1, I or L: codes get read aloud and copied from paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

const columns = sql`id, code, department_id, role, expires_at`;

function randomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export async function createJoinCode(
  tx: Transaction,
  user: User,
  { id = randomUUID(), role, days }: NewJoinCode,
): Promise<JoinCode> {
  const { departmentId } = requireAdmin(user);
  const expiresAt = new Date(tx.now.getTime() + days * DAY_MS);
  const isNew = await tx.first(sql`
    insert into join_codes (${columns})
    values (${id}, ${randomCode()}, ${departmentId}, ${role}, ${expiresAt})
    on conflict (id) do nothing returning id`);
  if (isNew) {
    await recordAudit(tx, { departmentId, action: 'join_code_made', actorId: user.id, role });
  }

  const joinCode = await tx.first<JoinCode>(sql`
    select ${columns} from join_codes
    where id = ${id} and department_id = ${departmentId}`);
  if (!joinCode) throw idTaken();
  return joinCode;
}

export async function listJoinCodes(
  db: Queryable,
  user: User,
  query: ListQuery,
  now: Date,
): Promise<List<JoinCode>> {
  const { departmentId } = requireAdmin(user);
  const joinCodes = await db.all<JoinCode>(sql`
    select ${columns} from join_codes
    where department_id = ${departmentId} and expires_at > ${now} and ${pageById(query)}`);
  return toList(joinCodes, query.limit);
}

export async function revokeJoinCode(tx: Transaction, user: User, id: string): Promise<void> {
  const { departmentId } = requireAdmin(user);
  const revoked = await tx.first<Pick<JoinCode, 'role'>>(sql`
    delete from join_codes where id = ${id} and department_id = ${departmentId} returning role`);
  if (!revoked) throw notFound('join code');
  const { role } = revoked;
  await recordAudit(tx, { departmentId, action: 'join_code_revoked', actorId: user.id, role });
}

export async function pruneJoinCodes(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`delete from join_codes where expires_at < ${now}`);
}

export async function redeemJoinCode(tx: Transaction, user: User, code: string): Promise<User> {
  const grant = await tx.first<Pick<User, 'role' | 'departmentId' | 'orgId'>>(sql`
    select role, department_id, org_id
    from join_codes join departments on departments.id = department_id
    where code = ${code.replace(/[\s-]/g, '')} and expires_at > ${tx.now}`);
  if (!grant) throw invalid({ joinCode: 'That join code is wrong or has expired.' });

  // They may have been made admin since their request was authenticated.
  const current = await lockUser(tx, user.id);
  // Within a department, roles are the admin's to change.
  if (grant.departmentId === current.departmentId) return current;
  if (current.role === 'admin') {
    throw invalid({ joinCode: 'Hand over the admin role before you join another department.' });
  }
  return changeUser(tx, user.id, grant);
}
