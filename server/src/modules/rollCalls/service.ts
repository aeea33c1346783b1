import type { User } from '@muster/domain/accounts/user';
import { mayCallRoll } from '@muster/domain/incidents/access';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import {
  rollCallRecords,
  standingOf,
  type NewAnswer,
  type RollCall,
} from '@muster/domain/incidents/rollCall';
import { audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, notFound } from '../../refusals';
import { publishTo, unpublish } from '../feed/publish';
import { lockForWork } from '../incidents/access';
import { addTimelineEntry, plausibleTime } from '../timeline/store';
import { tellHelpNeeded, tellRollCalled } from './notices';
import { findLatestRollCall, findRollCall, saveRollCall } from './queries';

async function publishLatestRollCall(tx: Transaction, incident: WholeIncident): Promise<void> {
  const latest = await findLatestRollCall(tx, incident.id);
  if (!latest) return;
  if (incident.archived) return unpublish(tx, rollCallRecords, [latest.id]);
  await publishTo(tx, rollCallRecords, latest, incident.departmentIds.map(audience.department));
}

/** Someone who has left the incident is no longer waited for. */
export async function followIncident(tx: Transaction, incident: WholeIncident): Promise<void> {
  const latest = await findLatestRollCall(tx, incident.id);
  if (!latest) return;
  const asked = incident.participants.filter(({ id }) => standingOf(latest, id));
  await saveRollCall(tx, { ...latest, asked });
  await publishLatestRollCall(tx, incident);
}

export async function startRollCall(
  tx: Transaction,
  actor: User,
  incidentId: string,
): Promise<RollCall> {
  const incident = await lockForWork(tx, actor, incidentId);
  if (!mayCallRoll(actor, incident)) {
    throw forbidden('Only the commander or a dispatcher can call the roll.');
  }
  const asked = incident.participants.filter(({ id }) => id !== actor.id);
  if (asked.length === 0) throw conflict('nobody_to_ask', 'Nobody else is on this incident yet.');

  const earlier = await findLatestRollCall(tx, incidentId);
  if (earlier) await unpublish(tx, rollCallRecords, [earlier.id]);
  const rollCall = {
    id: randomUUID(),
    incidentId,
    startedBy: actor.id,
    startedByName: actor.displayName,
    startedAt: tx.now.toISOString(),
    asked,
    answers: [],
  };
  await saveRollCall(tx, rollCall);
  await publishLatestRollCall(tx, incident);
  await addTimelineEntry(tx, incidentId, { kind: 'roll_call_started', actor });
  await tellRollCalled(tx, incident, rollCall);
  return rollCall;
}

/** A late answer to an earlier roll call is still recorded, and a call for help still raised. */
export async function answerRollCall(
  tx: Transaction,
  actor: User,
  { incidentId, id }: Pick<RollCall, 'id' | 'incidentId'>,
  input: NewAnswer,
): Promise<RollCall> {
  const incident = await lockForWork(tx, actor, incidentId);
  const before = await findRollCall(tx, id);
  if (before?.incidentId !== incidentId) throw notFound('roll call');
  const { status } = input;
  const standing = standingOf(before, actor.id);
  if (!standing) throw forbidden('This roll call did not ask you.');
  if (standing === status) return before;

  const doneAt = plausibleTime(tx, before.startedAt, input.doneAt);
  const answer = { id: input.id ?? randomUUID(), userId: actor.id, status, doneAt };
  const others = before.answers.filter(({ userId }) => userId !== actor.id);
  const rollCall = { ...before, answers: [...others, answer] };
  await saveRollCall(tx, rollCall);
  await publishLatestRollCall(tx, incident);
  await addTimelineEntry(tx, incidentId, { kind: `roll_call_${status}`, actor, doneAt });
  if (status === 'help') await tellHelpNeeded(tx, incident, actor);
  return rollCall;
}
