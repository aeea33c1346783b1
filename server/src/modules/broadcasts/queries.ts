import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { SeatRow } from '../calls/queries';

export function findSeatByToken(db: Queryable, token: string): Promise<SeatRow | undefined> {
  return db.first(sql`select * from call_seats where relay_token = ${token}`);
}

/** False when the seat was dropped, or given another session, since it was read. */
export async function replaceRelaySession(
  db: Queryable,
  seat: SeatRow,
  url: string,
): Promise<boolean> {
  const updated = await db.first(sql`
    update call_seats set relay_session_url = ${url}
    where id = ${seat.id} and relay_session_url is not distinct from ${seat.relaySessionUrl}
    returning id`);
  return updated !== undefined;
}
