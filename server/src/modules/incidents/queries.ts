import type { StaffUser } from '@muster/domain/accounts/user';
import type { ObjectSharing } from '@muster/domain/incidents/access';
import type { IncidentQuery, WholeIncident } from '@muster/domain/incidents/incident';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';
import type { Parting } from '../agreements/partners';

const columns = sql`
  id, org_id, number, title, severity, state, lat, lng, lead_dept_id, department_ids,
  participant_ids, participants, removed_ids, commander_id, object_ids, dismiss_reason, created_by,
  created_at, resolved_at, closed_at, archived`;

function asRow(incident: WholeIncident): Sql {
  return sql`
    select ${columns} from json_populate_recordset(null::incidents, ${toJsonRows([incident])})`;
}

function hasParticipant(userId: string): Sql {
  return sql`state <> 'closed' and participant_ids @> array[${userId}::uuid]`;
}

export function findIncident(db: Queryable, id: string): Promise<WholeIncident | undefined> {
  return db.first(sql`select ${columns} from incidents where id = ${id}`);
}

/** The open and active incidents in which a user takes part. */
export function findIncidentsUnderWay(db: Queryable, userId: string): Promise<WholeIncident[]> {
  return db.all(sql`
    select ${columns} from incidents
    where ${hasParticipant(userId)} and state <> 'resolved' order by id`);
}

/** Everyone who shares an open or active incident with a user. */
export async function fellowParticipantIds(db: Queryable, userId: string): Promise<string[]> {
  const incidents = await findIncidentsUnderWay(db, userId);
  const ids = new Set(incidents.flatMap((incident) => incident.participantIds));
  return [...ids].filter((id) => id !== userId);
}

export function listVisibleIncidents(
  db: Queryable,
  { orgId, departmentId }: StaffUser,
  query: IncidentQuery,
): Promise<WholeIncident[]> {
  const listing = {
    table: sql`incidents`,
    columns,
    keys: ['seq'],
    isReadable: sql`(org_id = ${orgId} or department_ids @> array[${departmentId}::uuid])`,
    filters: { state: query.state },
  };
  return readablePage(db, listing, query);
}

// Locks are taken in one order everywhere: object, user, incident, task.
function lockWhere(tx: Transaction, condition: Sql): Promise<WholeIncident[]> {
  return tx.all(
    sql`select ${columns} from incidents where ${condition} order by id for no key update`,
  );
}

export function lockIncidents(tx: Transaction, ids: string[]): Promise<WholeIncident[]> {
  return lockWhere(tx, sql`id = any(${ids})`);
}

export function lockIncidentsOfUser(tx: Transaction, userId: string): Promise<WholeIncident[]> {
  return lockWhere(tx, hasParticipant(userId));
}

/** The incidents on phones to which any of these objects is linked, or once was. */
export function lockIncidentsNaming(
  tx: Transaction,
  objectIds: string[],
): Promise<WholeIncident[]> {
  return lockWhere(
    tx,
    sql`not archived
      and id in (select incident_id from timeline_entries where object_id = any(${objectIds}))`,
  );
}

export function lockIncidentsSharedUnder(
  tx: Transaction,
  { departmentId, formerPartnerId }: Parting,
): Promise<WholeIncident[]> {
  const bothSides = [departmentId, formerPartnerId];
  return lockWhere(tx, sql`lead_dept_id = ${departmentId} and department_ids @> ${bothSides}`);
}

export function lockIncidentsWithRemovals(
  tx: Transaction,
  departmentIds: string[],
): Promise<WholeIncident[]> {
  return lockWhere(tx, sql`department_ids && ${departmentIds} and removed_ids <> '{}'`);
}

export async function issueNumber(tx: Transaction, orgId: string): Promise<string> {
  const year = tx.now.getUTCFullYear();
  const { issued } = await tx.one<{ issued: number }>(sql`
    insert into incident_counters values (${orgId}, ${year}, 1)
    on conflict (org_id, year) do update set issued = incident_counters.issued + 1
    returning issued`);
  return `${String(year).slice(-2)}-${String(issued).padStart(4, '0')}`;
}

/** False when the id exists. */
export async function insertIncident(tx: Transaction, incident: WholeIncident): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into incidents (${columns}) ${asRow(incident)} on conflict (id) do nothing returning id`);
  return inserted !== undefined;
}

export async function updateIncident(tx: Transaction, incident: WholeIncident): Promise<void> {
  await tx.run(
    sql`update incidents set (${columns}) = (${asRow(incident)}) where id = ${incident.id}`,
  );
}

/** Who may see each of these objects. Deleted ones are left out. */
export async function findSharing(db: Queryable, objectIds: string[]): Promise<ObjectSharing[]> {
  if (objectIds.length === 0) return [];
  return db.all(sql`
    select id, owner_dept_id, visibility, shared_with from objects
    where id = any(${objectIds}) and deleted_at is null`);
}
