import type { User } from '@muster/domain/accounts/user';
import {
  canEndEmergency,
  hasAcknowledged,
  type Emergency,
  type EmergencyCall,
} from '@muster/domain/emergencies/emergency';
import { noLaterThan } from '@muster/domain/positions/position';
import { isAmong } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, notFound } from '../../refusals';
import { restrictAlerts } from '../alerts/withdrawal';
import { requireStaff } from '../auth/permissions';
import { lockIncidentsOfUser } from '../incidents/queries';
import type { IncidentRevision } from '../incidents/store';
import { announceEnded, announceRaised, findViewers, publishEmergency } from './announce';
import {
  findEmergency,
  insertEmergency,
  lockEmergency,
  lockLiveEmergenciesOf,
  updateEmergency,
} from './queries';

async function revise(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  await updateEmergency(tx, emergency);
  await publishEmergency(tx, emergency);
  return emergency;
}

async function end(tx: Transaction, actor: User, emergency: Emergency): Promise<Emergency> {
  const ended = { ...emergency, fix: null, endedAt: tx.now.toISOString() };
  await updateEmergency(tx, ended);
  await announceEnded(tx, actor, ended);
  return ended;
}

/** Raises, moves or cancels the user's own emergency. Calls may repeat, and come in any order. */
export async function takeCall(
  tx: Transaction,
  user: User,
  id: string,
  call: EmergencyCall,
): Promise<Emergency> {
  const fix = call.fix && { ...call.fix, recordedAt: noLaterThan(tx.now, call.fix.recordedAt) };
  const told: Emergency = {
    id,
    userId: user.id,
    displayName: user.displayName,
    departmentId: requireStaff(user).departmentId,
    raisedAt: noLaterThan(tx.now, call.raisedAt),
    fix: call.isCancelled ? null : fix,
    acknowledgedBy: [],
    endedAt: call.isCancelled ? tx.now.toISOString() : null,
  };

  // Incidents are always locked before emergencies.
  await lockIncidentsOfUser(tx, user.id);
  if (await insertEmergency(tx, told)) {
    if (!call.isCancelled) await announceRaised(tx, user, told);
    return told;
  }

  const known = await lockEmergency(tx, id);
  if (known.userId !== user.id) throw idTaken();
  if (known.endedAt) return known;
  if (call.isCancelled) return end(tx, user, known);
  const isNewer = fix && (!known.fix || known.fix.recordedAt < fix.recordedAt);
  return isNewer ? revise(tx, { ...known, fix }) : known;
}

async function lockVisibleEmergency(tx: Transaction, user: User, id: string): Promise<Emergency> {
  const found = await findEmergency(tx, id);
  if (!found || !isAmong(user, await findViewers(tx, found))) throw notFound('emergency');
  await lockIncidentsOfUser(tx, found.userId);
  return lockEmergency(tx, id);
}

export async function acknowledgeEmergency(tx: Transaction, user: User, id: string): Promise<void> {
  const emergency = await lockVisibleEmergency(tx, user, id);
  if (emergency.endedAt || hasAcknowledged(user, emergency)) return;
  const helper = { id: user.id, displayName: user.displayName };
  await revise(tx, { ...emergency, acknowledgedBy: [...emergency.acknowledgedBy, helper] });
}

export async function endEmergency(tx: Transaction, user: User, id: string): Promise<void> {
  const emergency = await lockVisibleEmergency(tx, user, id);
  if (!canEndEmergency(user, emergency)) {
    throw forbidden('Only the caller or one of their dispatchers can end an emergency.');
  }
  if (!emergency.endedAt) await end(tx, user, emergency);
}

/** Someone who joins an incident sees its emergencies, and someone who leaves no longer does. */
export async function followParticipants(
  tx: Transaction,
  { before, after }: IncidentRevision,
): Promise<void> {
  const userIds = [...(before?.participantIds ?? []), ...after.participantIds];
  for (const emergency of await lockLiveEmergenciesOf(tx, userIds)) {
    await publishEmergency(tx, emergency);
    await restrictAlerts(tx, 'emergency', emergency.id, await findViewers(tx, emergency));
  }
}
