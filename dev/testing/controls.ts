import type { App, Context } from '@muster/server/context';
import type { Transaction } from '@muster/server/database/transaction';
import type { Mail } from '@muster/server/mail';
import { addDepartment, type NewDepartment } from '@muster/server/modules/organizations/service';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import type { SentPush } from '../server/recordingPushSender';
import { fillDemoTown } from '../town/seed';
import { seedEmptyTown } from '../town/town';
import { dropJobs, finishDueJobs, hastenJobs } from './jobQueue';
import { signInEveryone } from './signedInTown';

export interface Recordings {
  clockOffsetMs: number;
  mails: Mail[];
  pushes: SentPush[];
}

export function noRecordings(): Recordings {
  return { clockOffsetMs: 0, mails: [], pushes: [] };
}

const KEPT_TABLES = ['migrations', 'spatial_ref_sys', 'changes', 'change_counter'];

async function emptyTables(tx: Transaction): Promise<void> {
  const tables = await tx.all<{ name: string }>(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${KEPT_TABLES})`);
  // Waits for a call that is still ending, which would otherwise deadlock with the deletes.
  await tx.run(sql`lock table channels in exclusive mode`);
  // Skips foreign keys and triggers, so the order does not matter.
  await tx.run(sql`set local session_replication_role = replica`);
  for (const { name } of tables) await tx.run(sql`delete from ${raw(name)}`);
}

/** The routes behind `World`. They exist only on a test server. */
export function registerControls(app: App, context: Context, recordings: Recordings): void {
  const { db } = context;

  function control<Body extends z.ZodType>(
    name: string,
    body: Body,
    handle: (input: z.infer<Body>) => Promise<unknown>,
  ): void {
    app.post(
      `/test/${name}`,
      { config: { anonymous: true }, schema: { hide: true } },
      async (request) => (await handle(body.parse(request.body))) ?? {},
    );
  }

  control('reset', z.object({ demo: z.boolean() }), async ({ demo }) => {
    await dropJobs(db);
    await db.transaction(emptyTables);
    Object.assign(recordings, noRecordings());
    return db.transaction(async (tx) => {
      const town = await seedEmptyTown(tx);
      if (demo) await fillDemoTown(tx, town, context);
      return signInEveryone(tx, town);
    });
  });

  control('add-department', z.custom<NewDepartment>(), (input) =>
    db.transaction((tx) => addDepartment(tx, input)),
  );

  control('pass-time', z.object({ ms: z.number() }), async ({ ms }) => {
    await finishDueJobs(db);
    recordings.clockOffsetMs += ms;
    await hastenJobs(db, ms);
    await finishDueJobs(db);
  });

  control('recordings', z.object({}), async () => {
    await finishDueJobs(db);
    return recordings;
  });
}
