import type { User } from '@muster/domain/accounts/user';
import { takesPart } from '@muster/domain/incidents/access';
import type { TimelineKind } from '@muster/domain/incidents/timeline';
import { audience } from '@muster/domain/sync/audience';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { userChanged } from '../accounts/service';
import { agreementEnded } from '../agreements/partners';
import { restrictAlerts } from '../alerts/withdrawal';
import { objectsChanged, type ObjectsChanged, type Revision } from '../objects/store';
import { addTimelineEntry, publishTimeline } from '../timeline/store';
import { warningAcknowledged } from '../warnings/service';
import { withdrawFormerPartner } from './departments';
import { followMember } from './participants';
import { findIncidentsUnderWay, lockIncidentsNaming } from './queries';
import {
  archiveIncident,
  archiveIncidentJob,
  closeIfStillResolved,
  closeIncidentJob,
} from './states';
import { changesReaders, incidentChanged, publishIncident } from './store';

function eventOf({ before, after }: Revision): { kind: TimelineKind; objectId: string } | null {
  if (!before) return null;
  if (!after) return { kind: 'object_deleted', objectId: before.id };
  return before.isHazard && !after.isHazard
    ? { kind: 'hazard_cleared', objectId: before.id }
    : null;
}

async function followObjects(
  tx: Transaction,
  { actor, revisions, linkableIds }: ObjectsChanged,
): Promise<void> {
  if (linkableIds.length === 0) return;
  const events = revisions.flatMap((revision) => eventOf(revision) ?? []);

  for (const incident of await lockIncidentsNaming(tx, linkableIds)) {
    await publishIncident(tx, incident);
    await publishTimeline(tx, incident);
    if (incident.state === 'closed') continue;

    // Who changed an object is its owner's business, unless the owner is on the incident.
    const knownActor = actor && takesPart(actor, incident) ? actor : null;
    for (const event of events.filter(({ objectId }) => incident.objectIds.includes(objectId))) {
      await addTimelineEntry(tx, incident.id, { ...event, actor: knownActor });
    }
  }
}

/** Only a participant's is recorded: anyone else's would tell the incident where they had been. */
async function recordAcknowledgement(
  tx: Transaction,
  { user: actor, objectId, doneAt }: { user: User; objectId: string; doneAt: string },
): Promise<void> {
  for (const { id, objectIds } of await findIncidentsUnderWay(tx, actor.id)) {
    if (!objectIds.includes(objectId)) continue;
    await addTimelineEntry(tx, id, { kind: 'hazard_acknowledged', actor, objectId, doneAt });
  }
}

export function keepIncidentsInStep({ db, jobs, reactions }: Context): void {
  jobs.handle(closeIncidentJob, (due) => db.transaction((tx) => closeIfStillResolved(tx, due)));
  jobs.handle(archiveIncidentJob, ({ id }) => db.transaction((tx) => archiveIncident(tx, id)));

  reactions.on(objectsChanged, followObjects);
  reactions.on(warningAcknowledged, recordAcknowledgement);
  reactions.on(userChanged, followMember);
  reactions.on(agreementEnded, withdrawFormerPartner);
  reactions.on(incidentChanged, async (tx, revision) => {
    const { id, departmentIds } = revision.after;
    if (changesReaders(revision))
      await restrictAlerts(tx, 'incident', id, departmentIds.map(audience.department));
  });
}
