import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { newObjectTypeSchema, objectTypeSchema } from '@muster/domain/objectTypes/objectType';
import { audiencesOf } from '@muster/domain/sync/audience';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { listObjectTypes } from './queries';
import { createObjectType } from './service';

export function registerObjectTypes(app: App, { db }: Context): void {
  app.get(
    '/object-types',
    {
      schema: {
        summary: 'List the object types that I may see',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(objectTypeSchema) },
      },
    },
    async ({ user, query }) =>
      toList(await listObjectTypes(db, audiencesOf(user), query), query.limit),
  );

  app.post(
    '/object-types',
    {
      schema: {
        summary: 'Add an object type to my department',
        body: newObjectTypeSchema,
        response: { 201: objectTypeSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createObjectType(tx, request.user, request.body));
    },
  );
}
