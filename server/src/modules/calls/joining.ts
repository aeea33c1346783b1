import type { User } from '@muster/domain/accounts/user';
import { MOST_DIRECT_VIEWERS } from '@muster/domain/calls/broadcast';
import { carriesCalls, MOST_IN_CALL } from '@muster/domain/calls/call';
import type { SeatRequest } from '@muster/domain/calls/signalling';
import type { Channel } from '@muster/domain/chat/channel';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { conflict, idTaken } from '../../refusals';
import { requireDispatcher, requireStaff } from '../auth/permissions';
import { lockAsMember } from '../chat/channels';
import {
  findCallsIn,
  findSeats,
  insertSeat,
  saveCall,
  type CallRow,
  type SeatRow,
} from './queries';
import type { Outcome } from './rooms';
import { callStarted, settle } from './store';

interface Joiner extends SeatRequest {
  user: User;
  sessionId: string;
  hasRelay: boolean;
}

const FULL = {
  audio: 'This call is full. An audio call holds 8 people.',
  video: 'This call is full. A video call holds 4 people.',
  broadcast: 'This broadcast is full. It reaches 6 viewers at a time.',
};

function wantsToHost({ kind, callId }: SeatRequest): boolean {
  return kind === 'broadcast' && !callId;
}

async function startCall(tx: Transaction, channel: Channel, joiner: Joiner): Promise<CallRow> {
  const author = requireStaff(joiner.user);
  const call = {
    id: randomUUID(),
    channelId: channel.id,
    kind: joiner.kind,
    authorId: author.id,
    authorName: author.displayName,
    authorDeptId: author.departmentId,
    startedAt: tx.now.toISOString(),
    answeredAt: null,
    respondedIds: [],
    isRelayed: joiner.kind === 'broadcast' && joiner.hasRelay,
    revision: 0,
  };
  await saveCall(tx, call);
  await tx.announce(callStarted, { channel, call });
  return call;
}

/** Two people who call at the same moment end up in one call. */
async function findOrStart(tx: Transaction, channel: Channel, joiner: Joiner): Promise<CallRow> {
  const isBroadcast = joiner.kind === 'broadcast';
  const calls = await findCallsIn(tx, channel.id);
  const live = calls.find(({ kind }) => (kind === 'broadcast') === isBroadcast);

  if (joiner.callId && joiner.callId !== live?.id) {
    throw conflict('call_over', isBroadcast ? 'This broadcast has ended.' : 'This call has ended.');
  }
  if (!live) return startCall(tx, channel, joiner);
  if (live.kind !== joiner.kind) {
    throw conflict('call_under_way', 'Another call has just begun in this chat. Join it there.');
  }
  if (wantsToHost(joiner) && live.authorId !== joiner.user.id) {
    throw conflict('call_under_way', 'Someone is already broadcasting to this group.');
  }
  return live;
}

function buildSeat(call: CallRow, joiner: Joiner, now: string): SeatRow {
  return {
    id: joiner.seatId,
    callId: call.id,
    userId: joiner.user.id,
    sessionId: joiner.sessionId,
    name: joiner.user.displayName,
    isHost: wantsToHost(joiner),
    isMuted: false,
    isCameraOn: false,
    joinedAt: now,
    seenAt: now,
    relayToken: randomUUID(),
    relaySessionUrl: null,
  };
}

function seatLimitOf({ kind, isRelayed }: CallRow): number {
  if (kind !== 'broadcast') return MOST_IN_CALL[kind];
  return isRelayed ? Infinity : MOST_DIRECT_VIEWERS + 1;
}

export function respondedBy(call: CallRow, userId: string): CallRow {
  return { ...call, respondedIds: [...new Set([...call.respondedIds, userId])] };
}

export async function joinCall(tx: Transaction, joiner: Joiner): Promise<Outcome> {
  const { user } = joiner;
  const channel = await lockAsMember(tx, user, joiner.channelId);
  if (wantsToHost(joiner)) requireDispatcher(user);
  if (!carriesCalls(channel)) {
    throw conflict('no_calls', 'A public or closed chat has no calls or broadcasts.');
  }

  const now = tx.now.toISOString();
  const call = await findOrStart(tx, channel, joiner);
  const seat = buildSeat(call, joiner, now);
  const seats = await findSeats(tx, call.id);
  const replaced = seats.filter(
    ({ userId, isHost }) => userId === user.id && isHost === seat.isHost,
  );
  if (seats.length - replaced.length >= seatLimitOf(call))
    throw conflict('call_full', FULL[call.kind]);
  if (!(await insertSeat(tx, seat))) throw idTaken();

  const answeredAt = call.answeredAt ?? (user.id === call.authorId ? null : now);
  return settle(
    tx,
    { channel, call: { ...respondedBy(call, user.id), answeredAt } },
    replaced.map((earlier) => ({ seat: earlier, reason: 'moved' })),
  );
}
