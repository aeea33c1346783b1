import { joinCodeSchema, joinSchema, newJoinCodeSchema } from '@muster/domain/accounts/joinCode';
import { userSchema } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { createJoinCode, redeemJoinCode } from './service';

export function registerJoinCodes(app: App, { db }: Context): void {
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

  app.post(
    '/me/join',
    {
      config: { rateLimit: { max: limits.joinTriesPerMinute } },
      schema: { summary: 'Join a department', body: joinSchema, response: { 200: userSchema } },
    },
    (request) =>
      writeOnce(db, request, (tx) => redeemJoinCode(tx, request.user, request.body.joinCode)),
  );
}
