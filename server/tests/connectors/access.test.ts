import { connectorRecords } from '@muster/domain/connectors/connector';
import { gzipSync } from 'node:zlib';
import sql from 'sql-template-tag';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { startFeedServer } from '../../../dev/testing/feedServer';
import { copyOf } from '../support/feed';
import { sharedWith } from '../support/world';
import { aCall, objectsOf, setUpFeed } from './support';

const { world, feed, connect, poll, change } = setUpFeed();

const credentials = { secret: 'open-sesame' };

const redirectTo = (location) => (_url, response) => {
  response.writeHead(302, { location });
  return '';
};

async function anotherServer() {
  const server = await startFeedServer();
  onTestFinished(() => server.close());
  return server;
}

describe('a private host that the operator has not listed', () => {
  // The same test server, under a name that is not on the list.
  const unlisted = () => feed.url.replace('127.0.0.1', 'localhost');

  test('is never asked', async () => {
    const { lastError } = await connect([], { endpoint: unlisted() });
    expect(lastError.code).toBe('private_address');
    expect(feed.requests).toEqual([]);
  });

  test('is not reached through a redirect', async () => {
    expect((await connect(redirectTo(unlisted()))).lastError.code).toBe('private_address');
  });

  test('is not reached through a paging link', async () => {
    expect((await connect({ calls: [aCall(1)], next: unlisted() })).lastError.code).toBe(
      'private_address',
    );
  });
});

describe('credentials', () => {
  test.each([
    ['json', { authorization: 'Bearer open-sesame' }],
    ['arcgis', { 'x-esri-authorization': 'Bearer open-sesame' }],
    ['socrata', { 'x-app-token': 'open-sesame' }],
  ])('are sent as %s expects', async (format, headers) => {
    await connect([], { format, credentials });
    expect(feed.requests[0].headers).toMatchObject(headers);
  });

  test('are neither stored nor answered in the clear', async () => {
    const answer = await connect({ error: 'Bad token open-sesame' }, { credentials });
    const stored = await world.server.context.db.all(sql`select * from connectors`);
    const copy = await copyOf(world.fireAdmin, connectorRecords);
    expect(JSON.stringify([answer, stored, copy])).not.toContain('open-sesame');
  });

  const connectWithPastedKey = () =>
    connect([], { endpoint: `${feed.url}/?zone=4&api_key=open-sesame` });

  test('that were pasted in the address are sent', async () => {
    await connectWithPastedKey();
    expect(feed.requests[0].url.search).toBe('?zone=4&api_key=open-sesame');
  });

  test('that were pasted in the address are not shown', async () => {
    expect((await connectWithPastedKey()).endpoint).toBe(`${feed.url}/?zone=4`);
  });

  test('do not follow a redirect to another server', async () => {
    const other = await anotherServer();
    await connect(redirectTo(other.url), { credentials });
    expect(other.requests[0].headers.authorization).toBeUndefined();
  });

  test('do not follow the address when it is changed to another server', async () => {
    const other = await anotherServer();
    await connect([], { credentials });
    await change({ endpoint: other.url });
    expect(other.requests[0].headers.authorization).toBeUndefined();
  });
});

describe('a poll’s limits stop', () => {
  test('an answer that unpacks to more than 50 MB', async () => {
    const { lastError } = await connect((_url, response) => {
      response.setHeader('content-encoding', 'gzip');
      return gzipSync(Buffer.alloc(51 * 1024 * 1024));
    });
    expect(lastError.code).toBe('too_large');
  });

  test('an answer that never ends', async () => {
    const deadline = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
    const { lastError } = await connect((_url, response) => {
      response.write('[', () => deadline.abort());
      return new Promise(() => {});
    });
    expect(lastError.code).toBe('timed_out');
  });

  test('pages that never end', async () => {
    const { lastError } = await connect(() => {
      const page = feed.requests.length;
      return { calls: [aCall(page)], next: `?page=${page}` };
    });
    expect(lastError.code).toBe('too_many_pages');
  });

  test('redirects that never end', async () => {
    expect((await connect(redirectTo('/'))).lastError.code).toBe('too_many_redirects');
  });
});

describe('sharing', () => {
  test('with the public shows only the ticked fields, in the title too', async () => {
    const call = aCall(1, { title: 'Overdose, flat 4', zone: 'North' });
    await connect([call], { visibility: 'public', fieldMap: { publicFields: ['zone'] } });
    const [{ title, props }] = await objectsOf(world.resident);
    expect({ title, props }).toEqual({ title: 'Hydrant', props: { zone: 'North' } });
  });

  test('is withdrawn at once, even while the feed is down', async () => {
    await connect([aCall(1)], { visibility: 'public' });
    await feed.close();
    await change({ visibility: 'department' });
    expect(await objectsOf(world.resident)).toEqual([]);
  });

  test('reaches a newly added department with the records that did not change', async () => {
    await connect([aCall(1)]);
    await change(sharedWith(world.policeAdmin));
    expect(await objectsOf(world.patrol12)).toHaveLength(1);
  });

  test('ends with its agreement, for later records too', async () => {
    const agreement = await agreeWithSheriff(world);
    await connect([aCall(1)], sharedWith(world.sheriffAdmin));
    await world.fireAdmin.delete(`/agreements/${agreement.id}`);
    await poll([aCall(1), aCall(2)]);
    expect(await objectsOf(world.deputy3)).toEqual([]);
  });

  test('that has ended takes the connector off the former partner’s phones', async () => {
    const agreement = await agreeWithSheriff(world);
    await connect([], sharedWith(world.sheriffAdmin));
    await world.fireAdmin.delete(`/agreements/${agreement.id}`);
    expect(await copyOf(world.deputy3, connectorRecords)).toEqual([]);
  });

  test('does not let the other department read the settings', async () => {
    const { id } = await connect([], sharedWith(world.policeAdmin));
    await expect(world.policeAdmin.get(`/connectors/${id}`)).rejects.toMatchObject({ status: 404 });
  });
});
