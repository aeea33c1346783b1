import { limits } from '@muster/domain/limits';
import { myReportRecords } from '@muster/domain/reports/report';
import { DAY_MS, HOUR_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { reportWire } from '../../../dev/testing/residents';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { copyOf } from '../support/feed';
import { addHydrant, metresAway, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const decide = ({ id }, action, more = {}) =>
  world.utilitiesDispatch.post(`/reports/${id}/decisions`, { action, ...more });
const alertTitles = async (caller) => (await caller.get('/alerts')).items.map(({ title }) => title);
const reportMany = (length) => Promise.allSettled(Array.from({ length }, () => reportWire(world)));

async function stepsSeen() {
  const [report] = await copyOf(world.resident, myReportRecords);
  return report.steps.map(({ kind }) => kind);
}

async function attach({ id }, content) {
  const path = `/objects/${id}/photos/${randomUUID()}`;
  await world.resident.post(path, formWith(content));
  return path;
}

test('a report of a hazardous type is public, unverified and no hazard', async () => {
  const { id } = await reportWire(world, { isHazard: true });

  expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject({
    visibility: 'public',
    unverified: true,
    isHazard: false,
  });
});

test('nothing that another resident gets names the reporter', async () => {
  const report = await reportWire(world);
  await attach(report, tinyJpeg);
  const neighbour = await world.signIn('neighbour@example.org');

  const answers = await Promise.all(
    ['/changes', '/objects', '/reports'].map((path) => neighbour.get(path)),
  );

  expect(JSON.stringify(answers)).toContain(report.id);
  expect(JSON.stringify(answers)).not.toContain(world.resident.id);
});

test('only the owner’s dispatchers are alerted', async () => {
  await reportWire(world);

  expect(await alertTitles(world.utilitiesDispatch)).toEqual(['Resident report: Downed wire']);
  expect(await alertTitles(world.gasCrew2)).toEqual([]);
  expect(await alertTitles(world.fireDispatch)).toEqual([]);
});

test('a type that is not open to residents is refused', async () => {
  await expect(reportWire(world, { typeId: world.types.gasLeak.id })).rejects.toMatchObject({
    fields: { typeId: expect.any(String) },
  });
});

test('a report cannot take the id of an object', async () => {
  const { id } = await addHydrant(world);

  await expect(reportWire(world, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('a report that is sent twice alerts once', async () => {
  const { id } = await reportWire(world);

  await reportWire(world, { id });

  expect(await alertTitles(world.utilitiesDispatch)).toHaveLength(1);
});

test('the hourly limit holds for reports sent at once', async () => {
  const outcomes = await reportMany(limits.reportsPerHour + 2);

  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429, 429]);
});

test('the limit lifts after an hour', async () => {
  await reportMany(limits.reportsPerHour);

  await world.passTime(HOUR_MS);

  await expect(reportWire(world)).resolves.toMatchObject({ title: 'Downed wire' });
});

test.each(['resident', 'gasCrew2', 'fireDispatch'])('%s cannot decide on it', async (who) => {
  const { id } = await reportWire(world);

  await expect(
    world[who].post(`/reports/${id}/decisions`, { action: 'make_hazard' }),
  ).rejects.toMatchObject({ status: 403 });
});

test('the reporter follows each step', async () => {
  const report = await reportWire(world);

  await decide(report, 'make_hazard');
  await decide(report, 'mark_fixed');

  expect(await stepsSeen()).toEqual(['received', 'verified', 'made_hazard', 'cleared', 'fixed']);
});

test('an edit that makes it a hazard verifies it too', async () => {
  const { id } = await reportWire(world);

  await world.utilitiesDispatch.patch(`/objects/${id}`, { isHazard: true });

  expect(await stepsSeen()).toEqual(['received', 'verified', 'made_hazard']);
});

test('of an incident, the reporter learns only that staff are at work', async () => {
  const { id } = await reportWire(world);
  const incident = { title: 'Feeder 9 down', severity: 2, ...metresAway(0), objectIds: [id] };

  await world.utilitiesDispatch.post('/incidents', incident);

  expect(await stepsSeen()).toEqual(['received', 'responding']);
  expect(JSON.stringify(await world.resident.get('/changes'))).not.toContain('Feeder 9');
});

test('marking a hazard fixed gives those who were warned an all-clear', async () => {
  const report = await reportWire(world);
  const recordedAt = new Date().toISOString();
  await world.gasCrew2.patch('/me', { shareLocation: true });
  await world.gasCrew2.post('/positions', { ...metresAway(20), accuracyM: 5, recordedAt });
  await decide(report, 'make_hazard');

  await decide(report, 'mark_fixed');

  expect(await alertTitles(world.gasCrew2)).toContain('All clear: Downed wire');
});

test('a fixed report leaves the map after a day, and stays fixed for its reporter', async () => {
  await decide(await reportWire(world), 'mark_fixed');

  await world.passTime(DAY_MS);

  expect((await world.resident.get('/objects')).items).toEqual([]);
  expect(await stepsSeen()).toEqual(['received', 'fixed']);
});

test('a hidden report leaves the map at once', async () => {
  await decide(await reportWire(world), 'hide');

  expect((await world.resident.get('/objects')).items).toEqual([]);
  expect(await stepsSeen()).toEqual(['received', 'hidden']);
});

test('a hazard cannot be hidden', async () => {
  const report = await reportWire(world);
  await decide(report, 'make_hazard');

  await expect(decide(report, 'hide')).rejects.toMatchObject({ code: 'still_a_hazard' });
});

async function reportHandedToFire() {
  const report = await reportWire(world);
  await decide(report, 'hand_over', { departmentId: world.fireAdmin.departmentId });
  return report;
}

test('the department that is handed a report is alerted', async () => {
  await reportHandedToFire();

  expect(await alertTitles(world.fireDispatch)).toEqual(['Resident report: Downed wire']);
});

test('the department that is handed a report may edit it', async () => {
  const { id } = await reportHandedToFire();

  const edited = await world.fireDispatch.patch(`/objects/${id}`, { title: 'Wire on a shed' });

  expect(edited.title).toBe('Wire on a shed');
});

test('the department that handed a report over no longer decides on it', async () => {
  const report = await reportHandedToFire();

  await expect(decide(report, 'verify')).rejects.toMatchObject({ status: 403 });
});

test.each(['patrol12', 'utilitiesDispatch'])(
  '%s keeps a shared hazard that is handed over',
  async (viewer) => {
    const report = await reportWire(world);
    await decide(report, 'make_hazard');
    await world.utilitiesDispatch.patch(`/objects/${report.id}`, sharedWith(world.patrol12));

    await decide(report, 'hand_over', { departmentId: world.fireAdmin.departmentId });

    expect(await world[viewer].get(`/objects/${report.id}`)).toMatchObject({ isHazard: true });
  },
);

test('a report cannot be handed to another organization', async () => {
  const { departmentId } = world.sheriffAdmin;

  await expect(
    decide(await reportWire(world), 'hand_over', { departmentId }),
  ).rejects.toMatchObject({ status: 400 });
});

test('a resident’s sideways photo with GPS metadata comes back upright and without it', async () => {
  const sideways = await sharp({
    create: { width: 40, height: 20, channels: 3, background: 'gray' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 35/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const path = await attach(await reportWire(world), sideways);

  const headers = { Authorization: `Bearer ${world.patrol12.token}` };
  const served = await (await fetch(world.url + path, { headers })).arrayBuffer();

  expect(await sharp(sideways).metadata()).toHaveProperty('exif');
  expect(await sharp(served).metadata()).toMatchObject({ width: 20, height: 40 });
  expect(await sharp(served).metadata()).not.toHaveProperty('exif');
});

test('a resident’s fifth photo is refused', async () => {
  const report = await reportWire(world);
  await Promise.all([1, 2, 3, 4].map(() => attach(report, tinyJpeg)));

  await expect(attach(report, tinyJpeg)).rejects.toMatchObject({ status: 409 });
});
