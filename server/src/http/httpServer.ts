import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { limits } from '@muster/domain/limits';
import { MINUTE_MS } from '@muster/domain/time';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { App, Dependencies } from '../context';
import { notFound, toRefusal, tooManyCalls } from '../refusals';
import { parseInput } from './input';
import { describeApi } from './openApi';

/** Many scripts name JSON as the content type of every call, also of one with no body. */
function acceptEmptyJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

export async function createHttpServer({ settings, logLevel }: Dependencies): Promise<App> {
  const app = Fastify({
    // A database error's other properties quote the row, and addresses hold coordinates.
    logger: {
      level: logLevel,
      serializers: {
        err: ({ name, message, stack = '' }) => ({ type: name, message, stack }),
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
    bodyLimit: limits.bodyBytes,
    requestTimeout: 10 * MINUTE_MS,
    trustProxy: settings.TRUST_PROXY,
  }).withTypeProvider<ZodTypeProvider>();

  acceptEmptyJson(app);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  // Response schemas type the handlers and describe the API. Answers are not parsed a second time.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  app.setErrorHandler((error, request, reply) => {
    const { status, problem } = toRefusal(error, request.log);
    return reply.code(status).send(problem);
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Higher levels take twice as long, for a page of objects that is barely smaller.
    zlibOptions: { level: 3 },
  });
  await app.register(multipart, { limits: { files: 1, fileSize: limits.attachmentBytes } });
  await app.register(rateLimit, {
    max: limits.callsPerSessionMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) =>
      request.routeOptions.config.anonymous ? request.ip : request.sessionId,
    errorResponseBuilder: (_request, { after }) => tooManyCalls(`Too many tries. Wait ${after}.`),
  });
  await describeApi(app, settings.PUBLIC_URL);
  return app;
}
