import sql from 'sql-template-tag';
import { expect } from 'vitest';

const blockedQuery = sql`
  select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

export async function untilBlocked(db) {
  await expect.poll(() => db.first(blockedQuery), { timeout: 15_000 }).toBeDefined();
}
