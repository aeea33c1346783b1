import type { RollCall } from '@muster/domain/incidents/rollCall';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

const columns = sql`id, incident_id, started_by, started_by_name, started_at, asked, answers`;

export function findRollCall(db: Queryable, id: string): Promise<RollCall | undefined> {
  return db.first(sql`select ${columns} from roll_calls where id = ${id}`);
}

export function findLatestRollCall(
  db: Queryable,
  incidentId: string,
): Promise<RollCall | undefined> {
  return db.first(sql`
    select ${columns} from roll_calls where incident_id = ${incidentId} order by seq desc limit 1`);
}

/** The caller holds the incident's lock, which stands for its roll calls too. */
export async function saveRollCall(tx: Transaction, rollCall: RollCall): Promise<void> {
  await tx.run(sql`
    insert into roll_calls (${columns})
    select ${columns} from json_populate_recordset(null::roll_calls, ${toJsonRows([rollCall])})
    on conflict (id) do update set asked = excluded.asked, answers = excluded.answers`);
}
