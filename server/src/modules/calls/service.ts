import type { User } from '@muster/domain/accounts/user';
import type { SeatUpdate, Signal } from '@muster/domain/calls/signalling';
import { mayRead, readersOf } from '@muster/domain/conversations/readership';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { notFound } from '../../refusals';
import { getChannel } from '../chat/channels';
import { findWhoMuted } from '../conversations/readMarks';
import { sendPush } from '../push/service';
import { respondedBy } from './joining';
import { findCall, findSeat, saveSending, type CallRow, type SeatRow } from './queries';
import type { Outcome } from './rooms';
import { lockCall, settle, type LockedCall } from './store';
import { ringingPush } from './wording';

/** Who is behind a socket. */
export interface Sender {
  user: User;
  sessionId: string;
}

/** Only the session that took a seat may act from it, and only while its user is a member. */
export async function getMySeat(
  db: Queryable,
  { user, sessionId }: Sender,
  seatId: string,
): Promise<{ seat: SeatRow; call: CallRow }> {
  const seat = await findSeat(db, seatId);
  const call = seat?.sessionId === sessionId && (await findCall(db, seat.callId));
  if (!seat || !call) throw notFound('call');
  await getChannel(db, user, call.channelId);
  return { seat, call };
}

async function lockAsMember(tx: Transaction, user: User, callId: string): Promise<LockedCall> {
  const locked = await lockCall(tx, callId);
  if (!locked || !mayRead(user, locked.channel)) throw notFound('call');
  return locked;
}

export async function getAddressee(
  db: Queryable,
  sender: Sender,
  signal: Signal,
): Promise<SeatRow> {
  const { call } = await getMySeat(db, sender, signal.seatId);
  const addressee = await findSeat(db, signal.toSeatId);
  if (addressee?.callId !== call.id) throw notFound('call');
  return addressee;
}

export async function updateSeat(
  tx: Transaction,
  sender: Sender,
  update: SeatUpdate,
): Promise<Outcome> {
  const { call } = await getMySeat(tx, sender, update.seatId);
  const locked = await lockAsMember(tx, sender.user, call.id);
  await saveSending(tx, update);
  return settle(tx, locked);
}

export async function leaveCall(tx: Transaction, sender: Sender, seatId: string): Promise<Outcome> {
  const { seat, call } = await getMySeat(tx, sender, seatId);
  return settle(tx, await lockAsMember(tx, sender.user, call.id), [{ seat, reason: 'ended' }]);
}

export async function declineCall(tx: Transaction, user: User, callId: string): Promise<Outcome> {
  const { channel, call } = await lockAsMember(tx, user, callId);
  return settle(tx, { channel, call: respondedBy(call, user.id) });
}

export async function pushRinging(tx: Transaction, { channel, call }: LockedCall): Promise<void> {
  if (call.kind === 'broadcast') return;
  await sendPush(tx, {
    to: readersOf(channel),
    exceptUserIds: [call.authorId, ...(await findWhoMuted(tx, channel.id))],
    text: ringingPush(channel.name, call.authorName, call.kind),
    link: `/chat/${channel.id}`,
    // The channel's own tag lets the notice of a missed call replace this one.
    tag: `chat-${channel.id}`,
  });
}
