import type { User } from '@muster/domain/accounts/user';
import type {
  DismissReason,
  IncidentState,
  WholeIncident,
} from '@muster/domain/incidents/incident';
import { CLOSE_AFTER_MS, incidentMoveProblem } from '@muster/domain/incidents/states';
import { limits } from '@muster/domain/limits';
import type { Transaction } from '../../database/transaction';
import { cancelJob, enqueue, type Job } from '../../jobs';
import { conflict } from '../../refusals';
import { addTimelineEntry } from '../timeline/store';
import { lockIncidents } from './queries';
import { reviseIncident } from './store';

type Resolution = Pick<WholeIncident, 'id' | 'resolvedAt'>;

export const closeIncidentJob: Job<Resolution> = { name: 'close_incident' };
export const archiveIncidentJob: Job<{ id: string }> = { name: 'archive_incident' };

function closeKeyOf({ id }: WholeIncident): string {
  return `${closeIncidentJob.name}:${id}`;
}

export async function activate(tx: Transaction, incident: WholeIncident): Promise<void> {
  await addTimelineEntry(tx, incident.id, { kind: 'activated', actor: null });
  await reviseIncident(tx, incident, { state: 'active' });
}

async function resolve(
  tx: Transaction,
  actor: User,
  incident: WholeIncident,
): Promise<WholeIncident> {
  const resolvedAt = tx.now.toISOString();
  const timer = { key: closeKeyOf(incident), runAt: new Date(tx.now.getTime() + CLOSE_AFTER_MS) };
  await enqueue(tx, closeIncidentJob, { id: incident.id, resolvedAt }, timer);
  await addTimelineEntry(tx, incident.id, { kind: 'resolved', actor });
  return reviseIncident(tx, incident, { state: 'resolved', resolvedAt });
}

async function reopen(
  tx: Transaction,
  actor: User,
  incident: WholeIncident,
): Promise<WholeIncident> {
  await cancelJob(tx, closeKeyOf(incident));
  await addTimelineEntry(tx, incident.id, { kind: 'reopened', actor });
  return reviseIncident(tx, incident, { state: 'active', resolvedAt: null });
}

async function close(
  tx: Transaction,
  actor: User | null,
  incident: WholeIncident,
  dismissReason: DismissReason | null = null,
): Promise<WholeIncident> {
  const runAt = new Date(tx.now.getTime() + limits.finishedWorkOnPhoneMs);
  await enqueue(tx, archiveIncidentJob, { id: incident.id }, { runAt });
  const kind = dismissReason ? 'dismissed' : 'closed';
  await addTimelineEntry(tx, incident.id, { kind, actor, value: dismissReason });
  const closedAt = tx.now.toISOString();
  return reviseIncident(tx, incident, { state: 'closed', closedAt, dismissReason });
}

export async function moveIncident(
  tx: Transaction,
  actor: User,
  incident: WholeIncident,
  { state, dismissReason }: { state: IncidentState; dismissReason?: DismissReason },
): Promise<WholeIncident> {
  const problem = incidentMoveProblem(incident.state, state, dismissReason);
  if (problem) throw conflict('illegal_move', problem);

  if (state === 'resolved') return resolve(tx, actor, incident);
  if (state === 'active') return reopen(tx, actor, incident);
  return close(tx, actor, incident, incident.state === 'open' ? dismissReason : null);
}

/** A job that was already running when the incident was reopened finds another `resolvedAt`. */
export async function closeIfStillResolved(
  tx: Transaction,
  { id, resolvedAt }: Resolution,
): Promise<void> {
  const [incident] = await lockIncidents(tx, [id]);
  if (incident?.state !== 'resolved' || incident.resolvedAt !== resolvedAt) return;
  await close(tx, null, incident);
}

export async function archiveIncident(tx: Transaction, id: string): Promise<void> {
  const [incident] = await lockIncidents(tx, [id]);
  if (incident) await reviseIncident(tx, incident, { archived: true });
}
