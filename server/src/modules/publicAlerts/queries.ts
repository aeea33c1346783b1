import type { PublicAlert } from '@muster/domain/alerts/publicAlert';
import type { ListQuery } from '@muster/domain/input/list';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

const columns = sql`
  id, org_id, department_id, alert_id, title, message, area, expires_at, created_at, ended_at`;

export function findPublicAlert(db: Queryable, id: string): Promise<PublicAlert | undefined> {
  return db.first(sql`select ${columns} from public_alerts where id = ${id}`);
}

export function listAlertsInForce(
  db: Queryable,
  orgId: string | null,
  query: ListQuery,
): Promise<PublicAlert[]> {
  return db.all(sql`
    select ${columns} from public_alerts
    where org_id = ${orgId} and ended_at is null and ${pageById(query)}`);
}

/** False when the id is taken. */
export async function insertPublicAlert(
  tx: Transaction,
  alert: PublicAlert & { createdBy: string },
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into public_alerts
    select * from json_populate_recordset(null::public_alerts, ${toJsonRows([alert])})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

/** Gives nothing for one that had already ended. */
export function markEnded(tx: Transaction, id: string): Promise<PublicAlert | undefined> {
  return tx.first(sql`
    update public_alerts set ended_at = ${tx.now} where id = ${id} and ended_at is null
    returning ${columns}`);
}
