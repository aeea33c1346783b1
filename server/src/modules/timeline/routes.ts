import {
  newNoteSchema,
  timelineEntrySchema,
  timelineQuerySchema,
} from '@muster/domain/incidents/timeline';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { changesReaders, incidentChanged } from '../incidents/store';
import { exportTimeline } from './export';
import { addNote, listTimeline } from './service';
import { publishTimeline } from './store';

export function registerTimeline(app: App, { db, reactions }: Context): void {
  reactions.on(incidentChanged, async (tx, revision) => {
    if (changesReaders(revision)) await publishTimeline(tx, revision.after);
  });

  app.get(
    '/incidents/:id/timeline',
    {
      schema: {
        summary: 'List an incident’s timeline, in the order that things were done',
        params: idParamsSchema,
        querystring: timelineQuerySchema,
        response: { 200: listSchemaOf(timelineEntrySchema) },
      },
    },
    ({ user, params, query }) => listTimeline(db, user, params.id, query),
  );

  app.post(
    '/incidents/:id/timeline',
    {
      schema: {
        summary: 'Add a note to an incident’s timeline',
        params: idParamsSchema,
        body: newNoteSchema,
        response: { 201: timelineEntrySchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) =>
        addNote(tx, request.user, request.params.id, request.body),
      );
    },
  );

  app.get(
    '/incidents/:id/timeline.csv',
    { schema: { summary: 'Export an incident’s timeline as CSV', params: idParamsSchema } },
    async ({ user, params }, reply) => {
      const { name, csv } = await db.transaction((tx) => exportTimeline(tx, user, params.id));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(csv);
    },
  );
}
