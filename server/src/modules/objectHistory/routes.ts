import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import { historyEntrySchema } from '@muster/domain/objects/history';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { userChanged } from '../accounts/service';
import { objectsChanged } from '../objects/store';
import { dismissNotice, withdrawNoticesOfDeleted, withdrawNoticesOfLeaver } from './notices';
import { listHistory, recordHistory } from './service';

export function registerObjectHistory(app: App, { db, reactions }: Context): void {
  reactions.on(objectsChanged, recordHistory);
  reactions.on(objectsChanged, withdrawNoticesOfDeleted);
  reactions.on(userChanged, (tx, { after }) => withdrawNoticesOfLeaver(tx, after));

  app.get(
    '/objects/:id/history',
    {
      schema: {
        summary: 'List the changes to an object, newest first',
        params: idParamsSchema,
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(historyEntrySchema) },
      },
    },
    ({ user, params, query }) => listHistory(db, user, params.id, query),
  );

  app.delete(
    '/edit-notices/:id',
    { schema: { summary: 'Dismiss a notice that my edit was replaced', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => dismissNotice(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );
}
