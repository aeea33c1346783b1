import { noLaterThan, type LivePosition } from '@muster/domain/positions/position';
import type { Audience } from '@muster/domain/sync/audience';
import { DAY_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

// Every write to positions comes through this file. Phones hear of it in their next frame.

/** Residents see no position, whatever its audiences. */
export type PositionToSave = Omit<LivePosition, 'id'> & {
  audiences: Audience[];
  /** Only a person has one. */
  alertRadiusM?: number;
};

const KEPT_MS = DAY_MS;

const savedColumns = sql`
  subject_id, subject_kind, label, department_id, connector_id, audiences, lat, lng, accuracy_m,
  heading, recorded_at, alert_radius_m`;

function newestOfEach(positions: PositionToSave[]): PositionToSave[] {
  const newest = new Map<string, PositionToSave>();
  for (const position of positions) {
    const held = newest.get(position.subjectId);
    if (!held || held.recordedAt <= position.recordedAt) newest.set(position.subjectId, position);
  }
  return [...newest.values()];
}

/** Ignores a position that is older than its subject's stored one, and returns those it saved. */
export async function savePositions(
  tx: Transaction,
  positions: PositionToSave[],
): Promise<PositionToSave[]> {
  const newest = newestOfEach(
    positions.map((each) => ({ ...each, recordedAt: noLaterThan(tx.now, each.recordedAt) })),
  );
  const rows = await tx.all<{ subjectId: string }>(sql`
    insert into positions (${savedColumns})
    select ${savedColumns} from json_populate_recordset(null::positions, ${toJsonRows(newest)})
    order by subject_id
    on conflict (subject_id) do update set
      (${savedColumns}) = (select ${savedColumns} from (select excluded.*) as given),
      written_by = default
    where positions.recorded_at <= excluded.recorded_at
    returning subject_id`);
  const savedIds = new Set(rows.map(({ subjectId }) => subjectId));
  return newest.filter(({ subjectId }) => savedIds.has(subjectId));
}

export async function removePosition(tx: Transaction, subjectId: string): Promise<void> {
  await tx.run(sql`delete from positions where subject_id = ${subjectId}`);
}

export async function removeConnectorPositions(
  tx: Transaction,
  connectorId: string,
  keptIds: string[] = [],
): Promise<void> {
  await tx.run(sql`
    delete from positions where connector_id = ${connectorId} and subject_id <> all(${keptIds})`);
}

export async function showConnectorPositionsTo(
  tx: Transaction,
  connectorId: string,
  audiences: Audience[],
): Promise<void> {
  await tx.run(sql`
    update positions set audiences = ${audiences}, written_by = default
    where connector_id = ${connectorId}`);
}

export async function prunePositions(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`delete from positions where recorded_at < ${new Date(now.getTime() - KEPT_MS)}`);
}
