import type { SessionLoss } from '@muster/domain/accounts/signIn';
import type { User } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import { HOUR_MS } from '@muster/domain/time';
import { createHash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { prepared, type Query, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { Refusal } from '../../refusals';
import { userColumns } from '../accounts/queries';

export interface Session {
  sessionId: string;
  user: User;
  isEnded: boolean;
  idleMs: number;
}

const LOSS_MESSAGES: Record<SessionLoss, string> = {
  session_ended: 'You were signed out.',
  session_expired: 'Sign in to continue.',
};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

const allSessions = sql`
  select ${userColumns}, sessions.id as session_id, last_seen_at,
    ended_at is not null or not users.active as is_ended
  from sessions join users on users.id = sessions.user_id`;

type SessionRow = User & { sessionId: string; isEnded: boolean; lastSeenAt: string };

async function findSessions(db: Queryable, query: Query, now: Date): Promise<Session[]> {
  const rows = await db.all<SessionRow>(query);
  return rows.map(({ sessionId, isEnded, lastSeenAt, ...user }) => ({
    sessionId,
    user,
    isEnded,
    idleMs: now.getTime() - Date.parse(lastSeenAt),
  }));
}

export function findSessionsById(db: Queryable, ids: string[], now: Date): Promise<Session[]> {
  return findSessions(db, sql`${allSessions} where sessions.id = any(${ids})`, now);
}

export function isLive(session: Session): boolean {
  return !session.isEnded && session.idleMs < limits.sessionIdleMs;
}

/** An unknown token counts as expired, so that a restored backup costs no phone its outbox. */
export function lossOf(session: Session | undefined): SessionLoss {
  return session?.isEnded ? 'session_ended' : 'session_expired';
}

export async function keepAlive(db: Queryable, sessions: Session[], now: Date): Promise<void> {
  const ids = sessions.filter(({ idleMs }) => idleMs > HOUR_MS).map(({ sessionId }) => sessionId);
  if (ids.length === 0) return;
  await db.run(sql`update sessions set last_seen_at = ${now} where id = any(${ids})`);
}

export async function authenticate(db: Queryable, token: string, now: Date): Promise<Session> {
  const query = sql`${allSessions} where token_hash = ${hashToken(token)}`;
  const [session] = await findSessions(db, prepared('session by token', query), now);
  if (!session || !isLive(session)) {
    const code = lossOf(session);
    throw new Refusal(401, { code, message: LOSS_MESSAGES[code] });
  }
  await keepAlive(db, [session], now);
  return session;
}

export async function startSession(
  tx: Transaction,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.run(sql`
    insert into sessions (user_id, token_hash, device_name, created_at, last_seen_at)
    values (${userId}, ${hashToken(token)}, ${deviceName}, ${tx.now}, ${tx.now})`);
  return token;
}

export async function endSession(tx: Transaction, sessionId: string): Promise<void> {
  await tx.run(sql`update sessions set ended_at = ${tx.now} where id = ${sessionId}`);
}

export async function pruneSessions(db: Queryable, now: Date): Promise<void> {
  await db.run(
    sql`delete from sessions where last_seen_at < ${now}::timestamptz - interval '1 year'`,
  );
}

export async function endSessionsOf(tx: Transaction, userId: string): Promise<void> {
  await tx.run(
    sql`update sessions set ended_at = ${tx.now} where user_id = ${userId} and ended_at is null`,
  );
}
