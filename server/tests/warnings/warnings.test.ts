import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import { warningRecords } from '@muster/domain/warnings/warning';
import { describe, expect, test } from 'vitest';
import { fixAt } from '../../../dev/testing/positions';
import { lockObjects } from '../../src/modules/objects/queries';
import { reportPositions } from '../../src/modules/positions/service';
import { copyOf } from '../support/feed';
import { addGasLeak, metresAway, pointAt, setUpWorld, sharedWith } from '../support/world';
import { alertsOf, alertTitlesOf, beAt, DANGER, NEARBY, pushTitlesOf } from './support';

const world = setUpWorld();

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
