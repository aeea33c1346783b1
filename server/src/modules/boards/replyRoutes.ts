import { newReplySchema, replySchema } from '@muster/domain/boards/post';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { createReply, listReplies, removeReply } from './replies';

export function registerReplyRoutes(app: App, { db }: Context): void {
  app.get(
    '/posts/:id/replies',
    {
      schema: {
        summary: 'List a post’s replies, oldest first',
        params: idParamsSchema,
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(replySchema) },
      },
    },
    ({ user, params, query }) => listReplies(db, user, params.id, query),
  );

  app.post(
    '/posts/:id/replies',
    {
      schema: {
        summary: 'Reply to a post',
        params: idParamsSchema,
        body: newReplySchema,
        response: { 201: replySchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) =>
        createReply(tx, request.user, request.params.id, request.body),
      );
    },
  );

  app.delete(
    '/replies/:id',
    { schema: { summary: 'Remove a reply', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => removeReply(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );
}
