import type { StaffUser, User } from '@muster/domain/accounts/user';
import { participantSchema, type WholeIncident } from '@muster/domain/incidents/incident';
import { limits } from '@muster/domain/limits';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, invalid, notFound } from '../../refusals';
import { lockActiveMember } from '../accounts/queries';
import { hasLeft, type UserRevision } from '../accounts/service';
import { addTimelineEntry } from '../timeline/store';
import { lockForWork, lockToRun } from './access';
import { bringIn } from './departments';
import { tellAdded, tellInCommand } from './notices';
import { lockIncidentsOfUser } from './queries';
import { reviseIncident } from './store';

/** Another jurisdiction's people are known only once their own dispatchers have added them. */
export function isKnownTo(user: User, member: StaffUser, incident: WholeIncident): boolean {
  return member.orgId === user.orgId || incident.participantIds.includes(member.id);
}

/** Adds a member, and their department with them. */
export async function admit(
  tx: Transaction,
  actor: User,
  incident: WholeIncident,
  member: StaffUser,
): Promise<WholeIncident> {
  if (incident.participantIds.includes(member.id)) return incident;
  if (member.id === actor.id && incident.removedIds.includes(member.id)) {
    throw forbidden('You were taken off this incident. Ask a dispatcher to add you again.');
  }
  if (incident.participants.length >= limits.incidentParticipants) {
    throw conflict('incident_full', 'This incident has as many people as it can hold.');
  }
  const before = await bringIn(tx, actor, incident, member.departmentId);
  const subject = member.displayName;
  await addTimelineEntry(tx, before.id, {
    kind: 'participant_added',
    actor,
    subject,
    namedId: member.id,
  });
  const participants = [...before.participants, participantSchema.parse(member)];
  const removedIds = before.removedIds.filter((id) => id !== member.id);
  return reviseIncident(tx, before, { participants, removedIds });
}

async function release(
  tx: Transaction,
  actor: User | null,
  before: WholeIncident,
  userId: string,
): Promise<void> {
  const subject = before.participants.find(({ id }) => id === userId)?.displayName;
  if (subject === undefined) return;
  await addTimelineEntry(tx, before.id, {
    kind: 'participant_removed',
    actor,
    subject,
    namedId: userId,
  });
  const participants = before.participants.filter(({ id }) => id !== userId);
  const isTakenOff = actor !== null && actor.id !== userId;
  const removedIds = isTakenOff ? [...before.removedIds, userId] : before.removedIds;
  await reviseIncident(tx, before, { participants, removedIds });
}

/** Staff join and leave by themselves. Only a dispatcher does it for others. */
function lockRoster(
  tx: Transaction,
  user: User,
  id: string,
  userId: string,
): Promise<WholeIncident> {
  return userId === user.id ? lockForWork(tx, user, id) : lockToRun(tx, user, id);
}

export async function addParticipant(
  tx: Transaction,
  user: User,
  id: string,
  userId: string,
): Promise<void> {
  const member = await lockActiveMember(tx, userId);
  const incident = await lockRoster(tx, user, id, userId);
  if (!member || !isKnownTo(user, member, incident)) throw notFound('member');
  if (incident.participantIds.includes(userId)) return;
  await admit(tx, user, incident, member);
  if (userId !== user.id) await tellAdded(tx, incident, userId);
}

export async function removeParticipant(
  tx: Transaction,
  user: User,
  id: string,
  userId: string,
): Promise<void> {
  const incident = await lockRoster(tx, user, id, userId);
  if (userId === incident.commanderId) {
    throw conflict('in_command', 'Give command to someone else first.');
  }
  await release(tx, user, incident, userId);
}

export async function handOverCommand(
  tx: Transaction,
  actor: User,
  before: WholeIncident,
  commanderId: string,
): Promise<WholeIncident> {
  if (commanderId === before.commanderId) return before;
  const subject = before.participants.find(({ id }) => id === commanderId)?.displayName;
  if (subject === undefined) throw invalid({ commanderId: 'Choose someone on this incident.' });
  await addTimelineEntry(tx, before.id, {
    kind: 'commander_changed',
    actor,
    subject,
    namedId: commanderId,
  });
  if (commanderId !== actor.id) await tellInCommand(tx, before, commanderId);
  return reviseIncident(tx, before, { commanderId });
}

export async function followMember(tx: Transaction, revision: UserRevision): Promise<void> {
  const { id, displayName } = revision.after;
  if (hasLeft(revision)) {
    for (const incident of await lockIncidentsOfUser(tx, id)) await release(tx, null, incident, id);
  } else if (displayName !== revision.before.displayName) {
    for (const incident of await lockIncidentsOfUser(tx, id)) {
      const participants = incident.participants.map((person) =>
        person.id === id ? { ...person, displayName } : person,
      );
      await reviseIncident(tx, incident, { participants });
    }
  }
}
