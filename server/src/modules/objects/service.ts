import type { User } from '@muster/domain/accounts/user';
import { applyChange, buildObject } from '@muster/domain/objects/editing';
import type {
  MapObject,
  NewObject,
  ObjectEdit,
  WholeObject,
} from '@muster/domain/objects/mapObject';
import { mayChangeObject, objectAsSeenBy } from '@muster/domain/objects/visibility';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, notFound } from '../../refusals';
import { requireStaff } from '../auth/permissions';
import { noticeLostEdits } from '../objectHistory/notices';
import { lockVisible } from './access';
import { withAdditions } from './additions';
import { findObjects } from './queries';
import { addObject, removeObjects, reviseObjects } from './store';
import {
  checkProps,
  checkShape,
  checkSharing,
  refuseArchived,
  requireOwnType,
  requireTypeAfterEdit,
} from './validation';

export async function getObject(db: Queryable, user: User, id: string): Promise<MapObject> {
  const [object] = await withAdditions(db, await findObjects(db, [id]));
  const seen = object && objectAsSeenBy(user, object);
  if (!seen) throw notFound('object');
  return seen;
}

export async function lockForChange(tx: Transaction, user: User, id: string): Promise<WholeObject> {
  const object = await lockVisible(tx, user, id);
  if (mayChangeObject(user, object)) return object;
  throw forbidden(
    object.source === 'connector'
      ? 'This object comes from a feed, so it is read-only.'
      : 'Only the owning department’s dispatchers and admins can change this object.',
  );
}

export async function createObject(
  tx: Transaction,
  user: User,
  input: NewObject,
): Promise<MapObject> {
  const author = requireStaff(user);
  const type = await requireOwnType(tx, author.departmentId, input.typeId);
  // One that brings its own id may have waited on a phone since before its type was archived.
  if (!input.id) refuseArchived(type);
  const object = buildObject(input, { id: input.id ?? randomUUID(), type, author, now: tx.now });
  checkProps(type, object);
  await checkShape(tx, input);
  await checkSharing(tx, object);

  if (await addObject(tx, user, object)) return object;

  const [earlier] = await findObjects(tx, [object.id]);
  if (earlier?.createdBy !== user.id) throw idTaken();
  return getObject(tx, user, object.id);
}

export async function changeObject(
  tx: Transaction,
  user: User,
  id: string,
  { basedOn, ...change }: ObjectEdit,
): Promise<MapObject> {
  const before = await lockForChange(tx, user, id);
  // `updatedAt` tells versions apart, so it must grow even when this edit waited for another's lock.
  const editedAt = new Date(Math.max(tx.now.getTime(), Date.parse(before.updatedAt) + 1));
  const after = applyChange(before, change, editedAt);
  const type = await requireTypeAfterEdit(tx, before, after.typeId);
  checkProps(type, after, Object.keys(change.props ?? {}));
  await checkShape(tx, change);
  if (change.visibility || change.sharedWith) await checkSharing(tx, after);

  if (basedOn) await noticeLostEdits(tx, user, { before, after, basedOn });
  await reviseObjects(tx, user, [{ before, after }]);
  return getObject(tx, user, id);
}

export async function deleteObject(tx: Transaction, user: User, id: string): Promise<void> {
  await removeObjects(tx, user, [await lockForChange(tx, user, id)]);
}
