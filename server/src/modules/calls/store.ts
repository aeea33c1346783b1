import { broadcastRecords } from '@muster/domain/calls/broadcast';
import { callRecords, carriesCalls, RING_MS } from '@muster/domain/calls/call';
import type { EndReason } from '@muster/domain/calls/signalling';
import type { Channel } from '@muster/domain/chat/channel';
import { readersOf } from '@muster/domain/conversations/readership';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { hasRecipientBesides } from '../accounts/recipients';
import { lockChannel } from '../chat/channelQueries';
import { logCall } from '../chat/messages';
import { publishTo, unpublish } from '../feed/publish';
import {
  deleteCall,
  deleteSeats,
  findCall,
  findSeats,
  saveCall,
  type CallRow,
  type SeatRow,
} from './queries';
import type { Leaver, Outcome } from './rooms';

// Every change to a call holds its channel's lock, which keeps the membership still, and ends in
// `settle`.

export interface LockedCall {
  channel: Channel;
  call: CallRow;
}

export const callStarted: Happening<LockedCall> = { name: 'call started' };
export const seatsDropped: Happening<SeatRow[]> = { name: 'seats dropped' };

export async function lockCall(tx: Transaction, id: string): Promise<LockedCall | undefined> {
  const unlocked = await findCall(tx, id);
  const channel = unlocked && (await lockChannel(tx, unlocked.channelId));
  const call = channel && (await findCall(tx, id));
  return call && { channel, call };
}

function isRinging({ startedAt }: CallRow, now: Date): boolean {
  return now.getTime() - Date.parse(startedAt) < RING_MS;
}

async function hasEveryoneDeclined(
  tx: Transaction,
  { channel, call }: LockedCall,
): Promise<boolean> {
  if (call.respondedIds.every((id) => id === call.authorId)) return false;
  return !(await hasRecipientBesides(tx, readersOf(channel), call.respondedIds));
}

async function reasonToEnd(
  tx: Transaction,
  locked: LockedCall,
  seats: SeatRow[],
): Promise<EndReason | null> {
  const { channel, call } = locked;
  if (seats.length === 0 || !carriesCalls(channel)) return 'ended';
  if (call.kind === 'broadcast') return seats.some(({ isHost }) => isHost) ? null : 'ended';
  if (call.answeredAt) return seats.length > 1 ? null : 'ended';
  if (!isRinging(call, tx.now)) return 'unanswered';
  return (await hasEveryoneDeclined(tx, locked)) ? 'declined' : null;
}

function publishCall(
  tx: Transaction,
  { channel, call }: LockedCall,
  seats: SeatRow[],
): Promise<void> {
  const { id, kind, authorId, authorName, startedAt, respondedIds } = call;
  const place = { id, channelId: channel.id, channelName: channel.name };
  if (kind === 'broadcast') {
    const viewerCount = seats.filter(({ isHost }) => !isHost).length;
    const broadcast = { ...place, hostId: authorId, hostName: authorName, startedAt, viewerCount };
    return publishTo(tx, broadcastRecords, broadcast, readersOf(channel));
  }
  const people = {
    callerName: authorName,
    memberIds: seats.map(({ userId }) => userId),
    respondedIds,
  };
  const record = { ...place, ...people, kind, isRinging: isRinging(call, tx.now) };
  return publishTo(tx, callRecords, record, readersOf(channel));
}

async function endCall(tx: Transaction, { channel, call }: LockedCall): Promise<void> {
  const { id, kind, answeredAt, authorId, authorName, authorDeptId } = call;
  await deleteCall(tx, id);
  if (kind === 'broadcast') return unpublish(tx, broadcastRecords, [id]);

  await unpublish(tx, callRecords, [id]);
  const durationMs = answeredAt ? tx.now.getTime() - Date.parse(answeredAt) : null;
  await logCall(tx, channel, { authorId, authorName, authorDeptId }, { kind, durationMs });
}

async function drop(tx: Transaction, leavers: Leaver[]): Promise<void> {
  const ids = leavers.map(({ seat }) => seat.id);
  if (ids.length > 0) await tx.announce(seatsDropped, await deleteSeats(tx, ids));
}

/** Drops the leavers. Then it saves and publishes the call, or ends it if it cannot go on. */
export async function settle(
  tx: Transaction,
  locked: LockedCall,
  leavers: Leaver[] = [],
): Promise<Outcome> {
  const call = { ...locked.call, revision: locked.call.revision + 1 };
  await drop(tx, leavers);
  const seats = await findSeats(tx, call.id);

  const reason = await reasonToEnd(tx, locked, seats);
  if (reason) {
    const last = seats.map((seat) => ({ seat, reason }));
    await drop(tx, last);
    await endCall(tx, locked);
    return { call, seats: [], leavers: [...leavers, ...last] };
  }
  await saveCall(tx, call);
  await publishCall(tx, locked, seats);
  return { call, seats, leavers };
}
