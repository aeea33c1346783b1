import type { User } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import type { ClientEvent, ServerEvent, SocketRefusal } from '@muster/domain/socket';
import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { z } from 'zod';
import { parseInput } from '../http/input';
import { toRefusal } from '../refusals';
import { createAdapterPool } from './adapterPool';
import { createCallCounter } from './callCounter';

interface SocketData {
  user: User;
  sessionId: string;
}

type Events = DefaultEventsMap;
export type PhoneSocket = Socket<Events, Events, Events, SocketData>;
type SocketServer = Server<Events, Events, Events, SocketData>;

type AnyEvent = ClientEvent<z.ZodType, unknown>;
export type Handler<Input, Reply> = (input: Input, socket: PhoneSocket) => Promise<Reply> | Reply;

export interface Realtime {
  /** Each socket is in one room for each audience of its user. */
  io: SocketServer;
  /** Handles an event as a route does a request: checked input, and a reply or a refusal. */
  on: <Schema extends z.ZodType, Reply>(
    event: ClientEvent<Schema, Reply>,
    handler: Handler<z.infer<Schema>, Reply>,
  ) => void;
  /** Reaches the sockets of every server process, at most once. */
  emit: <Payload>(audiences: Audience[], event: ServerEvent<Payload>, payload: Payload) => void;
  /** Every event that a phone may send. */
  events: readonly AnyEvent[];
  close: () => Promise<void>;
}

export function createRealtime(
  httpServer: HttpServer,
  databaseUrl: string,
  log: FastifyBaseLogger,
): Realtime {
  const adapterPool = createAdapterPool(databaseUrl, log);
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: limits.bodyBytes,
    adapter: createAdapter(adapterPool, { errorHandler: (error) => log.warn(error) }),
  });
  const events: AnyEvent[] = [];
  const handlers = new Map<string, Handler<unknown, unknown>>();

  io.on('connection', (socket) => {
    void socket.join(audiencesOf(socket.data.user));
    const countCall = createCallCounter();

    async function answer(handler: Handler<unknown, unknown>, input: unknown): Promise<unknown> {
      try {
        countCall();
        return await handler(input, socket);
      } catch (error) {
        const { status, problem } = toRefusal(error, log);
        return { error: { status, ...problem } } satisfies SocketRefusal;
      }
    }

    for (const [name, handler] of handlers) {
      socket.on(name, async (...args: unknown[]) => {
        const reply = await answer(handler, args[0]);
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    }
  });

  return {
    io,
    on({ name, schema }, handler) {
      events.push({ name, schema });
      handlers.set(name, (input, socket) => handler(parseInput(schema, input), socket));
    },
    emit(audiences, { name }, payload) {
      // Socket.IO takes an empty list of rooms to mean everyone.
      if (audiences.length > 0) io.to(audiences).emit(name, payload);
    },
    events,
    async close() {
      await io.close();
      await adapterPool.end();
    },
  };
}
