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
export const incidentChanged: Happening<{ before: WholeIncident | null; after: WholeIncident }> = {
  name: 'incident changed',
};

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
  const { participants = before.participants } = change;
  const after = { ...before, ...change, participantIds: participants.map(({ id }) => id) };
  await updateIncident(tx, after);
  await publishIncident(tx, after);
  await tx.announce(incidentChanged, { before, after });
  return after;
}
