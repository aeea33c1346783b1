import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import { arrivalRecords } from '@muster/domain/warnings/arrival';
import { warningRecords } from '@muster/domain/warnings/warning';
import { describe, expect, test } from 'vitest';
import { finishDueJobs, hastenJobs } from '../../../dev/testing/jobQueue';
import { fixAt } from '../../../dev/testing/positions';
import { lockObjects } from '../../src/modules/objects/queries';
import { reportPositions } from '../../src/modules/positions/service';
import { findWarningsOf } from '../../src/modules/warnings/queries';
import { reportWarning as takeReport } from '../../src/modules/warnings/service';
import { copyOf } from '../support/feed';
import {
  addGasLeak,
  addHydrant,
  metresAway,
  pointAt,
  setUpWorld,
  sharedWith,
} from '../support/world';
import { acknowledge, alertsOf, alertTitlesOf, beAt, pushTitlesOf, reportWarning } from './support';

const world = setUpWorld();
const NEARBY = 'Hazard nearby: Gas main strike';
const DANGER = 'Danger zone: Gas main strike';
const ALL_CLEAR = 'All clear: Gas main strike';

describe('a shared position', () => {
  test('in range gives one proximity alert that points at the hazard', async () => {
    const hazard = await addGasLeak(world);

    await beAt(world.patrol12, 900);
    await beAt(world.patrol12, 800);

    expect(await alertsOf(world.patrol12)).toMatchObject([
      { kind: 'proximity', title: NEARBY, refId: hazard.id, lng: hazard.geometry.coordinates[0] },
    ]);
  });

  test('out of range gives none', async () => {
    await addGasLeak(world);

    await beAt(world.patrol12, 1010);

    expect(await alertsOf(world.patrol12)).toEqual([]);
  });

  test('in the danger zone escalates the same alert and sounds again', async () => {
    await addGasLeak(world);
    await beAt(world.patrol12, 900);
    await world.passTime(MINUTE_MS);

    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
    expect(await pushTitlesOf(world, world.patrol12)).toEqual([NEARBY, DANGER]);
  });

  test('fires anew after 30 minutes', async () => {
    await addGasLeak(world);
    await beAt(world.patrol12, 900);
    await world.passTime(30 * MINUTE_MS);

    await beAt(world.patrol12, 900);

    expect(await alertTitlesOf(world.patrol12)).toEqual([NEARBY, NEARBY]);
    expect(await copyOf(world.patrol12, warningRecords)).toHaveLength(1);
  });

  test('warns a car that crossed a small zone since its last one', async () => {
    await addGasLeak(world, { hazardRadiusM: 20 });
    await world.patrol12.patch('/me', { alertRadiusM: 100 });

    await beAt(world.patrol12, -200);
    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('is warned across the antimeridian', async () => {
    await addGasLeak(world, { geometry: pointAt({ lat: 52, lng: 179.999 }) });

    await beAt(world.patrol12, 0, { lat: 52, lng: -179.999 });

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('is never warned of a hazard that its user may not see', async () => {
    await beAt(world.patrol12, 100);
    await addGasLeak(world, { visibility: 'department' });

    await beAt(world.patrol12, 50);

    expect(await alertsOf(world.patrol12)).toEqual([]);
    expect(await pushTitlesOf(world, world.patrol12)).toEqual([]);
  });
});

describe('someone who stands still is warned when a hazard', () => {
  test('appears', async () => {
    await beAt(world.patrol12, 200);

    await addGasLeak(world);

    expect(await pushTitlesOf(world, world.patrol12)).toEqual([DANGER]);
  });

  test('appears while their position is being saved', async () => {
    const { id: userId } = await world.patrol12.patch('/me', { shareLocation: true });

    await world.server.context.db.transaction(async (tx) => {
      await reportPositions(tx, [{ userId, fix: fixAt(metresAway(200)) }]);
      await addGasLeak(world);
    });
    await world.passTime(2 * SECOND_MS);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('was held by another write as they arrived', async () => {
    const { id } = await addGasLeak(world);
    await world.passTime(MINUTE_MS);

    await world.server.context.db.transaction(async (tx) => {
      await lockObjects(tx, [id]);
      await beAt(world.patrol12, 200);
    });
    await world.passTime(2 * SECOND_MS);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('that was cleared is raised again, after its former expiry', async () => {
    const hazardExpiresAt = new Date(Date.now() + HOUR_MS).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });
    await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });
    await world.passTime(2 * HOUR_MS);
    await beAt(world.patrol12, 200);

    await world.fireDispatch.patch(`/objects/${id}`, { isHazard: true });

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('appears within a radius that they widened since their last position', async () => {
    await beAt(world.patrol12, 9000);
    await world.patrol12.patch('/me', { alertRadiusM: 10_000 });

    await addGasLeak(world);

    expect(await alertTitlesOf(world.patrol12)).toEqual([NEARBY]);
  });

  test('grows', async () => {
    const { id } = await addGasLeak(world);
    await beAt(world.patrol12, 1500);

    await world.fireDispatch.patch(`/objects/${id}`, { hazardRadiusM: 2000 });

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('is shared with them', async () => {
    const { id } = await addGasLeak(world, { visibility: 'department' });
    await beAt(world.patrol12, 200);

    await world.fireDispatch.patch(`/objects/${id}`, sharedWith(world.patrol12));

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });
});

describe('phone and server together', () => {
  test('give one alert when the server notices first', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 200);

    await reportWarning(world.patrol12, hazard);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('sound once, with no push, when the phone confirms the server’s warning', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });

    // In one transaction, so that the confirmation is in time on however slow a machine.
    await world.server.context.db.transaction(async (tx) => {
      await reportPositions(tx, [{ userId: world.patrol12.id, fix: fixAt(metresAway(200)) }]);
      const [warning] = await findWarningsOf(tx, [world.patrol12.id]);
      await takeReport(tx, world.patrol12.id, hazard.id, warning);
    });

    expect(await pushTitlesOf(world, world.patrol12)).toEqual([]);
  });

  test('give one alert, and no push, when the phone notices first', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });
    await reportWarning(world.patrol12, hazard);

    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
    expect(await pushTitlesOf(world, world.patrol12)).toEqual([]);
  });

  test('give one alert when both notice at once', async () => {
    const hazard = await addGasLeak(world);
    const crews = [world.patrol12, world.patrol7, world.engine4, world.ladder2];
    for (const crew of crews) await crew.patch('/me', { shareLocation: true });

    await Promise.all(crews.flatMap((crew) => [beAt(crew, 200), reportWarning(crew, hazard)]));

    for (const crew of crews) expect(await alertTitlesOf(crew)).toEqual([DANGER]);
  });

  test('stay quiet past 30 minutes for someone who acknowledged and stayed', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 290);
    await acknowledge(world.patrol12, hazard);
    await world.passTime(HOUR_MS);

    await beAt(world.patrol12, 310);

    expect(await alertsOf(world.patrol12)).toMatchObject([{ readBy: [world.patrol12.id] }]);
  });
});

