import type { CodeRequest, MailedCode, SignedIn, SignIn } from '@muster/domain/accounts/signIn';
import type { User } from '@muster/domain/accounts/user';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { Refusal, unavailable } from '../../refusals';
import { findOrCreateUser } from '../accounts/service';
import { redeemJoinCode } from '../joinCodes/service';
import { startSession } from './sessions';
import { issueSignInCode, spendSignInCode, withdrawSignInCode } from './signInCodes';
import { signInMail } from './wording';

export const signedIn: Happening<{ user: User; deviceName?: string }> = { name: 'signed in' };

export async function mailSignInCode(
  context: Context,
  { email, language }: CodeRequest,
): Promise<void> {
  const { db, mailer, settings, log } = context;
  const { id, code } = await db.transaction((tx) =>
    issueSignInCode(tx, settings.SECRET_KEY, email),
  );
  try {
    await mailer.send({ to: email, ...signInMail(code)[language] });
  } catch (error) {
    log.warn(error, 'Could not mail a sign-in code');
    await withdrawSignInCode(db, id);
    throw unavailable('The code could not be mailed. Try again shortly.');
  }
}

/** Does some work for whoever was mailed the code. If the work is refused, the code stays usable. */
export async function withMailedCode<Result>(
  { db, settings }: Context,
  proof: MailedCode,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const done = await db.transaction(async (tx) => {
    // Returning commits the spent try, which a throw would roll back.
    if (!(await spendSignInCode(tx, settings.SECRET_KEY, proof))) return null;
    return { result: await work(tx) };
  });
  if (done) return done.result;
  throw new Refusal(401, { code: 'wrong_code', message: 'That code is wrong or has expired.' });
}

export async function signIn(tx: Transaction, input: SignIn): Promise<SignedIn> {
  const known = await findOrCreateUser(tx, input.email);
  if (!known.active) {
    const message = 'This account was deactivated. Ask your admin.';
    throw new Refusal(403, { code: 'deactivated', message });
  }
  const user = input.joinCode ? await redeemJoinCode(tx, known, input.joinCode) : known;

  await tx.announce(signedIn, { user, deviceName: input.deviceName });
  return { user, token: await startSession(tx, user.id, input.deviceName) };
}
