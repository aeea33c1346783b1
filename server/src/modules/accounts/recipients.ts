import type { Viewer } from '@muster/domain/accounts/roles';
import type { Language } from '@muster/domain/language';
import { audience, type Audience } from '@muster/domain/sync/audience';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';

type Recipient = Viewer & { language: Language };

/** `audiencesOf`, turned around: true of the active users who are in any of the audiences. */
function isIn(audiences: Audience[]): Sql {
  if (audiences.includes(audience.everyone)) return sql`active`;

  function idsOf(kind: (id: string) => Audience): string[] {
    const prefix = kind('');
    return audiences.flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : []));
  }

  const dispatches = sql`role in ('dispatcher', 'admin')`;
  return sql`active and (
    id = any(${idsOf(audience.user)})
    or org_id = any(${idsOf(audience.community)})
    or org_id = any(${idsOf(audience.organizationStaff)}) and (role = 'responder' or ${dispatches})
    or org_id = any(${idsOf(audience.organizationDispatchers)}) and ${dispatches}
    or department_id = any(${idsOf(audience.department)})
    or department_id = any(${idsOf(audience.dispatchers)}) and ${dispatches}
    or department_id = any(${idsOf(audience.admins)}) and role = 'admin')`;
}

/** All who are in the audiences, or only those `among` some users. */
export function findRecipients(
  db: Queryable,
  audiences: Audience[],
  among?: string[],
): Promise<Recipient[]> {
  return db.all(sql`
    select id, role, department_id, org_id, language from users
    where ${isIn(audiences)} and ${among ? sql`id = any(${among})` : sql`true`}`);
}

export async function hasRecipientBesides(
  db: Queryable,
  audiences: Audience[],
  userIds: string[],
): Promise<boolean> {
  const other = await db.first(
    sql`select id from users where ${isIn(audiences)} and id <> all(${userIds}) limit 1`,
  );
  return other !== undefined;
}