describe('a phone’s report', () => {
  test('is refused while sharing is off', async () => {
    const hazard = await addGasLeak(world);

    await expect(reportWarning(world.patrol12, hazard)).rejects.toMatchObject({ status: 403 });
  });

  test('of a hidden hazard finds nothing', async () => {
    const hazard = await addGasLeak(world, { visibility: 'department' });
    await beAt(world.patrol12, 200);

    await expect(reportWarning(world.patrol12, hazard)).rejects.toMatchObject({ status: 404 });
  });

  test('dated next year does not silence later warnings', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });
    await reportWarning(world.patrol12, hazard, { firedAt: '2100-01-01T00:00:00Z' });
    await world.passTime(31 * MINUTE_MS);

    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER, DANGER]);
  });
});

describe('the end of a hazard', () => {
  test('gives an all-clear to those who were warned, and to nobody else', async () => {
    const { id } = await addGasLeak(world);
    await beAt(world.patrol12, 200);
    await beAt(world.patrol7, 5000);

    await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });

    expect(await alertTitlesOf(world.patrol12)).toEqual([ALL_CLEAR, DANGER]);
    expect(await alertTitlesOf(world.patrol7)).toEqual([]);
  });

  test('comes by itself at its expiry', async () => {
    const hazardExpiresAt = new Date(Date.now() + HOUR_MS).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });
    await beAt(world.patrol12, 200);

    await world.passTime(HOUR_MS);

    expect(await alertTitlesOf(world.patrol12)).toEqual([ALL_CLEAR, DANGER]);
    expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject({ isHazard: false });
  });

  test('comes also when the server’s clock is behind the database’s', async () => {
    const { db } = world.server.context;
    const hazardExpiresAt = new Date(Date.now() + MINUTE_MS).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });

    await hastenJobs(db, MINUTE_MS);
    await finishDueJobs(db);

    expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject({ isHazard: false });
  });

  test('does not come at an expiry that was lifted', async () => {
    const hazardExpiresAt = new Date(Date.now() + HOUR_MS).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });
    await world.fireDispatch.patch(`/objects/${id}`, { hazardExpiresAt: null });

    await world.passTime(HOUR_MS);

    expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject({ isHazard: true });
  });

  test('is not claimed when it is only unshared: its warning just goes', async () => {
    const { id } = await addGasLeak(world);
    await beAt(world.patrol12, 200);
    await beAt(world.engine4, 200);

    await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

    expect(await alertsOf(world.patrol12)).toEqual([]);
    expect(await copyOf(world.patrol12, warningRecords)).toEqual([]);
    expect(await alertTitlesOf(world.engine4)).toEqual([DANGER]);
  });
});

describe('a new object of a followed type', () => {
  const follow = (caller) => caller.patch('/me', { followedTypeIds: [world.types.hydrant.id] });

  test('alerts the followers within their radius', async () => {
    await Promise.all([follow(world.engine4), follow(world.ladder2)]);
    await beAt(world.engine4, 900);
    await beAt(world.ladder2, 1100);
    await beAt(world.fireAdmin, 100);

    await addHydrant(world);

    expect(await alertTitlesOf(world.engine4)).toEqual(['New nearby: Hydrant H-1']);
    expect(await alertTitlesOf(world.ladder2)).toEqual([]);
    expect(await alertTitlesOf(world.fireAdmin)).toEqual([]);
  });

  test('is left to the phone of a follower who shares no position', async () => {
    await follow(world.engine4);

    const { id } = await addHydrant(world);

    expect(await copyOf(world.engine4, arrivalRecords)).toMatchObject([{ id }]);
  });

  test('stays unknown to a follower who may not see it', async () => {
    await Promise.all([follow(world.patrol12), follow(world.patrol7)]);
    await beAt(world.patrol12, 100);

    await addHydrant(world);

    expect(await alertsOf(world.patrol12)).toEqual([]);
    expect(await copyOf(world.patrol7, arrivalRecords)).toEqual([]);
  });
});
