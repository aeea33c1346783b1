import {
  newPostSchema,
  postChangeSchema,
  postQuerySchema,
  postSchema,
} from '@muster/domain/boards/post';
import { readMarkSchema } from '@muster/domain/conversations/readMark';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { createPost, getPost, listPosts, markPost, pinPost, removePost } from './posts';

export function registerPostRoutes(app: App, { db }: Context): void {
  app.get(
    '/posts',
    {
      schema: {
        summary: 'List the board posts that I may read, most recently active first',
        querystring: postQuerySchema,
        response: { 200: listSchemaOf(postSchema) },
      },
    },
    ({ user, query }) => listPosts(db, user, query),
  );

  app.get(
    '/posts/:id',
    { schema: { summary: 'Read a post', params: idParamsSchema, response: { 200: postSchema } } },
    ({ user, params }) => getPost(db, user, params.id),
  );

  app.post(
    '/posts',
    { schema: { summary: 'Post to a board', body: newPostSchema, response: { 201: postSchema } } },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createPost(tx, request.user, request.body));
    },
  );

  app.patch(
    '/posts/:id',
    {
      schema: {
        summary: 'Pin or unpin a post',
        params: idParamsSchema,
        body: postChangeSchema,
        response: { 200: postSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        pinPost(tx, request.user, request.params.id, request.body.pinned),
      ),
  );

  app.patch(
    '/posts/:id/mark',
    {
      schema: {
        summary: 'Mark how far I have read in a post',
        params: idParamsSchema,
        body: readMarkSchema.pick({ readSeq: true }),
        response: { 200: readMarkSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        markPost(tx, request.user, request.params.id, request.body.readSeq),
      ),
  );

  app.delete(
    '/posts/:id',
    { schema: { summary: 'Remove a post and its replies', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => removePost(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );
}
