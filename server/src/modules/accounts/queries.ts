import type { StaffUser, User } from '@muster/domain/accounts/user';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export const userColumns = sql`
  users.id, users.email, users.display_name, users.is_named, users.role, users.department_id,
  users.org_id, users.active, users.language, users.share_location, users.alert_radius_m,
  users.followed_type_ids`;

export function findUser(db: Queryable, id: string): Promise<User | undefined> {
  return db.first(sql`select ${userColumns} from users where id = ${id}`);
}

export function findUserByEmail(db: Queryable, email: string): Promise<User | undefined> {
  return db.first(sql`select ${userColumns} from users where email = ${email}`);
}

export function lockUser(tx: Transaction, id: string): Promise<User> {
  return tx.one(sql`select ${userColumns} from users where id = ${id} for no key update`);
}

/** A new resident belongs to the server's city. With several cities, they pick one afterwards. */
export function insertResident(tx: Transaction, email: string): Promise<User> {
  return tx.one(sql`
    insert into users (email, display_name, org_id)
    values (
      ${email}, split_part(${email}, '@', 1),
      (select (array_agg(id))[1] from organizations where kind = 'city' having count(*) = 1))
    returning ${userColumns}`);
}

export async function updateUser(tx: Transaction, user: User): Promise<void> {
  await tx.run(sql`
    update users set
      email = ${user.email}, display_name = ${user.displayName}, is_named = ${user.isNamed},
      role = ${user.role}, department_id = ${user.departmentId}, org_id = ${user.orgId},
      active = ${user.active}, language = ${user.language}, share_location = ${user.shareLocation},
      alert_radius_m = ${user.alertRadiusM}, followed_type_ids = ${user.followedTypeIds}
    where id = ${user.id}`);
}

/** Keeps the member from leaving until the transaction ends. */
export function lockActiveMember(tx: Transaction, id: string): Promise<StaffUser | undefined> {
  return tx.first(sql`
    select ${userColumns} from users where id = ${id} and active and role <> 'resident' for share`);
}
