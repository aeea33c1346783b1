import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { agreementSchema, newAgreementSchema } from '@muster/domain/organizations/agreement';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { requireAdmin } from '../auth/permissions';
import { listAgreements } from './queries';
import {
  acceptAgreement,
  endAgreement,
  expireAgreement,
  expireAgreementJob,
  proposeAgreement,
} from './service';

export function registerAgreements(app: App, { db, jobs }: Context): void {
  app.get(
    '/agreements',
    {
      schema: {
        summary: 'List my department’s sharing agreements',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(agreementSchema) },
      },
    },
    async ({ user, query }) =>
      toList(await listAgreements(db, requireAdmin(user).departmentId, query), query.limit),
  );

  app.post(
    '/agreements',
    {
      schema: {
        summary: 'Propose a sharing agreement to a department of another organization',
        body: newAgreementSchema,
        response: { 201: agreementSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => proposeAgreement(tx, request.user, request.body));
    },
  );

  app.post(
    '/agreements/:id/accept',
    {
      schema: {
        summary: 'Accept a proposed agreement',
        params: idParamsSchema,
        response: { 200: agreementSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) => acceptAgreement(tx, request.user, request.params.id)),
  );

  app.delete(
    '/agreements/:id',
    {
      schema: {
        summary: 'End an agreement and withdraw what was shared under it, or drop a proposal',
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => endAgreement(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );

  jobs.handle(expireAgreementJob, ({ id }) => db.transaction((tx) => expireAgreement(tx, id)));
}
