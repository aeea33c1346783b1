import type { JoinCode, NewJoinCode } from '@muster/domain/accounts/joinCode';
import type { User } from '@muster/domain/accounts/user';
import { DAY_MS } from '@muster/domain/time';
import { randomInt, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { idTaken, invalid } from '../../refusals';
import { changeUser } from '../accounts/service';
import { requireAdmin } from '../auth/permissions';

// No 0, O, 1, I or L: codes get read aloud and copied from paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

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
  await tx.run(sql`
    insert into join_codes (id, code, department_id, role, expires_at)
    values (${id}, ${randomCode()}, ${departmentId}, ${role}, ${expiresAt})
    on conflict (id) do nothing`);

  const joinCode = await tx.first<JoinCode>(sql`
    select id, code, department_id, role, expires_at from join_codes
    where id = ${id} and department_id = ${departmentId}`);
  if (!joinCode) throw idTaken();
  return joinCode;
}

export async function redeemJoinCode(tx: Transaction, user: User, code: string): Promise<User> {
  const grant = await tx.first<Pick<User, 'role' | 'departmentId' | 'orgId'>>(sql`
    select role, department_id, org_id
    from join_codes join departments on departments.id = department_id
    where code = ${code.replace(/[\s-]/g, '')} and expires_at > ${tx.now}`);
  if (!grant) throw invalid({ joinCode: 'That join code is wrong or has expired.' });

  // Within a department, roles are the admin's to change.
  if (grant.departmentId === user.departmentId) return user;
  if (user.role === 'admin') {
    throw invalid({ joinCode: 'Hand over the admin role before you join another department.' });
  }
  return changeUser(tx, user.id, grant);
}
