import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Clock, Database } from './database/transaction';
import type { JobRunner } from './jobs';
import type { Mailer } from './mail';
import type { PushSender } from './modules/push/sender';
import type { Router } from './modules/routing/router';
import type { Reactions } from './reactions';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What an entry point hands in. */
export interface Dependencies {
  settings: Settings;
  clock: Clock;
  /** How often each phone is sent the positions that moved. */
  positionFrameMs: number;
  mailer: Mailer;
  /** Gives null when there is nowhere to push to. */
  createPushSender: (db: Database, settings: Settings) => PushSender | null;
  router: Router;
  /** The program that reads files and feeds, in a process of its own. */
  readerScript: URL;
  logLevel: 'info' | 'warn' | 'error';
}

/** What each feature is registered with. */
export interface Context extends Dependencies {
  db: Database;
  jobs: JobRunner;
  reactions: Reactions;
  realtime: Realtime;
  log: FastifyBaseLogger;
}
