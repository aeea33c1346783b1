import { codeRequestSchema, signedInSchema, signInSchema } from '@muster/domain/accounts/signIn';
import { limits } from '@muster/domain/limits';
import { z } from 'zod';
import type { App, Context } from '../../context';
import { mailSignInCode, signIn, withMailedCode } from './service';
import { endSession, pruneSessions } from './sessions';
import { pruneSignInCodes } from './signInCodes';

export const signInConfig = {
  anonymous: true,
  rateLimit: { max: limits.signInCallsPerNetworkMinute },
};
const emptySchema = z.object({});

export function registerAuth(app: App, context: Context): void {
  const { db, clock, jobs } = context;

  app.post(
    '/auth/request',
    {
      config: signInConfig,
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 200: emptySchema },
      },
    },
    async ({ body }) => {
      await mailSignInCode(context, body);
      return {};
    },
  );

  app.post(
    '/auth/verify',
    {
      config: signInConfig,
      schema: {
        summary: 'Trade a sign-in code for a session',
        body: signInSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => withMailedCode(context, body, (tx) => signIn(tx, body)),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 200: emptySchema } } },
    async ({ sessionId }) => {
      await db.transaction((tx) => endSession(tx, sessionId));
      return {};
    },
  );

  jobs.hourly('prune_sign_ins', async () => {
    await pruneSignInCodes(db, clock.now());
    await pruneSessions(db, clock.now());
  });
}
