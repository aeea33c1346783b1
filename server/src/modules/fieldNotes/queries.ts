import type { ListQuery } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import type { FieldNote } from '@muster/domain/objects/fieldNote';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { requireCursorRow } from '../../database/paging';
import type { Transaction } from '../../database/transaction';
import { newestFirst } from '../objects/newestFirst';

const noteColumns = sql`id, text, result, has_photo, author_id, author_name, created_at`;

/** The notes that travel with each object, oldest first. Its last inspection is among them. */
export function listLatestNotes(
  db: Queryable,
  objectIds: string[],
): Promise<(FieldNote & { objectId: string })[]> {
  return db.all(sql`
    select object_id, ${noteColumns}
    from unnest(${objectIds}::uuid[]) as wanted, lateral (
      (select seq, object_id, ${noteColumns} from field_notes where object_id = wanted
        order by seq desc limit ${limits.fieldNotesOnPhone})
      union
      (select seq, object_id, ${noteColumns} from field_notes
        where object_id = wanted and result is not null order by seq desc limit 1)) as latest
    order by seq`);
}

export async function listNotes(
  db: Queryable,
  objectId: string,
  query: ListQuery,
): Promise<FieldNote[]> {
  await requireCursorRow(db, query, sql`field_notes`, sql`object_id = ${objectId}`);
  return db.all(sql`select ${noteColumns} ${newestFirst(sql`field_notes`, objectId, query)}`);
}

export function findNote(
  db: Queryable,
  objectId: string,
  id: string,
): Promise<FieldNote | undefined> {
  return db.first(sql`
    select ${noteColumns} from field_notes where id = ${id} and object_id = ${objectId}`);
}

export async function insertNote(
  tx: Transaction,
  objectId: string,
  note: FieldNote,
): Promise<void> {
  await tx.run(sql`
    insert into field_notes (object_id, id, text, result, author_id, author_name, created_at)
    values (
      ${objectId}, ${note.id}, ${note.text}, ${note.result},
      ${note.authorId}, ${note.authorName}, ${note.createdAt})
    on conflict do nothing`);
}

export async function deleteNote(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`delete from field_notes where id = ${id}`);
}

export async function findNotePhoto(db: Queryable, id: string): Promise<Buffer | null> {
  const note = await db.first<{ photo: Buffer | null }>(
    sql`select photo from field_notes where id = ${id}`,
  );
  return note?.photo ?? null;
}

/** A note's photo never changes, so a second one is ignored. */
export async function saveNotePhoto(tx: Transaction, id: string, photo: Buffer): Promise<void> {
  await tx.run(sql`update field_notes set photo = ${photo} where id = ${id} and photo is null`);
}
