import { canDispatch } from '@muster/domain/accounts/roles';
import { SEAT_GRACE_MS } from '@muster/domain/calls/signalling';
import { mayRead } from '@muster/domain/conversations/readership';
import { SECOND_MS } from '@muster/domain/time';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { repeatEvery } from '../../repeatEvery';
import { findSessionsById, isLive } from '../auth/sessions';
import { findAllCalls, findSeats, markSeen, type CallRow, type SeatRow } from './queries';
import { seatsHeldBy, tellSeats, type Leaver } from './rooms';
import { lockCall, settle, type LockedCall } from './store';

// Each process vouches for the seats whose sockets it holds, and any process reviews a call. So a
// phone that vanishes and a process that dies look alike: their seats grow stale, and are dropped.

const PERIOD_MS = 5 * SECOND_MS;

export const reviewCallJob: Job<{ callId: string }> = { name: 'review_call' };

/** For when someone may have lost access, which must not wait for the next round. */
export async function reviewAtOnce(tx: Transaction, calls: CallRow[]): Promise<void> {
  for (const { id } of calls) await enqueue(tx, reviewCallJob, { callId: id });
}

async function findLeavers(tx: Transaction, { channel, call }: LockedCall): Promise<Leaver[]> {
  const seats = await findSeats(tx, call.id);
  const sessionIds = seats.map(({ sessionId }) => sessionId);
  const sessions = (await findSessionsById(tx, sessionIds, tx.now)).filter(isLive);
  const users = new Map(sessions.map(({ sessionId, user }) => [sessionId, user]));

  function mayStay({ sessionId, isHost }: SeatRow): boolean {
    const user = users.get(sessionId);
    return !!user && mayRead(user, channel) && (!isHost || canDispatch(user));
  }

  return seats.flatMap((seat): Leaver[] => {
    if (!mayStay(seat)) return [{ seat, reason: 'removed' }];
    const isStale = tx.now.getTime() - Date.parse(seat.seenAt) > SEAT_GRACE_MS;
    return isStale ? [{ seat, reason: 'lost' }] : [];
  });
}

/** It also repeats the roster, for a phone that missed one. */
export async function reviewCall({ db, realtime }: Context, callId: string): Promise<void> {
  const outcome = await db.transaction(async (tx) => {
    const locked = await lockCall(tx, callId);
    return locked && settle(tx, locked, await findLeavers(tx, locked));
  });
  if (outcome) tellSeats(realtime, outcome);
}

export async function makeRound(context: Context): Promise<void> {
  const { db, clock, realtime } = context;
  const calls = await findAllCalls(db);
  if (calls.length > 0) await markSeen(db, seatsHeldBy(realtime), clock.now());
  for (const { id } of calls) await reviewCall(context, id);
}

/** A timer and not a job, since every process must vouch for its own seats. */
export function keepMakingRounds(context: Context): () => Promise<void> {
  return repeatEvery(
    PERIOD_MS,
    () => makeRound(context),
    (error) => context.log.warn(error, 'Could not review the calls'),
  );
}
