import type { Viewer } from '@muster/domain/accounts/roles';
import type { PushDevice } from '@muster/domain/alerts/push';
import type { Language } from '@muster/domain/language';
import { audience, audiencesOf, type Audience } from '@muster/domain/sync/audience';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export type RegisteredDevice = PushDevice & { sessionId: string; userId: string };
export type Recipient = Viewer & { language: Language };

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

/** Narrows the search by index. `audiencesOf` then decides. */
function mayBeIn(audiences: Audience[]): Sql {
  if (audiences.includes(audience.everyone)) return sql`true`;
  const ids = audiences.flatMap((name) => name.split(':')[1] ?? []);
  const communityIds = ids.filter((id) => audiences.includes(audience.community(id)));
  return sql`(
    id = any(${ids}) or org_id = any(${communityIds}) or department_id = any(
      array(select id from departments where id = any(${ids}) or org_id = any(${ids}))))`;
}

/** The active users in any of the audiences: all of them, or only those `among` some. */
export async function findRecipients(
  db: Queryable,
  audiences: Audience[],
  among?: string[],
): Promise<Recipient[]> {
  const users = await db.all<Recipient>(sql`
    select id, role, department_id, org_id, language from users
    where active and ${among ? sql`id = any(${among})` : mayBeIn(audiences)}`);
  const wanted = new Set(audiences);
  return users.filter((user) => audiencesOf(user).some((name) => wanted.has(name)));
}
