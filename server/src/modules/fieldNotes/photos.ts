import type { User } from '@muster/domain/accounts/user';
import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { PHOTO_TYPE } from '@muster/domain/objects/attachment';
import type { FieldNote } from '@muster/domain/objects/fieldNote';
import type { z } from 'zod';
import type { App } from '../../context';
import type { Database } from '../../database/transaction';
import { writeOnce } from '../../http/writeOnce';
import { forbidden, notFound } from '../../refusals';
import { cleanPhoto } from '../attachments/cleanPhoto';
import { readUpload, sendFile } from '../attachments/transfer';
import { isInsider, lockVisible } from '../objects/access';
import { findObjects } from '../objects/queries';
import { republishObjects } from '../objects/store';
import { findNote, findNotePhoto, saveNotePhoto } from './queries';

const PATH = '/objects/:id/field-notes/:noteId/photo';
const params = idParamsSchema.extend({ noteId: idSchema });

/** A note's photo is as internal as the note, even on a public object. */
async function requireNote(
  db: Database,
  user: User,
  { id, noteId }: z.infer<typeof params>,
): Promise<FieldNote> {
  const [object] = await findObjects(db, [id]);
  const note = object && isInsider(user, object) && (await findNote(db, id, noteId));
  if (!note) throw notFound('field note');
  return note;
}

export function registerNotePhotos(app: App, db: Database): void {
  app.post(
    PATH,
    {
      schema: {
        summary: 'Send the photo of my field note, as multipart `file`',
        consumes: ['multipart/form-data'],
        params,
        response: { 201: idParamsSchema },
      },
    },
    async (request, reply) => {
      const { content } = await readUpload(request);
      const { id, authorId } = await requireNote(db, request.user, request.params);
      if (authorId !== request.user.id) throw forbidden('Only its author can add a note’s photo.');
      const photo = await cleanPhoto(content);
      await writeOnce(db, request, async (tx) => {
        const object = await lockVisible(tx, request.user, request.params.id);
        await saveNotePhoto(tx, id, photo);
        await republishObjects(tx, [object]);
      });
      return reply.code(201).send({ id });
    },
  );

  app.get(
    PATH,
    { schema: { summary: 'Fetch the photo of a field note', params } },
    async (request, reply) => {
      const { id } = await requireNote(db, request.user, request.params);
      const photo = await findNotePhoto(db, id);
      if (!photo) throw notFound('file');
      return sendFile(reply, PHOTO_TYPE, photo);
    },
  );
}
