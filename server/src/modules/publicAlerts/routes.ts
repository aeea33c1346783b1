import { newPublicAlertSchema, publicAlertSchema } from '@muster/domain/alerts/publicAlert';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { listAlertsInForce } from './queries';
import {
  endPublicAlert,
  expirePublicAlertJob,
  getPublicAlert,
  issuePublicAlert,
  withdrawPublicAlert,
} from './service';

export function registerPublicAlerts(app: App, { db, jobs }: Context): void {
  app.get(
    '/public-alerts',
    {
      schema: {
        summary: 'List the public alerts in force in my city',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(publicAlertSchema) },
      },
    },
    async ({ user, query }) => toList(await listAlertsInForce(db, user.orgId, query), query.limit),
  );

  app.get(
    '/public-alerts/:id',
    {
      schema: {
        summary: 'Read a public alert',
        params: idParamsSchema,
        response: { 200: publicAlertSchema },
      },
    },
    ({ user, params }) => getPublicAlert(db, user, params.id),
  );

  app.post(
    '/public-alerts',
    {
      schema: {
        summary: 'Alert the city’s residents about an area',
        body: newPublicAlertSchema,
        response: { 201: publicAlertSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => issuePublicAlert(tx, request.user, request.body));
    },
  );

  app.delete(
    '/public-alerts/:id',
    { schema: { summary: 'Withdraw a public alert', params: idParamsSchema } },
    async (request, reply) => {
      const { user, params } = request;
      await writeOnce(db, request, (tx) => withdrawPublicAlert(tx, user, params.id));
      return reply.code(204).send();
    },
  );

  jobs.handle(expirePublicAlertJob, async ({ id }) => {
    await db.transaction((tx) => endPublicAlert(tx, id));
  });
}
