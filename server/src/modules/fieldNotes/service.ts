import type { User } from '@muster/domain/accounts/user';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import type { FieldNote, NewFieldNote } from '@muster/domain/objects/fieldNote';
import { mayRemoveNote } from '@muster/domain/objects/permissions';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, notFound } from '../../refusals';
import { insertHistory } from '../objectHistory/queries';
import { isInsider, lockVisible, requireInsider } from '../objects/access';
import { findObjects } from '../objects/queries';
import { republishObjects } from '../objects/store';
import { deleteNote, findNote, insertNote, listNotes } from './queries';

export async function listFieldNotes(
  db: Queryable,
  user: User,
  objectId: string,
  query: ListQuery,
): Promise<List<FieldNote>> {
  const [object] = await findObjects(db, [objectId]);
  if (!object || !isInsider(user, object)) throw notFound('object');
  return toList(await listNotes(db, objectId, query), query.limit);
}

export async function addFieldNote(
  tx: Transaction,
  user: User,
  objectId: string,
  { id = randomUUID(), ...content }: NewFieldNote,
): Promise<FieldNote> {
  const object = await lockVisible(tx, user, objectId);
  requireInsider(user, object);

  const author = { authorId: user.id, authorName: user.displayName };
  await insertNote(tx, objectId, { id, ...content, ...author, createdAt: tx.now.toISOString() });
  const note = await findNote(tx, objectId, id);
  if (note?.authorId !== user.id) throw idTaken();
  await republishObjects(tx, [object]);
  return note;
}

export async function removeFieldNote(
  tx: Transaction,
  user: User,
  objectId: string,
  id: string,
): Promise<void> {
  const object = await lockVisible(tx, user, objectId);
  const note = isInsider(user, object) && (await findNote(tx, objectId, id));
  if (!note) throw notFound('field note');
  if (!mayRemoveNote(user, object, note)) {
    throw forbidden('Only its author, or the owner’s dispatchers and admins, can remove a note.');
  }

  await deleteNote(tx, id);
  await insertHistory(tx, user, [{ objectId, action: 'noteRemoved' }]);
  await republishObjects(tx, [object]);
}
