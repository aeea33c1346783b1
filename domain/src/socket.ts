import type { z } from 'zod';
import type { Problem } from './input/problem';

/** An event that a phone sends. The server acknowledges it with `Reply` or a `SocketRefusal`. */
export interface ClientEvent<Schema extends z.ZodType, Reply> {
  name: string;
  schema: Schema;
  /** Never set: it only carries the type. */
  reply?: Reply;
}

/** An event that the server sends. */
export interface ServerEvent<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export interface SocketRefusal {
  error: Problem & { status: number };
}
