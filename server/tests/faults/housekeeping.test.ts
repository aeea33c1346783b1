import sql, { raw } from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { say } from '../../../dev/testing/conversations';
import { finishDueJobs } from '../../../dev/testing/jobQueue';
import { fixAt, raiseEmergency, sharePosition } from '../../../dev/testing/positions';
import { enqueue } from '../../src/jobs';
import { setUpDeployment } from './support/deployment';
import { addHydrant, until } from './support/steps';

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startServer();
});

describe('after a day’s work, and failures that quote whole rows, the log holds no', () => {
  const PLACE = { lat: 40.8137913, lng: -96.7024681 };
  const TEXT = 'The key is under the mat';
  const secrets = { position: /40\.81379|96\.70246/, 'message text': TEXT };

  async function signIn(email) {
    const { code: joinCode } = await server.fireAdmin.post('/join-codes', { role: 'responder' });
    await server.anonymous.post('/auth/request', { email });
    const code = deployment.mail.codeFor(email);
    const { token } = await server.anonymous.post('/auth/verify', { email, code, joinCode });
    secrets.token = new RegExp(`${token}|${server.engine4.token}`);
    secrets['join code'] = joinCode;
    // Six digits also occur by chance, inside times and as a process id.
    secrets['sign-in code'] = new RegExp(`(?<![\\d.]|"pid":)${code}(?!\\d)`);
  }

  async function work() {
    const { engine4 } = server;
    const socket = await server.connect(engine4);
    await Promise.allSettled([
      say(engine4, engine4.departmentId, TEXT),
      socket.emitWithAck('message:send', { channelId: engine4.departmentId, text: TEXT }),
      engine4.post('/messages', Buffer.from(`{"text": ${TEXT}`), {
        'Content-Type': 'application/json',
      }),
      sharePosition(engine4, fixAt(PLACE)),
      raiseEmergency(engine4, fixAt(PLACE)),
      engine4.get(`/route?from=${PLACE.lat},${PLACE.lng}&to=40.8,-96.7`),
      engine4.get(`/nowhere/${PLACE.lat}?token=${engine4.token}`),
      engine4.get(`/objects/%E0${PLACE.lat}`),
    ]);
  }

  async function whileRowsAreRefused(tables, steps) {
    const alter = (table, change) => deployment.db.run(raw(`alter table ${table} ${change}`));
    for (const table of tables) await alter(table, 'add constraint broken check (false) not valid');
    await steps();
    for (const table of tables) await alter(table, 'drop constraint broken');
  }

  beforeAll(async () => {
    await signIn('engine-9@cedarbend.test');
    await work();
    await whileRowsAreRefused(['messages', 'positions'], work);
    await until(() => /messages\W+violates check constraint/.test(server.log()));
    await until(() => /positions\W+violates check constraint/.test(server.log()));
  });

  test.each(['token', 'sign-in code', 'join code', 'position', 'message text'])('%s', (kind) => {
    expect(server.log()).not.toMatch(secrets[kind]);
  });
});

describe('pruning removes old', () => {
  const makeOld = (table, column, which = sql`true`) =>
    deployment.db.run(
      sql`update ${raw(table)} set ${raw(column)} = now() - interval '2 years' where ${which}`,
    );

  async function run(name) {
    await deployment.db.transaction((tx) => enqueue(tx, { name }, {}));
    await finishDueJobs(deployment.db);
  }

  test('positions', async () => {
    await sharePosition(server.patrol7);
    await makeOld('positions', 'recorded_at');
    await sharePosition(server.patrol12);

    await run('prune_positions');

    expect(await deployment.db.all(sql`select label from positions`)).toEqual([
      { label: 'Patrol 12' },
    ]);
  });

  test('change rows, but for the one that a cursor may still name', async () => {
    await finishDueJobs(deployment.db);
    await addHydrant(server);
    await makeOld('changes', 'made_at');
    const fresh = await addHydrant(server);

    await run('prune_feed');

    const kept = await deployment.db.all(sql`select record_id as id from changes order by seq`);
    expect(kept.slice(1)).toEqual([{ id: fresh.id }]);
  });

  test('sign-in codes', async () => {
    await server.anonymous.post('/auth/request', { email: server.patrol7.email });
    await makeOld('sign_in_codes', 'expires_at');
    await server.anonymous.post('/auth/request', { email: server.patrol12.email });

    await run('prune_sign_ins');

    const kept = await deployment.db.all(sql`select email from sign_in_codes`);
    expect(kept).toEqual([{ email: server.patrol12.email }]);
  });

  test('sessions', async () => {
    await makeOld('sessions', 'last_seen_at', sql`user_id <> ${server.engine4.id}`);

    await run('prune_sign_ins');

    const kept = await deployment.db.all(sql`select user_id from sessions`);
    expect(kept).toEqual([{ userId: server.engine4.id }]);
  });

  test('jobs that failed for good, and the text that they hold', async () => {
    const { db } = deployment;
    const pushJobs = sql`select id from graphile_worker.jobs where task_identifier = 'address_push'`;
    await db.transaction((tx) => enqueue(tx, { name: 'address_push' }, { to: 7 }, { attempts: 1 }));
    await finishDueJobs(db);
    expect(await db.all(pushJobs)).toHaveLength(1);

    await run('prune_jobs');

    expect(await db.all(pushJobs)).toEqual([]);
  });
});
