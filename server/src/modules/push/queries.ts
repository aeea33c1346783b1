import type { PushDevice } from '@muster/domain/alerts/push';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export type RegisteredDevice = PushDevice & { sessionId: string; userId: string };

export async function saveDevice(
  tx: Transaction,
  sessionId: string,
  { token, platform }: PushDevice,
): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
  await tx.run(sql`delete from push_devices where token = ${token}`);
  await tx.run(sql`
    insert into push_devices (session_id, token, platform)
    values (${sessionId}, ${token}, ${platform})
    on conflict (session_id) do update set token = excluded.token, platform = excluded.platform`);
}

export function findDevices(db: Queryable, userIds: string[]): Promise<RegisteredDevice[]> {
  return db.all(sql`
    select session_id, user_id, token, platform
    from push_devices join sessions on sessions.id = session_id
    where user_id = any(${userIds}) and ended_at is null`);
}

export async function removeDevices(db: Queryable, devices: PushDevice[]): Promise<void> {
  if (devices.length === 0) return;
  const tokens = devices.map(({ token }) => token);
  await db.run(sql`delete from push_devices where token = any(${tokens})`);
}
