import type { User } from '@muster/domain/accounts/user';
import {
  incidentChangeSchema,
  incidentQuerySchema,
  incidentSchema,
  newIncidentSchema,
} from '@muster/domain/incidents/incident';
import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { writeOnce } from '../../http/writeOnce';
import { addDepartment, removeDepartment } from './departments';
import { linkObject, shareWithIncident, unlinkObject } from './links';
import { addParticipant, removeParticipant } from './participants';
import { keepIncidentsInStep } from './reactions';
import { changeIncident, createIncident, getIncident, listIncidents } from './service';

/** Adds or removes one item, so that two dispatchers at work never undo each other's change. */
interface ItemRoute {
  method: 'PUT' | 'POST' | 'DELETE';
  url: string;
  summary: string;
  write: (tx: Transaction, user: User, id: string, itemId: string) => Promise<void>;
}

const itemRoutes: ItemRoute[] = [
  {
    method: 'PUT',
    url: '/incidents/:id/departments/:itemId',
    summary: 'Bring a department into an incident',
    write: addDepartment,
  },
  {
    method: 'DELETE',
    url: '/incidents/:id/departments/:itemId',
    summary: 'Take a department and its people off an incident',
    write: removeDepartment,
  },
  {
    method: 'PUT',
    url: '/incidents/:id/participants/:itemId',
    summary: 'Join an incident, or add someone to it',
    write: addParticipant,
  },
  {
    method: 'DELETE',
    url: '/incidents/:id/participants/:itemId',
    summary: 'Leave an incident, or take someone off it',
    write: removeParticipant,
  },
  {
    method: 'PUT',
    url: '/incidents/:id/objects/:itemId',
    summary: 'Link an object to an incident',
    write: linkObject,
  },
  {
    method: 'DELETE',
    url: '/incidents/:id/objects/:itemId',
    summary: 'Unlink an object from an incident',
    write: unlinkObject,
  },
  {
    method: 'POST',
    url: '/incidents/:id/objects/:itemId/share',
    summary: 'Share a linked object with the incident’s departments',
    write: shareWithIncident,
  },
];

export function registerIncidents(app: App, context: Context): void {
  const { db } = context;
  keepIncidentsInStep(context);

  app.get(
    '/incidents',
    {
      schema: {
        summary: 'List the incidents that I may see, newest first',
        querystring: incidentQuerySchema,
        response: { 200: listSchemaOf(incidentSchema) },
      },
    },
    ({ user, query }) => listIncidents(db, user, query),
  );

  app.get(
    '/incidents/:id',
    {
      schema: {
        summary: 'Read an incident',
        params: idParamsSchema,
        response: { 200: incidentSchema },
      },
    },
    ({ user, params }) => getIncident(db, user, params.id),
  );

  app.post(
    '/incidents',
    {
      schema: {
        summary: 'Open an incident',
        body: newIncidentSchema,
        response: { 201: incidentSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createIncident(tx, request.user, request.body));
    },
  );

  app.patch(
    '/incidents/:id',
    {
      schema: {
        summary: 'Edit an incident, or change its state or commander',
        params: idParamsSchema,
        body: incidentChangeSchema,
        response: { 200: incidentSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        changeIncident(tx, request.user, request.params.id, request.body),
      ),
  );

  for (const { method, url, summary, write } of itemRoutes) {
    app.route({
      method,
      url,
      schema: { summary, params: idParamsSchema.extend({ itemId: idSchema }) },
      async handler(request, reply) {
        const { id, itemId } = request.params;
        await writeOnce(db, request, (tx) => write(tx, request.user, id, itemId));
        return reply.code(204).send();
      },
    });
  }
}
