import { afterEach, beforeEach } from 'vitest';
import { startFeedServer, type FeedServer } from '../../../dev/testing/feedServer';
import { setUpWorld } from '../support/world';

export { objectsOf, titlesOf } from '../imports/support';

// So long that no poll falls due by itself while a test runs.
const POLL_SEC = 600;
export const HERE = { lat: 40.8112, lng: -96.6998 };

export const aCall = (id, changes = {}) => ({ id, title: `Call ${id}`, ...HERE, ...changes });

/** A world with a feed on loopback, and Fire's connector to it. */
export function setUpFeed() {
  const world = setUpWorld();
  const feed = {} as FeedServer;
  let path = '';
  beforeEach(async () => void Object.assign(feed, await startFeedServer()));
  afterEach(() => feed.close());

  async function connectorAfter(ms) {
    await world.passTime(ms);
    return world.fireAdmin.get(path);
  }

  /** Each of these resolves to the connector once it has been polled. */
  async function connect(answer, settings = {}) {
    feed.serve(answer);
    const { id } = await world.fireAdmin.post('/connectors', {
      name: 'County CAD',
      kind: 'cad_rms',
      format: 'json',
      endpoint: feed.url,
      pollSec: POLL_SEC,
      typeId: world.types.hydrant.id,
      visibility: 'department',
      ...settings,
    });
    path = `/connectors/${id}`;
    return connectorAfter(0);
  }

  function poll(answer?) {
    if (answer !== undefined) feed.serve(answer);
    return connectorAfter(POLL_SEC * 1000);
  }

  async function change(settings) {
    await world.fireAdmin.patch(path, settings);
    return connectorAfter(0);
  }

  return { world, feed, connect, poll, change };
}

export async function alertsOf(caller) {
  return (await caller.get('/alerts')).items;
}
