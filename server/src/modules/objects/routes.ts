import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import {
  mapObjectSchema,
  newObjectSchema,
  objectEditSchema,
  objectQuerySchema,
  type ObjectQuery,
} from '@muster/domain/objects/mapObject';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { listObjectsAsJson } from './listing';
import { restoreObject } from './restoring';
import { changeObject, createObject, deleteObject, getObject } from './service';

export function registerObjects(app: App, { db }: Context): void {
  app.get<{ Querystring: ObjectQuery; Reply: Buffer }>(
    '/objects',
    {
      schema: {
        summary: 'List the objects that I may see',
        querystring: objectQuerySchema,
        response: { 200: listSchemaOf(mapObjectSchema) },
      },
    },
    async ({ user, query }, reply) => {
      const json = await listObjectsAsJson(db, user, query);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  app.get(
    '/objects/:id',
    {
      schema: {
        summary: 'Read an object',
        params: idParamsSchema,
        response: { 200: mapObjectSchema },
      },
    },
    ({ user, params }) => getObject(db, user, params.id),
  );

  app.post(
    '/objects',
    {
      schema: {
        summary: 'Add an object',
        body: newObjectSchema,
        response: { 201: mapObjectSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createObject(tx, request.user, request.body));
    },
  );

  app.patch(
    '/objects/:id',
    {
      schema: {
        summary: 'Edit or share an object',
        params: idParamsSchema,
        body: objectEditSchema,
        response: { 200: mapObjectSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        changeObject(tx, request.user, request.params.id, request.body),
      ),
  );

  app.delete(
    '/objects/:id',
    { schema: { summary: 'Delete an object', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => deleteObject(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/objects/:id/restore',
    {
      schema: {
        summary: 'Undo the deletion of an object',
        params: idParamsSchema,
        response: { 200: mapObjectSchema },
      },
    },
    (request) => writeOnce(db, request, (tx) => restoreObject(tx, request.user, request.params.id)),
  );
}
