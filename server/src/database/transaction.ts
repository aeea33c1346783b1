import type pg from 'pg';
import type { Happening, Reactions } from '../reactions';
import { queryableOn, type Queryable } from './database';

export interface Clock {
  now: () => Date;
}

export interface Transaction extends Queryable {
  /** One instant for everything that the transaction writes. */
  now: Date;
  /** Runs other features' reactions, inside this transaction. */
  announce: <Payload>(happening: Happening<Payload>, payload: Payload) => Promise<void>;
}

export interface Database extends Queryable {
  transaction: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
}

export function createDatabase(pool: pg.Pool, clock: Clock, reactions: Reactions): Database {
  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const tx: Transaction = {
      ...queryableOn(client),
      now: clock.now(),
      announce: (happening, payload) => reactions.run(tx, happening, payload),
    };
    try {
      await client.query('begin');
      const result = await work(tx);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }

  return { ...queryableOn(pool), transaction };
}
