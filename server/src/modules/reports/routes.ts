import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import {
  decisionSchema,
  newReportSchema,
  reportProgressSchema,
  reportSchema,
} from '@muster/domain/reports/report';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { incidentChanged } from '../incidents/store';
import { objectsChanged } from '../objects/store';
import { decideReport, retireFixed, retireFixedJob } from './decisions';
import { listReportsOf } from './queries';
import { followIncident, followObjects } from './reactions';
import { createReport, getMyReport } from './service';
import { pruneReports } from './store';

export function registerReports(app: App, { db, jobs, reactions }: Context): void {
  app.get(
    '/reports',
    {
      schema: {
        summary: 'List my reports',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(reportSchema) },
      },
    },
    async ({ user, query }) => toList(await listReportsOf(db, user.id, query), query.limit),
  );

  app.get(
    '/reports/:id',
    {
      schema: {
        summary: 'Read a report of mine',
        params: idParamsSchema,
        response: { 200: reportSchema },
      },
    },
    ({ user, params }) => getMyReport(db, user, params.id),
  );

  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report an issue, as a resident',
        body: newReportSchema,
        response: { 201: reportSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createReport(tx, request.user, request.body));
    },
  );

  app.post(
    '/reports/:id/decisions',
    {
      schema: {
        summary: 'Verify a report, make it a hazard, hand it over, mark it fixed or hide it',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: reportProgressSchema },
      },
    },
    (request) => {
      const { user, params, body } = request;
      return writeOnce(db, request, (tx) => decideReport(tx, user, params.id, body));
    },
  );

  reactions.on(objectsChanged, followObjects);
  reactions.on(incidentChanged, followIncident);
  jobs.handle(retireFixedJob, ({ id }) => db.transaction((tx) => retireFixed(tx, id)));
  jobs.hourly('prune_reports', () => db.transaction(pruneReports));
}
