import { connectorRecords } from '@muster/domain/connectors/connector';
import { describe, expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { aCall, alertsOf, objectsOf, setUpFeed, titlesOf } from './support';

const { world, feed, connect, poll, change } = setUpFeed();

describe('a poll', () => {
  test('shows 2, 1, 1 and 0 objects for two records, one, an error body and an empty list', async () => {
    const counts = [];
    await connect([]);
    for (const answer of [[aCall(1), aCall(2)], [aCall(1)], { error: 'Database is down' }, []]) {
      await poll(answer);
      counts.push((await objectsOf(world.engine4)).length);
    }
    expect(counts).toEqual([2, 1, 1, 0]);
  });

  test('updates a record in place', async () => {
    await connect([aCall(1)]);
    const [{ id }] = await objectsOf(world.engine4);
    await poll([aCall(1, { title: 'Structure fire' })]);
    expect(await objectsOf(world.engine4)).toMatchObject([{ id, title: 'Structure fire' }]);
  });

  test('makes objects that not even an admin can edit', async () => {
    await connect([aCall(1)]);
    const [{ id }] = await objectsOf(world.engine4);
    await expect(world.fireAdmin.patch(`/objects/${id}`, { title: 'X' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('sends phones nothing when nothing changed', async () => {
    await connect([aCall(1)]);
    const { cursor } = await world.fireAdmin.get('/changes');
    const caughtUp = await world.fireAdmin.get(`/changes?cursor=${cursor}`);
    await poll();
    expect((await world.fireAdmin.get(`/changes?cursor=${caughtUp.cursor}`)).changes).toEqual([]);
  });

  test('brings a returning record back with its field notes', async () => {
    await connect([aCall(1)]);
    const [{ id }] = await objectsOf(world.engine4);
    await world.engine4.post(`/objects/${id}/field-notes`, { text: 'Use the side door.' });
    await poll([]);
    await poll([aCall(1)]);
    const { items } = await world.engine4.get(`/objects/${id}/field-notes`);
    expect(items).toMatchObject([{ text: 'Use the side door.' }]);
  });

  test('brings a returning record back with its task’s link', async () => {
    await connect([aCall(1)]);
    const [{ id }] = await objectsOf(world.engine4);
    const task = await world.fireDispatch.post('/tasks', { title: 'Check it', objectId: id });
    await poll([]);
    await poll([aCall(1)]);
    expect(await world.fireDispatch.get(`/tasks/${task.id}`)).toMatchObject({ objectId: id });
  });

  test('hides nothing when a later page fails', async () => {
    await connect({ calls: [aCall(1), aCall(2)] });
    await poll((url) => (url.search ? 'Bad gateway' : { calls: [aCall(1)], next: '?page=2' }));
    expect(await titlesOf(world.engine4)).toEqual(['Call 1', 'Call 2']);
  });

  test('keeps a listed record that has lost its location', async () => {
    await connect([aCall(1)]);
    await poll([aCall(1, { lat: null })]);
    expect(await titlesOf(world.engine4)).toEqual(['Call 1']);
  });

  test('keeps a listed record whose shape cannot be mended', async () => {
    const withShape = (shape) => [{ id: 1, title: 'Flood', shape }];
    await connect(withShape('POLYGON((-96 40,-95 40,-95 41,-96 40))'));
    await poll(withShape('POLYGON((-96 40,-95 40,-94 40,-96 40))'));
    expect(await titlesOf(world.engine4)).toEqual(['Flood']);
  });

  test('does not take a line of error text for an empty table', async () => {
    await connect('Title,Lat,Lng\nGas leak,40.8112,-96.6998', { format: 'csv' });
    await poll('Service unavailable, try again later');
    expect(await titlesOf(world.engine4)).toEqual(['Gas leak']);
  });

  test('never overlaps the one before', async () => {
    const { id } = await connect([]);
    let release;
    feed.serve(() => new Promise((resolve) => (release = resolve)));
    await world.fireAdmin.post(`/connectors/${id}/sync`);
    await expect.poll(() => feed.requests).toHaveLength(2);

    await world.fireAdmin.post(`/connectors/${id}/sync`);
    // A poll that was asked for later passes the one that has to wait.
    const other = { name: 'Fleet', kind: 'vehicle', format: 'json', endpoint: `${feed.url}/fleet` };
    feed.serve([]);
    await world.fireAdmin.post('/connectors', other);

    await expect
      .poll(() => feed.requests.map(({ url }) => url.pathname))
      .toEqual(['/', '/', '/fleet']);
    release([]);
  });

  test('that is asked for during another follows it', async () => {
    const { id } = await connect([]);
    feed.serve(async () => {
      feed.serve([aCall(1)]);
      await world.fireAdmin.post(`/connectors/${id}/sync`);
      return [];
    });
    expect(await poll()).toMatchObject({ recordCount: 1 });
  });

  test('does not happen while the connector is paused', async () => {
    await connect([]);
    await change({ paused: true });
    expect(await poll()).toMatchObject({ status: 'paused' });
    expect(feed.requests).toHaveLength(1);
  });
});

describe('an outage', () => {
  async function failPolls(count) {
    await connect([aCall(1)]);
    await feed.close();
    for (let polls = 1; polls < count; polls += 1) await poll();
    return poll();
  }

  test('is no error after two failures', async () => {
    expect(await failPolls(2)).toMatchObject({ status: 'ok', lastError: { code: 'unreachable' } });
  });

  test('alerts the admins once, however long it lasts', async () => {
    expect(await failPolls(5)).toMatchObject({ status: 'error' });
    expect(await alertsOf(world.fireAdmin)).toMatchObject([
      { title: 'County CAD has stopped updating' },
    ]);
  });

  test('ends with the first success', async () => {
    await failPolls(3);
    await feed.reopen();
    expect(await poll()).toMatchObject({ status: 'ok', lastError: null });
  });

  test('tells responders the data’s age, but neither the address nor the error', async () => {
    const { id, departmentId, lastSyncAt } = await failPolls(1);
    expect(await copyOf(world.engine4, connectorRecords)).toEqual([
      {
        id,
        departmentId,
        lastSyncAt,
        name: 'County CAD',
        kind: 'cad_rms',
        status: 'ok',
        isStale: true,
      },
    ]);
  });
});

test('deleting a connector takes its objects off the map', async () => {
  const { id } = await connect([aCall(1)]);
  await world.fireAdmin.delete(`/connectors/${id}`);
  expect(await objectsOf(world.engine4)).toEqual([]);
});

test('a connector cannot be polled more often than every 15 seconds', async () => {
  await expect(connect([], { pollSec: 14 })).rejects.toMatchObject({
    fields: { pollSec: expect.any(String) },
  });
});
