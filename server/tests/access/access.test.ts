import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addHydrant } from '../../../dev/testing/builders';
import { startFeedServer } from '../../../dev/testing/feedServer';
import { startTestServer } from '../../../dev/testing/testServer';
import { resetWorld } from '../../../dev/testing/world';
import { followFeed } from '../support/feed';
import { findRegisteredCalls } from '../support/registeredCalls';
import { startMediaRelay } from './support/mediaRelay';
import { createScene, SECRET, someoneLike } from './support/scene';
import { OK, send } from './support/send';
import { table } from './table';
import { FEED_RECORDS } from './table/sources';

const secrets = new Set([SECRET]);
const overheard = { resident: [], sheriffAdmin: [] };
let feed, relay, testServer, world, stage;

beforeAll(async () => {
  feed = await startFeedServer(FEED_RECORDS);
  relay = await startMediaRelay();
  testServer = await startTestServer({
    MEDIA_RELAY_URL: relay.url,
    CONNECTOR_ALLOWED_HOSTS: new URL(feed.url).host,
  });
  world = await resetWorld(testServer.url);
  const { db } = testServer.context;
  stage = { server: world, db, secrets, feedUrl: feed.url, mailedCode: world.mailedCode };

  for (const [account, events] of Object.entries(overheard)) {
    const { socket } = await followFeed(world, world[account]);
    socket.onAny((...event) => events.push(event));
  }
});

afterAll(async () => {
  await testServer.stop();
  await Promise.all([feed.close(), relay.close()]);
});

const secretsIn = (text) => [...secrets].filter((secret) => text.includes(secret));

const OUTSIDERS = [
  ['anonymous', 'anonymous', () => ({})],
  ['a resident', 'resident', () => someoneLike(stage, world.resident)],
  ['another organization’s admin', 'otherAdmin', () => someoneLike(stage, world.sheriffAdmin)],
];

test('the table has a row for each route and socket event', async () => {
  const registered = [...(await findRegisteredCalls()).keys()];

  expect(table.map(({ call }) => call).sort()).toEqual(registered.sort());
});

for (const { call, expected, makeExample } of table) {
  describe(call, () => {
    let fire, example;

    beforeAll(async () => {
      fire = await createScene(stage);
      example = await makeExample(fire);
    });

    for (const [name, column, addCaller] of OUTSIDERS) {
      test(`answers ${name} with ${expected[column]}, and nothing of Fire’s`, async () => {
        const attempt = { ...example, body: example.guess ?? example.body };

        const { status, text } = await send(world, await addCaller(), call, attempt);

        expect(secretsIn(text)).toEqual([]);
        expect(status).toBe(expected[column]);
      });
    }

    // Or the refusals above might only be those of a badly made call.
    test('works for its rightful caller', async () => {
      const { status, text } = await send(world, example.by ?? fire.admin, call, example);

      expect(status, text).toBe(OK);
    });
  });
}

test('the search for leaks finds them in what Fire’s own admin is sent', async () => {
  const { text } = await send(world, world.fireAdmin, 'EMIT feed:follow', { body: {} });

  expect(secretsIn(text).length).toBeGreaterThan(table.length);
});

test.each(Object.keys(overheard))('a socket of the %s overheard none of it', async (account) => {
  const heard = () => JSON.stringify(overheard[account]);

  const { id } = await addHydrant(world, { visibility: 'public' });

  await expect.poll(heard).toContain(id);
  expect(secretsIn(heard())).toEqual([]);
});
