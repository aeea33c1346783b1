import type { User } from '@muster/domain/accounts/user';
import { incidentViews, mayRunIncident, takesPart } from '@muster/domain/incidents/access';
import type { Incident, WholeIncident } from '@muster/domain/incidents/incident';
import { CLOSED_IS_READ_ONLY } from '@muster/domain/incidents/states';
import { audiencesOf, pickView } from '@muster/domain/sync/audience';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, notFound } from '../../refusals';
import { findIncident, findSharing, lockIncidents } from './queries';

export async function showIncident(
  db: Queryable,
  user: User,
  incident: WholeIncident | undefined,
): Promise<Incident> {
  const views = incident ? incidentViews(incident, await findSharing(db, incident.objectIds)) : [];
  const seen = pickView(views, audiencesOf(user));
  if (!seen) throw notFound('incident');
  return seen;
}

/** For reading what only the participating departments see. */
export async function findAsInsider(db: Queryable, user: User, id: string): Promise<WholeIncident> {
  const incident = await findIncident(db, id);
  if (!incident || !takesPart(user, incident)) throw notFound('incident');
  return incident;
}

function requireInsider(user: User, incident: WholeIncident | undefined): WholeIncident {
  if (incident && takesPart(user, incident)) return incident;
  const seesOutline = incident && pickView(incidentViews(incident, []), audiencesOf(user));
  throw seesOutline ? forbidden('Your department is not on this incident.') : notFound('incident');
}

/** For what any staff of a participating department may do. */
export async function lockForWork(tx: Transaction, user: User, id: string): Promise<WholeIncident> {
  const [locked] = await lockIncidents(tx, [id]);
  const incident = requireInsider(user, locked);
  if (incident.state === 'closed') throw conflict('incident_closed', CLOSED_IS_READ_ONLY);
  return incident;
}

export async function lockToRun(tx: Transaction, user: User, id: string): Promise<WholeIncident> {
  const incident = await lockForWork(tx, user, id);
  if (mayRunIncident(user, incident)) return incident;
  throw forbidden('Only a dispatcher or an admin can do that.');
}
