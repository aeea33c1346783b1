import type { ConnectorSettings } from '@muster/domain/connectors/connector';
import type { ListQuery } from '@muster/domain/input/list';
import type { Fault } from '@muster/domain/sources/faults';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

export interface StoredConnector extends ConnectorSettings {
  id: string;
  departmentId: string;
  orgId: string;
  sealedSecrets: string | null;
  revision: number;
  paused: boolean;
  failures: number;
  lastFault: Fault | null;
  lastSyncAt: string | null;
  recordCount: number;
  refusedCount: number;
  cursor: string | null;
}

const columns = sql`
  id, department_id, name, kind, format, endpoint, sealed_secrets, poll_sec, type_id, visibility,
  shared_with, field_map, hazard_minutes, keep_hours, threshold, revision, paused, failures,
  last_fault, last_sync_at, record_count, refused_count, cursor`;

const selectConnectors = sql`
  select ${columns}, (select org_id from departments where id = department_id) from connectors`;

export function findConnector(db: Queryable, id: string): Promise<StoredConnector | undefined> {
  return db.first(sql`${selectConnectors} where id = ${id}`);
}

export function lockConnector(tx: Transaction, id: string): Promise<StoredConnector | undefined> {
  return tx.first(sql`${selectConnectors} where id = ${id} for no key update`);
}

export function listConnectorsOf(
  db: Queryable,
  departmentId: string,
  query: ListQuery,
): Promise<StoredConnector[]> {
  return db.all(
    sql`${selectConnectors} where department_id = ${departmentId} and ${pageById(query)}`,
  );
}

export function lockConnectorsSharedWith(
  tx: Transaction,
  departmentId: string,
  partnerId: string,
): Promise<StoredConnector[]> {
  return tx.all(sql`
    ${selectConnectors} where department_id = ${departmentId} and ${partnerId} = any(shared_with)
    order by id for no key update`);
}

export function listAllConnectors(db: Queryable): Promise<{ id: string }[]> {
  return db.all(sql`select id from connectors`);
}

/** False when the id exists. */
export async function insertConnector(
  tx: Transaction,
  connector: StoredConnector,
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into connectors (${columns})
    select ${columns} from json_populate_recordset(null::connectors, ${toJsonRows([connector])})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

export async function updateConnector(tx: Transaction, connector: StoredConnector): Promise<void> {
  await tx.run(sql`
    update connectors set (${columns}) = (
      select ${columns} from json_populate_recordset(null::connectors, ${toJsonRows([connector])}))
    where id = ${connector.id}`);
}

export async function deleteConnectorRow(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`delete from connectors where id = ${id}`);
}
