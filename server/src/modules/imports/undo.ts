import type { User } from '@muster/domain/accounts/user';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { findUser } from '../accounts/queries';
import { partnerIdsOf } from '../agreements/partners';
import { lockObjects } from '../objects/queries';
import { sharingWithin } from '../objects/sharing';
import { removeObjects, reviseObjects } from '../objects/store';
import { clearStamps } from '../sources/queries';
import type { Replaced } from './chunks';

export const undoJob: Job<{ id: string; actorId: string }> = { name: 'undo_import' };

interface SavedChunk {
  position: number;
  savedAt: string;
  createdIds: string[];
  replacedObjects: Replaced[];
  departmentId: string;
  typeId: string;
}

/** Those of the objects that nobody has edited, noted or photographed since. */
async function untouchedSince(
  tx: Transaction,
  objects: WholeObject[],
  savedAt: string,
): Promise<WholeObject[]> {
  const ids = objects.map(({ id }) => id);
  const noted = await tx.all<{ objectId: string }>(sql`
    select object_id from field_notes where object_id = any(${ids}) and created_at >= ${savedAt}
    union select object_id from attachments where object_id = any(${ids}) and created_at >= ${savedAt}`);
  const notedIds = new Set(noted.map(({ objectId }) => objectId));
  return objects.filter(({ id, updatedAt }) => updatedAt === savedAt && !notedIds.has(id));
}

async function undoChunk(
  tx: Transaction,
  actor: User | null,
  chunk: SavedChunk,
): Promise<{ undone: number; spared: number }> {
  const earlier = new Map(chunk.replacedObjects.map((replaced) => [replaced.object.id, replaced]));
  const live = await lockObjects(tx, [...chunk.createdIds, ...earlier.keys()]);
  const untouched = await untouchedSince(tx, live, chunk.savedAt);
  const partnerIds = await partnerIdsOf(tx, chunk.departmentId);

  // An object gets its earlier `updatedAt` back too, so the import before can be undone in turn.
  const revisions = untouched.flatMap((before) => {
    const object = earlier.get(before.id)?.object;
    return object ? { before, after: { ...object, ...sharingWithin(object, partnerIds) } } : [];
  });
  await reviseObjects(tx, actor, revisions);
  await clearStamps(
    tx,
    chunk.typeId,
    untouched.flatMap(({ id }) => earlier.get(id)?.key ?? []),
  );
  await removeObjects(
    tx,
    actor,
    untouched.filter(({ id }) => !earlier.has(id)),
  );
  return { undone: untouched.length, spared: live.length - untouched.length };
}

/** Undoes one chunk, and leaves the next to a job of its own. */
export async function continueUndo(tx: Transaction, id: string, actorId: string): Promise<void> {
  const chunk = await tx.first<SavedChunk>(sql`
    select position, saved_at, created_ids, replaced_objects, department_id, type_id
    from import_chunks join imports on imports.id = import_id
    where import_id = ${id} and undone is null order by position limit 1 for update of import_chunks`);
  if (!chunk) return tx.run(sql`update imports set undo = 'done' where id = ${id}`);

  const { undone, spared } = await undoChunk(tx, (await findUser(tx, actorId)) ?? null, chunk);
  await tx.run(sql`
    update import_chunks set undone = ${undone}, spared = ${spared}, replaced_objects = '[]'
    where import_id = ${id} and position = ${chunk.position}`);
  await enqueue(tx, undoJob, { id, actorId });
}

export async function startUndo(tx: Transaction, id: string, actorId: string): Promise<void> {
  const started = await tx.first(sql`
    update imports set undo = 'running' where id = ${id} and undo is null returning id`);
  if (started) await enqueue(tx, undoJob, { id, actorId });
}
