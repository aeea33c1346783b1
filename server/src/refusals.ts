import type { Problem } from '@muster/domain/input/problem';
import type { FastifyBaseLogger } from 'fastify';

/** An answer other than success. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join(' ');
  return new Refusal(400, { code: 'invalid', message, fields });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message });
}

/** Also the answer for a record that exists but that the caller may not see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${what} was not found.` });
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

export function idTaken(): Refusal {
  return conflict('id_taken', 'That id is already in use.');
}

export function tooManyCalls(message: string): Refusal {
  return new Refusal(429, { code: 'rate_limited', message });
}

export function unavailable(message: string): Refusal {
  return new Refusal(503, { code: 'unavailable', message });
}

// SQLSTATE classes for a lost connection, a deadlock, exhausted resources and a shutdown. Then the
// network's: a container's name does not resolve while it restarts.
const PASSING_FAULT_CODE = /^(08|40|53|57P|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)/;
// The driver gives these no code.
const PASSING_FAULT_MESSAGE = /Connection terminated|not queryable|trying to connect/;

export function toRefusal(thrown: unknown, log: FastifyBaseLogger): Refusal {
  if (thrown instanceof Refusal) return thrown;

  const error: Error & { statusCode?: number; code?: string } =
    thrown instanceof Error ? thrown : new Error(String(thrown));
  const { statusCode = 500, code = '', message } = error;
  if (statusCode < 500) {
    return new Refusal(statusCode, { code: statusCode === 413 ? 'too_large' : 'invalid', message });
  }

  log.error(error);
  if (PASSING_FAULT_CODE.test(code) || PASSING_FAULT_MESSAGE.test(message)) {
    return unavailable('The server is busy. Try again shortly.');
  }
  return new Refusal(500, { code: 'server_error', message: 'The server could not do that.' });
}
