import { audience } from '@muster/domain/sync/audience';
import sql, { raw } from 'sql-template-tag';
import { vi } from 'vitest';
import { enqueue } from '../../../src/jobs';
import { addressPushJob } from '../../../src/modules/push/service';

export * from '../../../../dev/testing/builders';

/** ["Push 1", "Push 2", …] */
export function numbered(label: string, length: number) {
  return Array.from({ length }, (_, index) => `${label} ${index + 1}`);
}

/** For set-up, where `expect.poll` cannot be used. */
export function until(isMet) {
  return vi.waitUntil(isMet, { timeout: 30_000 });
}

/** Collects the payloads of one event. */
export function collect(socket, event: string) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}

export function titlesIn(changes) {
  return changes.map(({ record }) => record?.title);
}

export function addConnector(server, feed, changes = {}) {
  return server.fireAdmin.post('/connectors', {
    name: 'County CAD',
    kind: 'cad_rms',
    format: 'json',
    endpoint: feed.url,
    pollSec: 3600,
    typeId: server.types.hydrant.id,
    ...changes,
  });
}

/** Registers the caller's phone, and queues one push to it for each title. */
export async function queuePushes(db, caller, titles: string[], options = {}) {
  await caller.post('/devices', { token: `phone-${caller.id}`, platform: 'ios' });
  await db.transaction(async (tx) => {
    for (const title of titles) {
      const text = { en: { title, body: '' }, es: { title, body: '' } };
      const push = { to: [audience.user(caller.id)], text, link: '/alerts' };
      await enqueue(tx, addressPushJob, push, options);
    }
  });
}

/** Runs `work` while every write to a table has to wait. */
export function whileLocked(db, table: string, work) {
  return db.transaction(async (tx) => {
    await tx.run(sql`lock table ${raw(table)} in exclusive mode`);
    return work();
  });
}

export function untilWritesWait(db, count: number) {
  const waiting = sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  return until(async () => (await db.all(waiting)).length >= count);
}
