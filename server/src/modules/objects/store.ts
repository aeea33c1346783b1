import type { User } from '@muster/domain/accounts/user';
import { objectRecords, type WholeObject } from '@muster/domain/objects/mapObject';
import { viewsOf } from '@muster/domain/objects/visibility';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { publish, unpublish } from '../feed/publish';
import { revealType } from '../objectTypes/service';
import { withAdditions } from './additions';
import { insertObjects, markDeleted, unmarkDeleted, updateObjects } from './queries';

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
  /** The objects are news to nobody, as those of an import are. */
  quiet?: boolean;
}

export const objectsChanged: Happening<ObjectsChanged> = { name: 'objects changed' };

async function publishObjects(tx: Transaction, objects: WholeObject[]): Promise<void> {
  const publications = objects.map((object) => ({
    id: object.id,
    typeId: object.typeId,
    views: viewsOf(object),
    urgent: object.isHazard,
  }));
  for (const typeId of new Set(objects.map((object) => object.typeId))) {
    const audiences = publications
      .filter((publication) => publication.typeId === typeId)
      .flatMap(({ views }) => views.flatMap((view) => view.audiences));
    await revealType(tx, typeId, [...new Set(audiences)]);
  }
  await publish(tx, objectRecords, publications);
}

/** Also for when only a field note or an attachment has changed. Hold the objects' locks. */
export async function republishObjects(tx: Transaction, objects: WholeObject[]): Promise<void> {
  await publishObjects(tx, await withAdditions(tx, objects));
}

/** Skips objects whose id exists, and returns those that it added. */
export async function addObjects(
  tx: Transaction,
  actor: User | null,
  objects: WholeObject[],
  { quiet }: Pick<ObjectsChanged, 'quiet'> = {},
): Promise<WholeObject[]> {
  const newIds = await insertObjects(tx, objects);
  const added = objects.filter(({ id }) => newIds.has(id));
  await publishObjects(tx, added);
  const revisions = added.map((after) => ({ before: null, after }));
  await tx.announce(objectsChanged, { actor, revisions, quiet });
  return added;
}

export async function reviseObjects(
  tx: Transaction,
  actor: User | null,
  revisions: { before: WholeObject; after: WholeObject }[],
): Promise<void> {
  const objects = revisions.map(({ after }) => after);
  await updateObjects(tx, objects);
  await republishObjects(tx, objects);
  await tx.announce(objectsChanged, { actor, revisions });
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
  await tx.announce(objectsChanged, { actor, revisions });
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
  await tx.announce(objectsChanged, { actor, revisions });
}
