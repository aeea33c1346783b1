import type { Emergency } from '@muster/domain/emergencies/emergency';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export function findEmergency(db: Queryable, id: string): Promise<Emergency | undefined> {
  return db.first(sql`select * from emergencies where id = ${id}`);
}

export function lockEmergency(tx: Transaction, id: string): Promise<Emergency> {
  return tx.one(sql`select * from emergencies where id = ${id} for update`);
}

export function lockLiveEmergenciesOf(tx: Transaction, userIds: string[]): Promise<Emergency[]> {
  return tx.all(sql`
    select * from emergencies where user_id = any(${userIds}) and ended_at is null
    order by id for update`);
}

/** False when the id exists. */
export async function insertEmergency(tx: Transaction, emergency: Emergency): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into emergencies
    select * from json_populate_recordset(null::emergencies, ${toJsonRows([emergency])})
    on conflict (id) do nothing returning id`);
  return inserted !== undefined;
}

export async function updateEmergency(tx: Transaction, emergency: Emergency): Promise<void> {
  const { id, fix, acknowledgedBy, endedAt } = emergency;
  await tx.run(sql`
    update emergencies
    set fix = ${fix}, acknowledged_by = ${JSON.stringify(acknowledgedBy)}, ended_at = ${endedAt}
    where id = ${id}`);
}
