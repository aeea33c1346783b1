import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { createPool } from '../database/pool';

/**
 * The Socket.IO adapter never gives back its listening client once the connection drops, which
 * would drain the pool over a few outages. This pool takes such a client back by itself.
 */
export function createAdapterPool(databaseUrl: string, log: FastifyBaseLogger): pg.Pool {
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, log);
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (lent.has(client)) client.release(true);
    });
  });
  return pool;
}
