import { SECOND_MS } from '@muster/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_OPTIONS } from './pool';

type Listeners = Record<string, (payload: string) => void>;

/**
 * Listens to PostgreSQL channels until the returned function is called. Notifications sent while
 * the connection is down are lost, so `catchUp` is called each time that it is made.
 */
export async function listenToDatabase(
  databaseUrl: string,
  listeners: Listeners,
  log: FastifyBaseLogger,
  catchUp?: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const report = (error: Error): void => log.warn(`Not hearing the database: ${error.message}`);

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
    client.on('notification', ({ channel, payload }) => listeners[channel]?.(payload ?? ''));
    client.on('error', report);
    client.once('end', reconnectSoon);
    await client.connect();
    for (const channel of Object.keys(listeners)) await client.query(`listen ${channel}`);
    catchUp?.();
  }

  function reconnectSoon(): void {
    retry = setTimeout(() => void connect().catch(report), SECOND_MS);
  }

  await connect();
  return async () => {
    clearTimeout(retry);
    client.off('end', reconnectSoon);
    await client.end();
  };
}
