import type { User } from '@muster/domain/accounts/user';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import { fieldChanges, type HistoryEntry } from '@muster/domain/objects/history';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { notFound } from '../../refusals';
import { isInsider } from '../objects/access';
import { findObjects } from '../objects/queries';
import type { ObjectsChanged, Revision } from '../objects/store';
import { insertHistory, listEntries, type NewEntry } from './queries';

function entriesFor({ before, after }: Revision): NewEntry[] {
  // A feed may change its objects at every poll, and has a history of its own.
  if (!before || before.source === 'connector') return [];
  if (!after) return [{ objectId: before.id, action: 'deleted' }];

  const changes = fieldChanges(before, after);
  if (changes.length === 0) return [];
  return [{ objectId: before.id, action: 'edited', changes, madeAt: after.updatedAt }];
}

export function recordHistory(
  tx: Transaction,
  { actor, revisions }: ObjectsChanged,
): Promise<void> {
  return insertHistory(tx, actor, revisions.flatMap(entriesFor));
}

export async function listHistory(
  db: Queryable,
  user: User,
  id: string,
  query: ListQuery,
): Promise<List<HistoryEntry>> {
  const [object] = await findObjects(db, [id]);
  if (!object || !isInsider(user, object)) throw notFound('object');

  const { createdByName: actorName, createdAt: madeAt } = object;
  const creation: HistoryEntry = { id, action: 'added', changes: [], actorName, madeAt };
  return toList([...(await listEntries(db, id, query)), creation], query.limit);
}
