import type { User } from '@muster/domain/accounts/user';
import { isSeenBy } from '@muster/domain/incidents/access';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { limits } from '@muster/domain/limits';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import type { Transaction } from '../../database/transaction';
import { conflict, invalid } from '../../refusals';
import { lockObjects } from '../objects/queries';
import { changeObject, getObject, lockForChange } from '../objects/service';
import { addTimelineEntry } from '../timeline/store';
import { lockToRun, showIncident } from './access';
import { reviseIncident } from './store';

/** The lock keeps an object's sharing as it is until its new link has been published. */
export async function lockLinkable(
  tx: Transaction,
  user: User,
  objectIds: string[],
  field: string,
): Promise<void> {
  if (objectIds.length === 0) return;
  const seen = (await lockObjects(tx, objectIds)).filter((object) => objectAsSeenBy(user, object));
  if (seen.length < new Set(objectIds).size)
    throw invalid({ [field]: 'That object was not found.' });
}

async function linksSeenBy(
  tx: Transaction,
  user: User,
  incident: WholeIncident,
): Promise<string[]> {
  return (await showIncident(tx, user, incident)).objectIds ?? [];
}

/** Leaves alone the links that the actor cannot see. */
export async function replaceLinks(
  tx: Transaction,
  actor: User,
  before: WholeIncident,
  wantedIds: string[],
): Promise<WholeIncident> {
  const removedIds = (await linksSeenBy(tx, actor, before)).filter((id) => !wantedIds.includes(id));
  const addedIds = [...new Set(wantedIds)].filter((id) => !before.objectIds.includes(id));
  const objectIds = [...before.objectIds.filter((id) => !removedIds.includes(id)), ...addedIds];
  if (objectIds.length > limits.incidentObjects) {
    throw invalid({ objectIds: 'This incident has as many linked objects as it can hold.' });
  }

  for (const objectId of removedIds) {
    await addTimelineEntry(tx, before.id, { kind: 'object_unlinked', actor, objectId });
  }
  for (const objectId of addedIds) {
    await addTimelineEntry(tx, before.id, { kind: 'object_linked', actor, objectId });
  }
  return reviseIncident(tx, before, { objectIds });
}

export async function linkObject(
  tx: Transaction,
  user: User,
  id: string,
  objectId: string,
): Promise<void> {
  await getObject(tx, user, objectId);
  await lockLinkable(tx, user, [objectId], 'objectId');
  const incident = await lockToRun(tx, user, id);
  await replaceLinks(tx, user, incident, [...(await linksSeenBy(tx, user, incident)), objectId]);
}

export async function unlinkObject(
  tx: Transaction,
  user: User,
  id: string,
  objectId: string,
): Promise<void> {
  const incident = await lockToRun(tx, user, id);
  const keptIds = (await linksSeenBy(tx, user, incident)).filter((each) => each !== objectId);
  await replaceLinks(tx, user, incident, keptIds);
}

export async function shareWithIncident(
  tx: Transaction,
  user: User,
  id: string,
  objectId: string,
): Promise<void> {
  const object = await lockForChange(tx, user, objectId);
  const incident = await lockToRun(tx, user, id);
  if (!incident.objectIds.includes(objectId)) {
    throw conflict('not_linked', 'Link this object to the incident first.');
  }
  const missingIds = incident.departmentIds.filter((each) => !isSeenBy(each, object));
  if (missingIds.length === 0) return;
  await changeObject(tx, user, objectId, { sharedWith: [...object.sharedWith, ...missingIds] });
  await addTimelineEntry(tx, id, { kind: 'object_shared', actor: user, objectId });
}
