import type { User } from '@muster/domain/accounts/user';
import { objectRecords, type MapObject, type WholeObject } from '@muster/domain/objects/mapObject';
import { viewsOf } from '@muster/domain/objects/visibility';
import type { Audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { publish, publishNew, unpublish, type Publication } from '../feed/publish';
import { revealType } from '../objectTypes/service';
import { withAdditions } from './additions';
import { insertObject, insertObjects, markDeleted, unmarkDeleted, updateObjects } from './queries';

// Every write to objects comes through this file, which saves, publishes and announces it.
// The caller has checked that the write is allowed.

/** `before` is null for a new object, and `after` for a deleted one. */
export interface Revision {
  before: WholeObject | null;
  after: WholeObject | null;
}

export interface ObjectsChanged {
  /** Null when the server itself made the change. */
  actor: User | null;
  revisions: Revision[];
  /** The objects that other records may link to: all but those made just now. */
  linkableIds: string[];
  /** The objects are news to nobody, as those of an import are. */
  quiet?: boolean;
}

export const objectsChanged: Happening<ObjectsChanged> = { name: 'objects changed' };

type ObjectPublication = Publication<MapObject> & { typeId: string };

function toPublication(object: WholeObject): ObjectPublication {
  const { id, typeId, geometry, isHazard } = object;
  return { id, typeId, geometry, views: viewsOf(object), urgent: isHazard };
}

async function revealTypes(tx: Transaction, publications: ObjectPublication[]): Promise<void> {
  const viewersByType = new Map<string, Set<Audience>>();
  for (const { typeId, views } of publications) {
    const viewers = viewersByType.get(typeId) ?? new Set();
    for (const { audiences } of views) audiences.forEach((name) => viewers.add(name));
    viewersByType.set(typeId, viewers);
  }
  for (const [typeId, viewers] of viewersByType) await revealType(tx, typeId, [...viewers]);
}

/** Also for when only a field note or an attachment has changed. Hold the objects' locks. */
export async function republishObjects(tx: Transaction, objects: WholeObject[]): Promise<void> {
  const publications = (await withAdditions(tx, objects)).map(toPublication);
  await revealTypes(tx, publications);
  await publish(tx, objectRecords, publications);
}

async function introduce(
  tx: Transaction,
  objects: WholeObject[],
  manner: Pick<ObjectsChanged, 'actor' | 'quiet'>,
): Promise<void> {
  const publications = objects.map(toPublication);
  await revealTypes(tx, publications);
  await publishNew(tx, objectRecords, publications);
  const revisions = objects.map((after) => ({ before: null, after }));
  await tx.announce(objectsChanged, { ...manner, revisions, linkableIds: [] });
}

/** False when its id exists, as it does in a replay. */
export async function addObject(
  tx: Transaction,
  actor: User,
  object: WholeObject,
): Promise<boolean> {
  const isNew = await insertObject(tx, object);
  if (isNew) await introduce(tx, [object], { actor });
  return isNew;
}

/** For objects whose ids the server has just made. */
export async function addObjects(
  tx: Transaction,
  actor: User | null,
  objects: WholeObject[],
  { quiet }: Pick<ObjectsChanged, 'quiet'> = {},
): Promise<void> {
  await insertObjects(tx, objects);
  await introduce(tx, objects, { actor, quiet });
}

export async function reviseObjects(
  tx: Transaction,
  actor: User | null,
  revisions: { before: WholeObject; after: WholeObject }[],
): Promise<void> {
  const objects = revisions.map(({ after }) => after);
  await updateObjects(tx, objects);
  await republishObjects(tx, objects);
  await tx.announce(objectsChanged, { actor, revisions, linkableIds: objects.map(({ id }) => id) });
}

export async function removeObjects(
  tx: Transaction,
  actor: User | null,
  objects: WholeObject[],
): Promise<void> {
  const ids = objects.map(({ id }) => id);
  await markDeleted(tx, ids);
  await unpublish(tx, objectRecords, ids);
  const revisions = objects.map((before) => ({ before, after: null }));
  await tx.announce(objectsChanged, { actor, revisions, linkableIds: ids });
}

/** Brings deleted objects back as given, with their field notes and attachments. */
export async function restoreObjects(
  tx: Transaction,
  actor: User | null,
  objects: WholeObject[],
): Promise<void> {
  const ids = objects.map(({ id }) => id);
  await unmarkDeleted(tx, ids);
  await updateObjects(tx, objects);
  await republishObjects(tx, objects);
  const revisions = objects.map((after) => ({ before: null, after }));
  await tx.announce(objectsChanged, { actor, revisions, linkableIds: ids });
}
