import type { User } from '@muster/domain/accounts/user';
import { SECOND_MS } from '@muster/domain/time';
import type { FastifyRequest } from 'fastify';
import type { App, Context } from '../../context';
import { whileRunning } from '../../lifecycle';
import { toRefusal } from '../../refusals';
import { authenticate } from './sessions';
import { watchSocketAccess } from './socketAccess';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opts a route out of authentication. Its requests have no `user`. */
    anonymous?: boolean;
  }
  interface FastifyInstance {
    /** A body may take minutes to arrive, in which its sender may be demoted or signed out. */
    recheckSession: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    user: User;
    sessionId: string;
    identifiedAtMs: number;
  }
}

const SLOW_BODY_MS = SECOND_MS;

/** Every socket, and every route that does not opt out, needs a live session. */
export function requireSessions(app: App, context: Context): void {
  const { db, clock, realtime, log } = context;

  async function identify(request: FastifyRequest): Promise<void> {
    if (request.routeOptions.config.anonymous) return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { user, sessionId } = await authenticate(db, token, clock.now());
    request.user = user;
    request.sessionId = sessionId;
    request.identifiedAtMs = clock.now().getTime();
  }

  async function recheckSession(request: FastifyRequest): Promise<void> {
    if (clock.now().getTime() - request.identifiedAtMs > SLOW_BODY_MS) await identify(request);
  }

  app.decorate('recheckSession', recheckSession);
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');
  app.decorateRequest('identifiedAtMs', 0);
  app.addHook('onRequest', identify);
  app.addHook('preHandler', recheckSession);

  realtime.io.use(async (socket, next) => {
    const given: unknown = socket.handshake.auth.token;
    const token = typeof given === 'string' ? given : '';
    try {
      const { user, sessionId } = await authenticate(db, token, clock.now());
      socket.data = { user, sessionId };
      next();
    } catch (error) {
      const { problem } = toRefusal(error, log);
      next(Object.assign(new Error(problem.message), { data: problem }));
    }
  });
  whileRunning(app, () => watchSocketAccess(context));
}
