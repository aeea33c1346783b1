import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import { fieldNoteSchema, newFieldNoteSchema } from '@muster/domain/objects/fieldNote';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { registerNotePhotos } from './photos';
import { addFieldNote, listFieldNotes, removeFieldNote } from './service';

export function registerFieldNotes(app: App, { db }: Context): void {
  registerNotePhotos(app, db);

  app.get(
    '/objects/:id/field-notes',
    {
      schema: {
        summary: 'List an object’s field notes, newest first',
        params: idParamsSchema,
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(fieldNoteSchema) },
      },
    },
    ({ user, params, query }) => listFieldNotes(db, user, params.id, query),
  );

  app.post(
    '/objects/:id/field-notes',
    {
      schema: {
        summary: 'Add a field note to an object',
        params: idParamsSchema,
        body: newFieldNoteSchema,
        response: { 201: fieldNoteSchema },
      },
    },
    (request, reply) => {
      const { user, params, body } = request;
      reply.code(201);
      return writeOnce(db, request, (tx) => addFieldNote(tx, user, params.id, body));
    },
  );

  app.delete(
    '/objects/:id/field-notes/:noteId',
    {
      schema: {
        summary: 'Remove a field note',
        params: idParamsSchema.extend({ noteId: idSchema }),
      },
    },
    async (request, reply) => {
      const { user, params } = request;
      await writeOnce(db, request, (tx) => removeFieldNote(tx, user, params.id, params.noteId));
      return reply.code(204).send();
    },
  );
}
