import { videoSourceRecords } from '@muster/domain/connectors/videoSource';
import { HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { aCall, alertsOf, HERE, objectsOf, setUpFeed } from './support';

const { world, connect, poll } = setUpFeed();

const ago = (ms) => new Date(Date.now() - ms);

describe('a dispatch feed of hazards', () => {
  const hazards = (fieldMap = {}) => ({ typeId: world.types.gasLeak.id, fieldMap });

  test('reads a local end time in the chosen zone', async () => {
    await connect(
      [aCall(1, { expires: '07/25/2099 03:30 PM' })],
      hazards({ timeZone: 'America/Chicago' }),
    );
    expect(await objectsOf(world.engine4)).toMatchObject([
      { isHazard: true, hazardExpiresAt: '2099-07-25T20:30:00.000Z' },
    ]);
  });

  test('never guesses the time zone', async () => {
    const { lastError } = await connect([aCall(1, { expires: '2099-07-25T15:30:00' })], hazards());
    expect(lastError.code).toBe('needs_time_zone');
  });

  test('never guesses whether the day or the month comes first', async () => {
    const { lastError } = await connect(
      [aCall(1, { expires: '01/02/2099 15:30' })],
      hazards({ timeZone: 'UTC' }),
    );
    expect(lastError.code).toBe('needs_date_order');
  });
});

describe('a gunshot', () => {
  const shot = (ageMs = 0) => aCall(1, { title: 'Three rounds', time: ago(ageMs) });

  test('is a hazard for half an hour', async () => {
    const record = shot();
    await connect([record], { kind: 'gunshot' });
    const [{ isHazard, hazardExpiresAt }] = await objectsOf(world.engine4);
    expect([isHazard, new Date(hazardExpiresAt) - record.time]).toEqual([true, 30 * MINUTE_MS]);
  });

  test('alerts dispatch once', async () => {
    await connect([shot()], { kind: 'gunshot' });
    await poll();
    expect(await alertsOf(world.fireDispatch)).toMatchObject([
      { title: 'Gunshots detected', ...HERE },
    ]);
  });

  test('tells dispatch a title that the public is not shown', async () => {
    await connect([shot()], { kind: 'gunshot', visibility: 'public' });
    expect(JSON.stringify(await alertsOf(world.fireDispatch))).toContain('Three rounds');
  });

  test('from hours ago is no hazard', async () => {
    await connect([shot(3 * HOUR_MS)], { kind: 'gunshot' });
    expect(await objectsOf(world.engine4)).toMatchObject([{ isHazard: false }]);
  });

  test('from hours ago alerts nobody', async () => {
    await connect([shot(3 * HOUR_MS)], { kind: 'gunshot' });
    expect(await alertsOf(world.fireDispatch)).toEqual([]);
  });

  test('stays after it has left the feed', async () => {
    await connect([shot()], { kind: 'gunshot' });
    await poll([]);
    expect(await objectsOf(world.engine4)).toHaveLength(1);
  });

  test('goes after the set time, although the feed still lists it', async () => {
    await connect([shot()], { kind: 'gunshot', keepHours: 1 });
    await world.passTime(HOUR_MS);
    await poll();
    expect(await objectsOf(world.engine4)).toEqual([]);
  });
});

describe('a camera', () => {
  const camera = {
    id: 1,
    name: 'Mill Street',
    stream_url: 'https://video.test/1.m3u8',
    backup: 'https://video.test/b',
    ...HERE,
  };
  const settings = {
    kind: 'camera',
    visibility: 'public',
    fieldMap: { publicFields: Object.keys(camera) },
  };

  test('becomes a video source for staff', async () => {
    await connect([camera], settings);
    expect(await copyOf(world.patrol12, videoSourceRecords)).toMatchObject([
      { name: 'Mill Street', streamUrl: camera.stream_url, live: true, ...HERE },
    ]);
  });

  test('shows residents no stream, even when it is ticked', async () => {
    await connect([camera], settings);
    const seen = [
      await objectsOf(world.resident),
      await copyOf(world.resident, videoSourceRecords),
    ];
    expect(JSON.stringify(seen)).not.toContain('video.test');
  });

  test('keeps its name on staff’s video when the public is not shown it', async () => {
    await connect([camera], { ...settings, fieldMap: {} });
    expect(await copyOf(world.engine4, videoSourceRecords)).toMatchObject([
      { name: 'Mill Street' },
    ]);
    expect(JSON.stringify(await objectsOf(world.resident))).not.toContain('Mill Street');
  });

  test('whose address holds a password gets a video source without the address', async () => {
    await connect([{ ...camera, stream_url: 'https://a:hunter2@video.test/1.m3u8' }], settings);
    expect(await copyOf(world.engine4, videoSourceRecords)).toMatchObject([
      { name: 'Mill Street', streamUrl: null },
    ]);
  });

  test('loses its video source when it leaves the feed', async () => {
    await connect([camera], settings);
    await poll([]);
    expect(await copyOf(world.engine4, videoSourceRecords)).toEqual([]);
  });
});

describe('a vehicle feed', () => {
  const positions = () => world.server.context.db.all(sql`select * from positions`);

  test('makes one position of each vehicle’s latest report', async () => {
    const plow = { id: 'P-1', name: 'Plow 1', ...HERE };
    await connect(
      [
        { ...plow, heading: 90, time: ago(0) },
        { ...plow, heading: 10, time: ago(MINUTE_MS) },
      ],
      { kind: 'vehicle' },
    );
    expect(await positions()).toMatchObject([
      { subjectKind: 'vehicle', label: 'Plow 1', heading: 90 },
    ]);
  });

  test('keeps its vehicles’ names when it is public', async () => {
    await connect([aCall(1)], { kind: 'vehicle', visibility: 'public' });
    expect(await positions()).toMatchObject([{ label: 'Call 1' }]);
  });

  test('drops a vehicle that it no longer lists', async () => {
    await connect([aCall(1), aCall(2)], { kind: 'vehicle' });
    await poll([aCall(2)]);
    expect(await positions()).toMatchObject([{ label: 'Call 2' }]);
  });

  test('of drones gives each position its video source', async () => {
    await connect([aCall(1, { stream_url: 'https://video.test/1.m3u8' })], { kind: 'drone' });
    const [{ subjectId }] = await positions();
    expect(await copyOf(world.engine4, videoSourceRecords)).toMatchObject([
      { id: subjectId, kind: 'drone' },
    ]);
  });
});

describe('a sensor', () => {
  const settings = { kind: 'iot', threshold: { value: 10 } };
  const gauge = (value, changes = {}) => ({
    id: 'G-1',
    name: 'Gauge',
    unit: 'ft',
    value,
    ...HERE,
    ...changes,
  });

  async function alertsAfter(first, ...values) {
    await connect([gauge(first)], settings);
    for (const value of values) await poll([gauge(value)]);
    return (await alertsOf(world.fireDispatch)).map(({ title }) => title).reverse();
  }

  test('goes by its time series, where each reading has an id of its own', async () => {
    await connect([gauge(7, { id: 'first', time_series_id: 'stage' })], settings);
    const [{ id }] = await objectsOf(world.engine4);
    await poll([gauge(8, { id: 'second', time_series_id: 'stage' })]);
    expect(await objectsOf(world.engine4)).toMatchObject([{ id, props: { value: 8 } }]);
  });

  test('carries its value and threshold in its object', async () => {
    await connect([gauge('7.5')], settings);
    expect(await objectsOf(world.engine4)).toMatchObject([
      { props: { value: 7.5, unit: 'ft', threshold: 10 } },
    ]);
  });

  test('alerts once while it hovers at the threshold', async () => {
    expect(await alertsAfter(8, 10.2, 9.9, 10.1)).toEqual(['Gauge reads 10.2 ft']);
  });

  test('alerts again after it has clearly returned', async () => {
    expect(await alertsAfter(8, 11, 9, 12)).toEqual(['Gauge reads 11 ft', 'Gauge reads 12 ft']);
  });

  test('alerts nobody in its connector’s first sync', async () => {
    expect(await alertsAfter(11, 12)).toEqual([]);
  });

  test('has the threshold only if it measures the chosen thing', async () => {
    const readings = [
      gauge(7, { metric: 'level' }),
      gauge(20, { metric: 'heat', name: 'Thermometer' }),
    ];
    await connect(readings, { kind: 'iot', threshold: { value: 10, metric: 'level' } });
    expect((await objectsOf(world.engine4)).map(({ props }) => props.threshold)).toEqual([
      10,
      undefined,
    ]);
  });

  test('is kept apart from another that measures the same thing at its station', async () => {
    const same = { station: 'Dam', time: ago(0) };
    await connect([gauge(7, same), gauge(9, { ...same, id: 'G-2' })], settings);
    expect(await objectsOf(world.engine4)).toHaveLength(2);
  });

  test('lists its readings of the last 24 hours, oldest first', async () => {
    await connect(
      [1, 30, 5].map((hours) => gauge(hours, { time: ago(hours * HOUR_MS) })),
      settings,
    );
    const [{ id }] = await objectsOf(world.engine4);
    expect((await world.engine4.get(`/objects/${id}/readings`)).items).toMatchObject([
      { value: 5 },
      { value: 1 },
    ]);
  });

  test('keeps its readings from the public unless the value is ticked', async () => {
    await connect([gauge(7)], { ...settings, visibility: 'public' });
    const [{ id }] = await objectsOf(world.resident);
    await expect(world.resident.get(`/objects/${id}/readings`)).rejects.toMatchObject({
      status: 404,
    });
  });
});
