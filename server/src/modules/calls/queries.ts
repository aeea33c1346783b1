import type { Seat, SeatRequest, SeatUpdate } from '@muster/domain/calls/signalling';
import type { Byline } from '@muster/domain/conversations/readership';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

/** Its author is the caller, or a broadcast's host. */
export interface CallRow extends Byline {
  id: string;
  channelId: string;
  kind: SeatRequest['kind'];
  authorId: string;
  authorName: string;
  startedAt: string;
  answeredAt: string | null;
  respondedIds: string[];
  isRelayed: boolean;
  revision: number;
}

export interface SeatRow extends Seat {
  callId: string;
  userId: string;
  sessionId: string;
  joinedAt: string;
  seenAt: string;
  relayToken: string;
  relaySessionUrl: string | null;
}

export type SeatKey = Pick<SeatRow, 'id' | 'sessionId'>;

export function findCall(db: Queryable, id: string): Promise<CallRow | undefined> {
  return db.first(sql`select * from calls where id = ${id}`);
}

export function findAllCalls(db: Queryable): Promise<CallRow[]> {
  return db.all(sql`select * from calls`);
}

export function findCallsIn(db: Queryable, channelId: string): Promise<CallRow[]> {
  return db.all(sql`select * from calls where channel_id = ${channelId}`);
}

export function findCallsWith(db: Queryable, userId: string): Promise<CallRow[]> {
  return db.all(sql`
    select * from calls where id in (select call_id from call_seats where user_id = ${userId})`);
}

export function saveCall(tx: Transaction, call: CallRow): Promise<void> {
  return tx.run(sql`
    insert into calls select * from json_populate_recordset(null::calls, ${toJsonRows([call])})
    on conflict (id) do update set
      answered_at = excluded.answered_at, responded_ids = excluded.responded_ids,
      revision = excluded.revision`);
}

export function deleteCall(tx: Transaction, id: string): Promise<void> {
  return tx.run(sql`delete from calls where id = ${id}`);
}

export function findSeat(db: Queryable, id: string): Promise<SeatRow | undefined> {
  return db.first(sql`select * from call_seats where id = ${id}`);
}

export function findSeats(db: Queryable, callId: string): Promise<SeatRow[]> {
  return db.all(sql`select * from call_seats where call_id = ${callId} order by joined_at, id`);
}

/** False when the id is taken. */
export async function insertSeat(tx: Transaction, seat: SeatRow): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into call_seats
    select * from json_populate_recordset(null::call_seats, ${toJsonRows([seat])})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

export function saveSending(tx: Transaction, update: SeatUpdate): Promise<void> {
  return tx.run(sql`
    update call_seats
    set is_muted = ${update.isMuted}, is_camera_on = ${update.isCameraOn}, seen_at = ${tx.now}
    where id = ${update.seatId}`);
}

export function deleteSeats(tx: Transaction, ids: string[]): Promise<SeatRow[]> {
  return tx.all(sql`delete from call_seats where id = any(${ids}) returning *`);
}

/** A seat that is being changed is skipped, so that this never deadlocks with a call's end. */
export function markSeen(db: Queryable, seats: SeatKey[], now: Date): Promise<void> {
  return db.run(sql`
    update call_seats set seen_at = ${now} where id in (
      select id from call_seats where (id, session_id) in (
        select id, session_id from json_populate_recordset(null::call_seats, ${toJsonRows(seats)}))
      for no key update skip locked)`);
}
