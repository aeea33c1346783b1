import { incidentViews } from '@muster/domain/incidents/access';
import { incidentRecords, type WholeIncident } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { publish, unpublish } from '../feed/publish';
import { findSharing, insertIncident, updateIncident } from './queries';

// Every write to incidents comes through this file, which saves, publishes and announces it.
// The caller holds the incident's lock, and has checked that the write is allowed.

/** `before` is null for a new incident. Both hold every link, so neither may go to a phone. */
export interface IncidentRevision {
  before: WholeIncident | null;
  after: WholeIncident;
}

export const incidentChanged: Happening<IncidentRevision> = { name: 'incident changed' };

/** Whether the incident's tasks, timeline and roll call now belong on other phones. */
export function changesReaders({ before, after }: IncidentRevision): boolean {
  if (!before) return false;
  return (
    before.archived !== after.archived || before.departmentIds.join() !== after.departmentIds.join()
  );
}

export async function publishIncident(tx: Transaction, incident: WholeIncident): Promise<void> {
  if (incident.archived) return unpublish(tx, incidentRecords, [incident.id]);
  const views = incidentViews(incident, await findSharing(tx, incident.objectIds));
  await publish(tx, incidentRecords, [{ id: incident.id, views, urgent: isUnderWay(incident) }]);
}

/** False when the id exists. */
export async function addIncident(tx: Transaction, incident: WholeIncident): Promise<boolean> {
  if (!(await insertIncident(tx, incident))) return false;
  await publishIncident(tx, incident);
  await tx.announce(incidentChanged, { before: null, after: incident });
  return true;
}

export async function reviseIncident(
  tx: Transaction,
  before: WholeIncident,
  change: Partial<Omit<WholeIncident, 'id' | 'participantIds'>>,
): Promise<WholeIncident> {
  const changed = { ...before, ...change };
  const participantIds = changed.participants.map(({ id }) => id);
  const commanderId = participantIds.find((id) => id === changed.commanderId) ?? null;
  const after = { ...changed, participantIds, commanderId };
  await updateIncident(tx, after);
  await publishIncident(tx, after);
  await tx.announce(incidentChanged, { before, after });
  return after;
}
