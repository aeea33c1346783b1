import type { User } from '@muster/domain/accounts/user';
import type { NewNote, TimelineEntry, TimelineQuery } from '@muster/domain/incidents/timeline';
import { toList, type List } from '@muster/domain/input/list';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { idTaken } from '../../refusals';
import { findAsInsider, lockForWork } from '../incidents/access';
import { findOwnNote, listVisibleEntries } from './queries';
import { addTimelineEntry } from './store';

export async function listTimeline(
  db: Queryable,
  user: User,
  incidentId: string,
  query: TimelineQuery,
): Promise<List<TimelineEntry>> {
  await findAsInsider(db, user, incidentId);
  return toList(await listVisibleEntries(db, incidentId, user.departmentId, query), query.limit);
}

export async function addNote(
  tx: Transaction,
  actor: User,
  incidentId: string,
  { id = randomUUID(), text, doneAt }: NewNote,
): Promise<TimelineEntry> {
  await lockForWork(tx, actor, incidentId);
  await addTimelineEntry(tx, incidentId, { id, kind: 'note', actor, subject: text, doneAt });
  const note = await findOwnNote(tx, { id, incidentId, actorId: actor.id });
  if (!note) throw idTaken();
  return note;
}
