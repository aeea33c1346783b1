import { SIGN_IN_CODE_LENGTH, type MailedCode } from '@muster/domain/accounts/signIn';
import { limits } from '@muster/domain/limits';
import { createHmac, randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { tooManyCalls } from '../../refusals';

// Keyed, since a plain hash of six digits is reversed in a moment.
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email} ${code}`).digest('hex');
}

export async function issueSignInCode(
  tx: Transaction,
  secret: string,
  email: string,
): Promise<{ id: number; code: string }> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
  const { unused } = await tx.one<{ unused: number }>(sql`
    select count(*) as unused from sign_in_codes where email = ${email} and expires_at > ${tx.now}`);
  if (unused >= limits.signInCodesPerAddress) {
    throw tooManyCalls('Too many codes were asked for. Use the latest one, or wait 10 minutes.');
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(tx.now.getTime() + limits.signInCodeLifeMs);
  const { id } = await tx.one<{ id: number }>(sql`
    insert into sign_in_codes (email, code_hash, tries_left, expires_at)
    values (${email}, ${hashCode(secret, email, code)}, ${limits.signInCodeTries}, ${expiresAt})
    returning id`);
  return { id, code };
}

export async function withdrawSignInCode(db: Queryable, id: number): Promise<void> {
  await db.run(sql`delete from sign_in_codes where id = ${id}`);
}

/** Uses up one try of the address's latest code, and all of its codes if that is the right one. */
export async function spendSignInCode(
  tx: Transaction,
  secret: string,
  { email, code }: MailedCode,
): Promise<boolean> {
  const latest = await tx.first<{ codeHash: string }>(sql`
    update sign_in_codes set tries_left = tries_left - 1
    where id = (select max(id) from sign_in_codes where email = ${email})
      and tries_left > 0 and expires_at > ${tx.now}
    returning code_hash`);
  if (latest?.codeHash !== hashCode(secret, email, code)) return false;

  await tx.run(sql`delete from sign_in_codes where email = ${email}`);
  return true;
}

export async function pruneSignInCodes(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`delete from sign_in_codes where expires_at < ${now}`);
}
