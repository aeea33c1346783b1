import { isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser, User } from '@muster/domain/accounts/user';
import { incidentViews } from '@muster/domain/incidents/access';
import {
  participantSchema,
  type Incident,
  type IncidentChange,
  type IncidentQuery,
  type NewIncident,
  type WholeIncident,
} from '@muster/domain/incidents/incident';
import { toList, type List } from '@muster/domain/input/list';
import { audiencesOf, pickView } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { idTaken } from '../../refusals';
import { requireDispatcher } from '../auth/permissions';
import { addTimelineEntry } from '../timeline/store';
import { lockToRun, showIncident } from './access';
import { bringIn } from './departments';
import { lockLinkable, replaceLinks } from './links';
import { handOverCommand } from './participants';
import { findIncident, findSharing, issueNumber, listVisibleIncidents } from './queries';
import { moveIncident } from './states';
import { addIncident, reviseIncident } from './store';

export async function listIncidents(
  db: Queryable,
  user: User,
  query: IncidentQuery,
): Promise<List<Incident>> {
  const incidents = isStaff(user) ? await listVisibleIncidents(db, user, query) : [];
  const linkedIds = incidents.flatMap((incident) => incident.objectIds);
  const objects = await findSharing(db, linkedIds);
  const seen = incidents.flatMap(
    (incident) => pickView(incidentViews(incident, objects), audiencesOf(user)) ?? [],
  );
  return toList(seen, query.limit);
}

export async function getIncident(db: Queryable, user: User, id: string): Promise<Incident> {
  return showIncident(db, user, await findIncident(db, id));
}

async function buildIncident(
  tx: Transaction,
  author: StaffUser,
  { id = randomUUID(), title, severity, lat, lng }: NewIncident,
): Promise<WholeIncident> {
  return {
    id,
    title,
    severity,
    lat,
    lng,
    orgId: author.orgId,
    number: await issueNumber(tx, author.orgId),
    state: 'open',
    leadDeptId: author.departmentId,
    departmentIds: [author.departmentId],
    participantIds: [author.id],
    participants: [participantSchema.parse(author)],
    removedIds: [],
    commanderId: author.id,
    objectIds: [],
    dismissReason: null,
    createdBy: author.id,
    createdAt: tx.now.toISOString(),
    resolvedAt: null,
    closedAt: null,
    archived: false,
  };
}

export async function createIncident(
  tx: Transaction,
  user: User,
  input: NewIncident,
): Promise<Incident> {
  const actor = requireDispatcher(user);
  const earlier = input.id ? await findIncident(tx, input.id) : undefined;
  if (earlier?.createdBy === actor.id) return showIncident(tx, actor, earlier);

  const { objectIds = [], departmentIds = [] } = input;
  await lockLinkable(tx, actor, objectIds, 'objectIds');
  let incident = await buildIncident(tx, actor, input);
  if (!(await addIncident(tx, incident))) throw idTaken();
  await addTimelineEntry(tx, incident.id, { kind: 'opened', actor, subject: incident.title });

  incident = await replaceLinks(tx, actor, incident, objectIds);
  for (const id of departmentIds) incident = await bringIn(tx, actor, incident, id);
  return showIncident(tx, actor, incident);
}

async function changeBasics(
  tx: Transaction,
  actor: User,
  before: WholeIncident,
  change: IncidentChange,
): Promise<WholeIncident> {
  const { id, title, severity, lat, lng } = { ...before, ...change };
  if (title !== before.title) {
    await addTimelineEntry(tx, id, { kind: 'renamed', actor, subject: title });
  }
  if (severity !== before.severity) {
    await addTimelineEntry(tx, id, { kind: 'severity_changed', actor, value: String(severity) });
  }
  if (lat !== before.lat || lng !== before.lng) {
    await addTimelineEntry(tx, id, { kind: 'moved', actor });
  }
  return reviseIncident(tx, before, { title, severity, lat, lng });
}

export async function changeIncident(
  tx: Transaction,
  user: User,
  id: string,
  change: IncidentChange,
): Promise<Incident> {
  const { objectIds, commanderId, state, dismissReason } = change;
  await lockLinkable(tx, user, objectIds ?? [], 'objectIds');

  let incident = await changeBasics(tx, user, await lockToRun(tx, user, id), change);
  if (objectIds) incident = await replaceLinks(tx, user, incident, objectIds);
  if (commanderId) incident = await handOverCommand(tx, user, incident, commanderId);
  if (state) incident = await moveIncident(tx, user, incident, { state, dismissReason });
  return showIncident(tx, user, incident);
}
