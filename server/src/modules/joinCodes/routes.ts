import { joinCodeSchema, joinSchema, newJoinCodeSchema } from '@muster/domain/accounts/joinCode';
import { userSchema } from '@muster/domain/accounts/user';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import {
  createJoinCode,
  listJoinCodes,
  pruneJoinCodes,
  redeemJoinCode,
  revokeJoinCode,
} from './service';

export function registerJoinCodes(app: App, { db, clock, jobs }: Context): void {
  app.get(
    '/join-codes',
    {
      schema: {
        summary: 'List my department’s working join codes',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(joinCodeSchema) },
      },
    },
    ({ user, query }) => listJoinCodes(db, user, query, clock.now()),
  );

  app.post(
    '/join-codes',
    {
      schema: {
        summary: 'Make a join code for my department',
        body: newJoinCodeSchema,
        response: { 201: joinCodeSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createJoinCode(tx, request.user, request.body));
    },
  );

  app.delete(
    '/join-codes/:id',
    { schema: { summary: 'Revoke a join code', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => revokeJoinCode(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/join',
    {
      config: { rateLimit: { max: limits.joinTriesPerMinute } },
      schema: { summary: 'Join a department', body: joinSchema, response: { 200: userSchema } },
    },
    (request) =>
      writeOnce(db, request, (tx) => redeemJoinCode(tx, request.user, request.body.joinCode)),
  );

  jobs.hourly('prune_join_codes', () => pruneJoinCodes(db, clock.now()));
}
