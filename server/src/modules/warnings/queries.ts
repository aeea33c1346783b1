import type { StaffUser, User } from '@muster/domain/accounts/user';
import type { Fix } from '@muster/domain/geometry/fix';
import { PRESENCE_MS } from '@muster/domain/warnings/move';
import type { ServerWarning, Warning } from '@muster/domain/warnings/warning';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { userColumns } from '../accounts/queries';
import { positionVisibleTo } from '../positions/queries';

export type WarningRow = ServerWarning & { userId: string };
export type UsersWarning = Warning & { userId: string };
export type PlacedUser = StaffUser & Fix;

const warningColumns = sql`
  user_id, hazard_id, id, level, whereabouts, has_left, is_approximate, is_delivered, fired_at,
  sounded_at, acknowledged_at`;

const placedUsers = sql`
  select ${userColumns}, lat, lng, accuracy_m, heading, recorded_at
  from positions join users on users.id = positions.subject_id`;

/** True of all who are in range of one of the hazards, and of a few more. */
function mayBeInRangeOf(hazardIds: string[]): Sql {
  const zones = sql`array(
    select st_translate(box_around(shape, hazard_radius_m), turn, 0)
    from objects, unnest(array[-360, 0, 360]) as turn where objects.id = any(${hazardIds}))`;
  // The first test is the indexed one, and the second the closer one.
  return sql`
    box_around(square, positions.alert_radius_m) && any(${zones})
    and box_around(st_point(lng, lat, 4326), positions.alert_radius_m) && any(${zones})`;
}

function isPresent(now: Date): Sql {
  return sql`recorded_at > ${new Date(now.getTime() - PRESENCE_MS)}`;
}

/** A user's row is the lock on their warnings. A position report holds it too. */
export function lockPeopleNear(tx: Transaction, hazardIds: string[]): Promise<PlacedUser[]> {
  return tx.all(sql`
    ${placedUsers} where ${isPresent(tx.now)} and ${mayBeInRangeOf(hazardIds)}
    order by users.id for no key update of users`);
}

export function findSeenPeopleNear(
  db: Queryable,
  viewer: User,
  hazardId: string,
): Promise<PlacedUser[]> {
  return db.all(sql`
    ${placedUsers} where ${positionVisibleTo(viewer)} and ${mayBeInRangeOf([hazardId])}
    order by users.id`);
}

export function findPresentPeople(tx: Transaction, userIds: string[]): Promise<PlacedUser[]> {
  return tx.all(sql`${placedUsers} where users.id = any(${userIds}) and ${isPresent(tx.now)}`);
}

export function findFollowers(db: Queryable, typeIds: string[]): Promise<User[]> {
  return db.all(
    sql`select ${userColumns} from users where active and followed_type_ids && ${typeIds}`,
  );
}

export function findWarningsOf(db: Queryable, userIds: string[]): Promise<WarningRow[]> {
  return db.all(sql`select ${warningColumns} from warnings where user_id = any(${userIds})`);
}

export function findWarningsAbout(db: Queryable, hazardIds: string[]): Promise<WarningRow[]> {
  return db.all(sql`select ${warningColumns} from warnings where hazard_id = any(${hazardIds})`);
}

/** Leaves out those that can no longer hold a new warning back, as the user left long ago. */
export function findOpenWarnings(
  db: Queryable,
  userIds: string[],
  firedSince: Date,
): Promise<WarningRow[]> {
  return db.all(sql`
    select ${warningColumns} from warnings
    where user_id = any(${userIds}) and (whereabouts <> 'away' or fired_at > ${firedSince})`);
}

export function findWarning(
  db: Queryable,
  userId: string,
  hazardId: string,
): Promise<WarningRow | undefined> {
  return db.first(sql`
    select ${warningColumns} from warnings where user_id = ${userId} and hazard_id = ${hazardId}`);
}

export function findWarningsBefore(db: Queryable, cutoff: Date): Promise<WarningRow[]> {
  return db.all(sql`select ${warningColumns} from warnings where sounded_at < ${cutoff}`);
}

/** Returns the ids of the earlier warnings that these replace. */
export async function upsertWarnings(tx: Transaction, warnings: WarningRow[]): Promise<string[]> {
  const replaced = await tx.all<{ id: string }>(sql`
    with given as (select * from json_populate_recordset(null::warnings, ${toJsonRows(warnings)})),
    saved as (
      insert into warnings select * from given
      on conflict (user_id, hazard_id) do update
      set (${warningColumns}) = (select ${warningColumns} from (select excluded.*) as one))
    select warnings.id from warnings join given using (user_id, hazard_id)
    where warnings.id <> given.id`);
  return replaced.map(({ id }) => id);
}

export async function updateWhereabouts(tx: Transaction, warnings: UsersWarning[]): Promise<void> {
  await tx.run(sql`
    update warnings set whereabouts = given.whereabouts, has_left = given.has_left
    from json_populate_recordset(null::warnings, ${toJsonRows(warnings)}) as given
    where (warnings.user_id, warnings.hazard_id) = (given.user_id, given.hazard_id)`);
}

export async function deleteWarnings(tx: Transaction, warnings: WarningRow[]): Promise<void> {
  await tx.run(sql`
    delete from warnings where (user_id, hazard_id) in (
      select user_id, hazard_id
      from json_populate_recordset(null::warnings, ${toJsonRows(warnings)}))`);
}
