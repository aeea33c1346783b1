import type { ListQuery } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import type { FieldNote } from '@muster/domain/objects/fieldNote';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { newestFirst } from '../objects/newestFirst';

const noteColumns = sql`id, text, author_id, author_name, created_at`;

/** The notes that travel with each object, oldest first. */
export function listLatestNotes(
  db: Queryable,
  objectIds: string[],
): Promise<(FieldNote & { objectId: string })[]> {
  return db.all(sql`
    select object_id, ${noteColumns}
    from unnest(${objectIds}::uuid[]) as wanted, lateral (
      select * from field_notes where object_id = wanted
      order by seq desc limit ${limits.fieldNotesOnPhone}) as latest
    order by seq`);
}

export function listNotes(db: Queryable, objectId: string, query: ListQuery): Promise<FieldNote[]> {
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
    insert into field_notes (object_id, ${noteColumns})
    values (
      ${objectId}, ${note.id}, ${note.text}, ${note.authorId}, ${note.authorName},
      ${note.createdAt})
    on conflict do nothing`);
}

export async function deleteNote(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`delete from field_notes where id = ${id}`);
}
