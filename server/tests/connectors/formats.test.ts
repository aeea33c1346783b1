import { describe, expect, test } from 'vitest';
import { aCall, alertsOf, HERE, objectsOf, setUpFeed, titlesOf } from './support';

const { world, feed, connect, poll } = setUpFeed();

const POINT = { type: 'Point', coordinates: [HERE.lng, HERE.lat] };
const numbersUpTo = (length) => Array.from({ length }, (_, index) => index + 1);

test.each([
  ['json', { data: { calls: [{ id: 1, call: { title: 'Alarm', place: HERE } }] } }],
  [
    'geojson',
    { type: 'FeatureCollection', features: [{ properties: { name: 'Alarm' }, geometry: POINT }] },
  ],
  ['csv', `id,title,lat,lng\n1,Alarm,${HERE.lat},${HERE.lng}`],
  [
    'georss',
    `<feed><entry><id>1</id><title>Alarm</title><georss:point>${HERE.lat} ${HERE.lng}</georss:point></entry></feed>`,
  ],
  [
    'georss',
    `<rss><channel><item><title>Alarm</title><geo:lat>${HERE.lat}</geo:lat><geo:long>${HERE.lng}</geo:long></item></channel></rss>`,
  ],
])('a %s feed puts its record in the right place', async (format, answer) => {
  await connect(answer, { format });
  expect(await objectsOf(world.engine4)).toMatchObject([{ title: 'Alarm', geometry: POINT }]);
});

test('a test offers the lists of a document that has several', async () => {
  feed.serve({ open: [aCall(1)], closed: [aCall(2)] });
  const preview = await world.fireAdmin.post('/connectors/test', {
    kind: 'cad_rms',
    format: 'json',
    endpoint: feed.url,
  });
  expect(preview).toMatchObject({
    fault: { code: 'no_records_path' },
    recordPaths: ['open', 'closed'],
  });
});

describe('an ArcGIS layer', () => {
  const layer = () => ({ kind: 'gis', format: 'arcgis', endpoint: `${feed.url}/FeatureServer/0` });
  const feature = (OBJECTID) => ({
    attributes: { OBJECTID },
    geometry: { x: HERE.lng, y: HERE.lat },
  });

  test('is paged while it says that more lies ahead, past an empty page too', async () => {
    const pages = [
      { features: [feature(1)], exceededTransferLimit: true },
      { features: [], exceededTransferLimit: true },
      { features: [feature(3)] },
    ];
    const { recordCount } = await connect(
      (url) => pages[Number(url.searchParams.get('resultOffset'))],
      layer(),
    );
    expect(recordCount).toBe(2);
  });

  test('on a server that ignores offsets is paged by id', async () => {
    const { recordCount } = await connect((url) => {
      const after = Number(url.searchParams.get('where').split('>')[1] ?? 0);
      return {
        features: numbersUpTo(502)
          .slice(after, after + 500)
          .map(feature),
      };
    }, layer());
    expect(recordCount).toBe(502);
  });

  test('is paged when it is connected as plain GeoJSON too', async () => {
    const pages = [
      { features: [{ id: 1, geometry: POINT }], properties: { exceededTransferLimit: true } },
      { features: [{ id: 2, geometry: POINT }] },
    ];
    const { recordCount } = await connect(
      (url) => pages[Number(url.searchParams.get('resultOffset'))],
      { format: 'geojson' },
    );
    expect(recordCount).toBe(2);
  });

  test('that asks for a token with HTTP 200 has failed', async () => {
    const { lastError } = await connect(
      { error: { code: 499, message: 'Token Required' } },
      layer(),
    );
    expect(lastError.code).toBe('access_denied');
  });
});

test('a Socrata dataset is paged past its first thousand rows', async () => {
  const rows = numbersUpTo(1001).map((id) => aCall(id));
  const { recordCount } = await connect(
    (url) => rows.slice(Number(url.searchParams.get('$offset'))).slice(0, 1000),
    { format: 'socrata' },
  );
  expect(recordCount).toBe(1001);
});

test('SensorThings is followed to its next page', async () => {
  const stream = (id) => ({
    '@iot.id': id,
    name: `Gauge ${id}`,
    unitOfMeasurement: { symbol: 'ft' },
    Thing: { Locations: [{ location: POINT }] },
    Observations: [{ result: '7.5', phenomenonTime: new Date(), resultTime: null }],
  });
  await connect(
    (url) =>
      url.pathname === '/more'
        ? { value: [stream(2)] }
        : { value: [stream(1)], '@iot.nextLink': `${feed.url}/more` },
    { kind: 'iot', format: 'sensorthings' },
  );
  expect(await objectsOf(world.engine4)).toMatchObject([
    { title: 'Gauge 1' },
    { props: { value: 7.5, unit: 'ft' } },
  ]);
});

