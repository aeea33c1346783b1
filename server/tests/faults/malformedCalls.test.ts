import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { finishDueJobs } from '../../../dev/testing/jobQueue';
import { startMediaRelay } from '../access/support/mediaRelay';
import { createScene } from '../access/support/scene';
import { emit, request } from '../access/support/send';
import { table } from '../access/table';
import { FEED_RECORDS } from '../access/table/sources';
import { findRegisteredCalls } from '../support/registeredCalls';
import { runs, waysToSpoil } from './support/arbitraries';
import { setUpDeployment } from './support/deployment';

const RUNS_PER_WAY = 4;

const deployment = setUpDeployment();
let schemas, server;

beforeAll(async () => {
  schemas = await findRegisteredCalls();
  deployment.feed.serve(FEED_RECORDS);
  const relay = await startMediaRelay();
  server = await deployment.startServer({ MEDIA_RELAY_URL: relay.url });
  return () => server.kill().then(relay.close);
});

function createFire() {
  const { db, feed, mail } = deployment;
  return createScene({
    server,
    db,
    secrets: new Set(),
    feedUrl: feed.url,
    mailedCode: mail.codeFor,
  });
}

/** Real ids, most of them of the wrong kind for any one field. No other example needs these records. */
function idsKnownTo({ secrets }) {
  const { engine4, patrol12, resident, types } = server;
  const ofTown = [engine4.departmentId, patrol12.departmentId, resident.id, types.preplan.id];
  return [...secrets, ...ofTown];
}

async function senderOf(call, caller) {
  if (!call.startsWith('EMIT')) return (input) => request(server.url, caller, call, input);
  const socket = await server.connect(caller);
  return (input) => emit(socket, call, input);
}

// The table holds a valid example of every call: its own test fails when one is missing.
for (const { call, makeExample } of table) {
  test(`${call} answers a malformed call without a server error`, async () => {
    const fire = await createFire();
    const example = await makeExample(fire);
    const known = { ids: idsKnownTo(fire), feedUrl: fire.feedUrl };
    const ways = await waysToSpoil(call, example, schemas.get(call), known);
    const send = await senderOf(call, example.by ?? fire.admin);

    const isAnswered = fc.asyncProperty(fc.oneof(...ways), async (input) => {
      expect((await send(input)).status).not.toBe(500);
    });

    await fc.assert(isAnswered, runs(RUNS_PER_WAY * ways.length));
  });
}

test('nothing that was accepted makes a job fail later', async () => {
  await finishDueJobs(deployment.db);

  expect(server.log().match(/^\{"level":[56]0.*/gm)).toBeNull();
});
