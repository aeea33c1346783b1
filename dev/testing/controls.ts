import type { App, Context } from '@muster/server/context';
import type { Mail } from '@muster/server/mail';
import { addDepartment, type NewDepartment } from '@muster/server/modules/organizations/service';
import { z } from 'zod';
import type { SentPush } from '../server/recordingPushSender';
import { fillDemoTown } from '../town/seed';
import { startFreshTown } from './freshTown';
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
    recordings.clockOffsetMs = 0;
    const town = await startFreshTown(db);
    Object.assign(recordings, noRecordings());
    return db.transaction(async (tx) => {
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
