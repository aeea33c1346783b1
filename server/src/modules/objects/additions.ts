import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Queryable } from '../../database/database';
import { listAttachments } from '../attachments/queries';
import { listLatestNotes } from '../fieldNotes/queries';

type Additions = Pick<WholeObject, 'fieldNotes' | 'photos' | 'documents'>;

// An empty list is left out, as most objects have none and a phone keeps 100,000 of them.
const NONE: Additions = { fieldNotes: undefined, photos: undefined, documents: undefined };

/** Puts notes and attachments inside their objects, where they can only follow its visibility. */
export async function withAdditions(db: Queryable, objects: WholeObject[]): Promise<WholeObject[]> {
  const ids = objects.map(({ id }) => id);
  const byId: Record<string, Additions> = {};
  const additionsTo = (id: string): Additions => (byId[id] ??= {});

  for (const { objectId, ...note } of await listLatestNotes(db, ids)) {
    (additionsTo(objectId).fieldNotes ??= []).push(note);
  }
  for (const { objectId, kind, name, bytes, ...attachment } of await listAttachments(db, ids)) {
    if (kind === 'photos') (additionsTo(objectId).photos ??= []).push(attachment);
    else (additionsTo(objectId).documents ??= []).push({ ...attachment, name, bytes });
  }
  return objects.map((object) => ({ ...object, ...NONE, ...byId[object.id] }));
}
