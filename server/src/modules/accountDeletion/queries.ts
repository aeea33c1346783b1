import type { User } from '@muster/domain/accounts/user';
import { audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';

/** Returns their ids. */
export async function deleteEmergenciesOf(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    sql`delete from emergencies where user_id = ${userId} returning id`,
  );
  return rows.map(({ id }) => id);
}

/** Deletes what only this user saw or used. Their phones wipe their own copies. */
export async function deletePersonalRows(tx: Transaction, { id, email }: User): Promise<void> {
  const alone = [audience.user(id)];
  const isTheirsAlone = sql`audiences && ${alone} and cardinality(audiences) = 1`;
  const statements = [
    sql`delete from sign_in_codes where email = ${email}`,
    sql`delete from push_devices using sessions where session_id = id and user_id = ${id}`,
    sql`update sessions set device_name = null where user_id = ${id}`,
    sql`update audit_entries set subject = null
      where action in ('signed_in', 'device_revoked') and coalesce(member_id, actor_id) = ${id}`,
    sql`update reports set reporter_id = null where reporter_id = ${id}`,
    sql`delete from answered_writes where user_id = ${id}`,
    sql`delete from warnings where user_id = ${id}`,
    sql`delete from read_marks where user_id = ${id}`,
    sql`delete from alert_readings where user_id = ${id}`,
    sql`delete from alerts where ${isTheirsAlone}`,
    sql`delete from published where ${isTheirsAlone}`,
  ];
  for (const statement of statements) await tx.run(statement);
}
