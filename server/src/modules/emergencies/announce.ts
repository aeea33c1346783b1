import type { User } from '@muster/domain/accounts/user';
import { emergencyRecords, type Emergency } from '@muster/domain/emergencies/emergency';
import { audience, type Audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { findRecipients } from '../accounts/recipients';
import { raiseAlert } from '../alerts/service';
import { publish, unpublish } from '../feed/publish';
import { fellowParticipantIds, findIncidentsUnderWay } from '../incidents/queries';
import { addTimelineEntry, type TimelineEvent } from '../timeline/store';
import { endedText, raisedText } from './wording';

export async function findViewers(tx: Transaction, emergency: Emergency): Promise<Audience[]> {
  const userIds = [emergency.userId, ...(await fellowParticipantIds(tx, emergency.userId))];
  return [audience.dispatchers(emergency.departmentId), ...userIds.map(audience.user)];
}

/** Named one by one, as the caller may be a dispatcher too. */
async function findHelpers(tx: Transaction, emergency: Emergency): Promise<Audience[]> {
  const viewers = await findRecipients(tx, await findViewers(tx, emergency));
  return viewers.flatMap(({ id }) => (id === emergency.userId ? [] : audience.user(id)));
}

export async function publishEmergency(tx: Transaction, record: Emergency): Promise<void> {
  const views = [{ audiences: await findViewers(tx, record), record }];
  await publish(tx, emergencyRecords, [{ id: record.id, views, urgent: true }]);
}

async function addToTimelines(
  tx: Transaction,
  { userId, displayName }: Emergency,
  event: TimelineEvent,
): Promise<void> {
  for (const { id } of await findIncidentsUnderWay(tx, userId)) {
    await addTimelineEntry(tx, id, { ...event, subject: displayName, namedId: userId });
  }
}

// The alert outlives the emergency, so it links to the caller's position rather than holding it.
export async function announceRaised(
  tx: Transaction,
  actor: User,
  emergency: Emergency,
): Promise<void> {
  const { id, displayName, raisedAt } = emergency;
  await publishEmergency(tx, emergency);
  await raiseAlert(tx, {
    kind: 'emergency',
    to: await findHelpers(tx, emergency),
    text: raisedText(displayName),
    refId: id,
    refKind: 'emergency',
    link: `/emergencies/${id}`,
    urgent: true,
  });
  await addToTimelines(tx, emergency, { kind: 'emergency_raised', actor, doneAt: raisedAt });
}

export async function announceEnded(
  tx: Transaction,
  actor: User,
  emergency: Emergency,
): Promise<void> {
  await unpublish(tx, emergencyRecords, [emergency.id]);
  await raiseAlert(tx, {
    kind: 'notice',
    to: await findHelpers(tx, emergency),
    text: endedText(emergency.displayName, actor.displayName),
    refId: emergency.id,
    refKind: 'emergency',
  });
  await addToTimelines(tx, emergency, { kind: 'emergency_cancelled', actor });
}
