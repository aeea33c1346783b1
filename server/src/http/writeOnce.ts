import { idSchema } from '@muster/domain/input/fields';
import type { FastifyRequest } from 'fastify';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Database, Transaction } from '../database/transaction';
import { parseInput } from './input';

const headersSchema = z.object({ 'idempotency-key': idSchema.optional() });

/**
 * Runs a request's write in one transaction. A replay with the same Idempotency-Key changes
 * nothing and gets the first answer; one that arrives meanwhile waits for it.
 */
export function writeOnce<Answer>(
  db: Database,
  request: Pick<FastifyRequest, 'headers' | 'user'>,
  write: (tx: Transaction) => Promise<Answer>,
): Promise<Answer> {
  const key = parseInput(headersSchema, request.headers)['idempotency-key'];
  if (!key) return db.transaction(write);

  const thisWrite = sql`user_id = ${request.user.id} and key = ${key}`;
  return db.transaction(async (tx) => {
    const isFirst = await tx.first(sql`
      insert into answered_writes (user_id, key, made_at)
      values (${request.user.id}, ${key}, ${tx.now})
      on conflict do nothing returning key`);
    if (!isFirst) {
      const earlier = await tx.one<{ answer: Answer }>(
        sql`select answer from answered_writes where ${thisWrite}`,
      );
      return earlier.answer;
    }

    const answer = await write(tx);
    await tx.run(
      sql`update answered_writes set answer = ${JSON.stringify(answer)} where ${thisWrite}`,
    );
    return answer;
  });
}
