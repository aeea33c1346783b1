import { SECOND_MS } from '@muster/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

export const rowTypes = new pg.TypeOverrides();
rowTypes.setTypeParser(INT8, Number);
rowTypes.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

/** Without the probes, nothing would notice a connection whose other end has vanished. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
};

export function createPool(config: pg.PoolConfig, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, ...config });
  const report = (error: Error): void => log.warn(`Lost a database connection: ${error.message}`);
  // An error event that nobody listens to ends the process, for idle and busy clients alike.
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}
