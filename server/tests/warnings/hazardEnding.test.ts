import { HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import { warningRecords } from '@muster/domain/warnings/warning';
import { describe, expect, test } from 'vitest';
import { finishDueJobs, hastenJobs } from '../../../dev/testing/jobQueue';
import { copyOf } from '../support/feed';
import { addGasLeak, setUpWorld } from '../support/world';
import { alertsOf, alertTitlesOf, ALL_CLEAR, beAt, DANGER } from './support';

const world = setUpWorld();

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
