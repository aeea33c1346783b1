import type { User } from '@muster/domain/accounts/user';
import { isSeenBy } from '@muster/domain/incidents/access';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { timelineRecords, type TimelineKind } from '@muster/domain/incidents/timeline';
import { limits } from '@muster/domain/limits';
import { audience } from '@muster/domain/sync/audience';
import { SECOND_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { publish, unpublish } from '../feed/publish';
import { lockIncidents } from '../incidents/queries';
import { findLatestEntries, insertEntry } from './queries';

export interface TimelineEvent {
  id?: string;
  kind: TimelineKind;
  /** Null when the server acts by itself. */
  actor: User | null;
  subject?: string;
  value?: string | null;
  /** The user whose name is the value or, if there is none, the subject. */
  namedId?: string | null;
  /** Hides the entry from those who cannot see this object. */
  objectId?: string;
  /** When a phone says that it was done, if that was before it arrived. */
  doneAt?: string;
}

// Phones' clocks differ a little, which must not shuffle what arrives without delay.
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

/** A phone's clock may be wrong, so its time is held between `earliest` and now. */
export function plausibleTime(tx: Transaction, earliest: string, claimed?: string): string {
  const now = tx.now.getTime();
  const time = claimed ? Math.max(Date.parse(claimed), Date.parse(earliest)) : now;
  return new Date(now - time > CLOCK_TOLERANCE_MS ? time : now).toISOString();
}

/** Runs after each new entry, so at most one has dropped out of the latest. */
export async function publishTimeline(tx: Transaction, incident: WholeIncident): Promise<void> {
  const latest = await findLatestEntries(tx, incident.id, limits.timelineEntriesOnPhone + 1);
  const keptCount = incident.archived ? 0 : limits.timelineEntriesOnPhone;
  const publications = latest.slice(0, keptCount).map(({ sharing, ...record }) => {
    const readerIds = incident.departmentIds.filter((id) => !sharing || isSeenBy(id, sharing));
    return { id: record.id, views: [{ audiences: readerIds.map(audience.department), record }] };
  });
  const droppedIds = latest.slice(keptCount).map(({ id }) => id);
  await publish(tx, timelineRecords, publications);
  await unpublish(tx, timelineRecords, droppedIds);
}

export async function addTimelineEntry(
  tx: Transaction,
  incidentId: string,
  { id = randomUUID(), kind, actor, subject, value, namedId, objectId, doneAt }: TimelineEvent,
): Promise<void> {
  const [incident] = await lockIncidents(tx, [incidentId]);
  if (!incident) throw new Error('A timeline entry needs an incident.');
  await insertEntry(tx, {
    id,
    incidentId,
    kind,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    actorDeptId: actor?.departmentId ?? null,
    subject: subject ?? null,
    value: value ?? null,
    namedId: namedId ?? null,
    objectId: objectId ?? null,
    doneAt: plausibleTime(tx, incident.createdAt, doneAt),
    arrivedAt: tx.now.toISOString(),
  });
  await publishTimeline(tx, incident);
}
