import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import {
  newObjectTypeSchema,
  objectTypeChangeSchema,
  objectTypeSchema,
} from '@muster/domain/objectTypes/objectType';
import { audiencesOf } from '@muster/domain/sync/audience';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { listObjectTypes } from './queries';
import { addStarterTypes, changeObjectType, createObjectType, deleteObjectType } from './service';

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

  app.post(
    '/object-types/starter-set',
    {
      schema: {
        summary: 'Add the starter types for my department’s discipline that it lacks',
        response: { 200: listSchemaOf(objectTypeSchema) },
      },
    },
    async (request) => ({
      items: await writeOnce(db, request, (tx) => addStarterTypes(tx, request.user)),
      nextCursor: null,
    }),
  );

  app.patch(
    '/object-types/:id',
    {
      schema: {
        summary: 'Change, archive or restore an object type',
        params: idParamsSchema,
        body: objectTypeChangeSchema,
        response: { 200: objectTypeSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        changeObjectType(tx, request.user, request.params.id, request.body),
      ),
  );

  app.delete(
    '/object-types/:id',
    { schema: { summary: 'Delete an object type that is not in use', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => deleteObjectType(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );
}