describe('a Mastodon timeline', () => {
  const settings = { kind: 'social', format: 'mastodon', fieldMap: { place: HERE } };
  const post = (id, content) => ({
    id,
    content,
    created_at: new Date(),
    account: { acct: 'streets' },
  });

  test('makes plain-text posts', async () => {
    await connect([post('9', '<p>Smoke &amp; <b>flames</b><script>run()</script></p>')], settings);
    expect(await titlesOf(world.engine4)).toEqual(['Smoke & flames']);
  });

  test('is asked only for what is newer than its last post', async () => {
    await connect([post('10', 'Later'), post('9', 'Earlier')], settings);
    await poll([]);
    expect(feed.requests[1].url.searchParams.get('min_id')).toBe('10');
  });
});

describe('a CAP warning', () => {
  const SQUARE = '<polygon>40,-97 41,-97 41,-96 40,-96 40,-97</polygon>';
  const settings = { kind: 'other', format: 'cap' };
  const message = ({
    id = 'A',
    type = 'Alert',
    status = 'Actual',
    scope = 'Public',
    shape = SQUARE,
    event = 'Tornado',
  } = {}) => `
    <alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
      <identifier>${id}</identifier><status>${status}</status><msgType>${type}</msgType><scope>${scope}</scope>
      <references>${type === 'Alert' ? '' : 'weather,A,2027-01-01T00:00:00Z'}</references>
      <info><event>${event}</event><expires>2099-01-01T00:00:00-06:00</expires>
        <instruction>Take cover.</instruction><area><areaDesc>Prairie County</areaDesc>${shape}</area></info>
    </alert>`;

  test('that has expired is counted as ended by Test', async () => {
    feed.serve(message().replace('2099', '2020'));
    const preview = await world.fireAdmin.post('/connectors/test', {
      ...settings,
      endpoint: feed.url,
    });
    expect(preview).toMatchObject({ usableCount: 0, endedCount: 1 });
  });

  test('becomes a hazard that expires', async () => {
    await connect(message(), settings);
    expect(await objectsOf(world.engine4)).toMatchObject([
      {
        title: 'Tornado',
        notes: 'Take cover.',
        isHazard: true,
        hazardExpiresAt: '2099-01-01T06:00:00.000Z',
      },
    ]);
  });

  test('is changed in place by an update', async () => {
    await connect(message(), settings);
    const [{ id }] = await objectsOf(world.engine4);
    await poll(message({ id: 'B', type: 'Update', event: 'Large tornado' }));
    expect(await objectsOf(world.engine4)).toMatchObject([{ id, title: 'Large tornado' }]);
  });

  test('is ended by a cancellation that its index links to', async () => {
    const index = '<feed><entry><link href="/a"/></entry><entry><link href="/b"/></entry></feed>';
    const documents = { '/': index, '/a': message(), '/b': message({ id: 'B', type: 'Cancel' }) };
    expect(await connect((url) => documents[url.pathname], settings)).toMatchObject({
      recordCount: 0,
      lastError: null,
    });
  });

  test('is ignored when it is an exercise', async () => {
    expect(await connect(message({ status: 'Exercise' }), settings)).toMatchObject({
      recordCount: 0,
      lastError: null,
    });
  });

  test('is kept from the public when its scope is restricted', async () => {
    await connect(message({ scope: 'Restricted' }), { ...settings, visibility: 'public' });
    expect(await titlesOf(world.engine4)).toHaveLength(1);
    expect(await titlesOf(world.resident)).toEqual([]);
  });

  test('is drawn even when its areas overlap', async () => {
    await connect(message({ shape: `${SQUARE}<circle>41,-96 20</circle>` }), settings);
    expect(await titlesOf(world.engine4)).toEqual(['Tornado']);
  });

  test.each([
    ['no shape', ''],
    ['an outline that encloses nothing', '<polygon>40,-97 41,-97 42,-97 40,-97</polygon>'],
  ])('with %s alerts dispatch once, naming the area', async (_what, shape) => {
    await connect(message({ shape }), settings);
    await poll();
    expect(await alertsOf(world.fireDispatch)).toMatchObject([
      { title: 'Official warning: Tornado', body: 'Prairie County' },
    ]);
  });
});
