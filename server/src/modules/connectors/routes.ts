import {
  connectorChangeSchema,
  connectorSchema,
  connectorTestSchema,
  newConnectorSchema,
} from '@muster/domain/connectors/connector';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { previewSchema } from '@muster/domain/sources/preview';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { agreementEnded } from '../agreements/partners';
import { requireAdmin } from '../auth/permissions';
import { startReader } from '../sources/reader';
import { handlePolls } from './poll';
import { pruneFeedRecords } from './pruning';
import { listConnectorsOf } from './queries';
import {
  changeConnector,
  createConnector,
  deleteConnector,
  getConnector,
  syncConnector,
  testConnector,
} from './service';
import { withdrawFromPartner } from './sharing';
import { toConnector } from './views';

// Each of these calls makes requests to somebody else's server.
const CALLS_OUT = { rateLimit: { max: 120 } };

export function registerConnectors(app: App, context: Context): void {
  const { db, jobs, reactions, settings } = context;
  const reader = startReader(app, context);
  const one = { params: idParamsSchema, response: { 200: connectorSchema } };

  app.get(
    '/connectors',
    {
      schema: {
        summary: 'List my department’s connectors',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(connectorSchema) },
      },
    },
    async ({ user, query }) => {
      const stored = await listConnectorsOf(db, requireAdmin(user).departmentId, query);
      return toList(stored.map(toConnector), query.limit);
    },
  );

  app.get(
    '/connectors/:id',
    { schema: { ...one, summary: 'Read a connector' } },
    ({ user, params }) => getConnector(db, user, params.id),
  );

  app.post(
    '/connectors',
    {
      schema: {
        summary: 'Add a connector, and poll it at once',
        body: newConnectorSchema,
        response: { 201: connectorSchema },
      },
    },
    (request, reply) => {
      const admin = requireAdmin(request.user);
      reply.code(201);
      return writeOnce(db, request, (tx) =>
        createConnector(tx, admin, request.body, settings.SECRET_KEY),
      );
    },
  );

  app.post(
    '/connectors/test',
    {
      config: CALLS_OUT,
      schema: {
        summary: 'See what a feed would make, without saving anything',
        body: connectorTestSchema,
        response: { 200: previewSchema },
      },
    },
    ({ user, body }) => testConnector(context, reader, requireAdmin(user), body),
  );

  app.patch(
    '/connectors/:id',
    {
      schema: {
        ...one,
        summary: 'Change, pause or resume a connector',
        body: connectorChangeSchema,
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        changeConnector(tx, request.user, request.params.id, request.body, settings.SECRET_KEY),
      ),
  );

  app.post(
    '/connectors/:id/sync',
    { config: CALLS_OUT, schema: { ...one, summary: 'Poll a connector now' } },
    (request) => writeOnce(db, request, (tx) => syncConnector(tx, request.user, request.params.id)),
  );

  app.delete(
    '/connectors/:id',
    { schema: { summary: 'Delete a connector and all that it shows', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => deleteConnector(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );

  handlePolls(context, reader);
  reactions.on(agreementEnded, withdrawFromPartner);
  jobs.hourly('prune_feed_records', () => pruneFeedRecords(context));
}
