import { HOUR_MS } from '@muster/domain/time';
import { describe, expect, test } from 'vitest';
import { addGasLeak, setUpWorld } from '../support/world';
import { acknowledge, beAt, IN_RANGE, reportWarning } from './support';

const world = setUpWorld();

describe('a hazard’s reach', () => {
  async function reachOf(hazard, dispatcher = world.fireDispatch) {
    const { items } = await dispatcher.get(`/objects/${hazard.id}/reach`);
    return Object.fromEntries(items.map(({ displayName, status }) => [displayName, status]));
  }

  test('tells who in range acknowledged, has the warning, or was not reached', async () => {
    const hazard = await addGasLeak(world);
    for (const crew of [world.engine4, world.patrol12, world.gasCrew2]) await beAt(crew, 200);
    await beAt(world.ladder2, 1100);

    await acknowledge(world.engine4, hazard);
    await reportWarning(world.patrol12, hazard);

    expect(await reachOf(hazard)).toEqual({
      'Engine 4': 'acknowledged',
      'Patrol 12': 'delivered',
      'Gas crew 2': 'not_reached',
    });
  });

  test('counts someone with whom it is not shared as not reached', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.streetCrew1, 200);

    expect(await reachOf(hazard)).toEqual({ 'Street crew 1': 'not_reached' });
  });

  test('does not let an acknowledgement from afar answer for the danger zone', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 200);

    await acknowledge(world.patrol12, hazard, IN_RANGE);

    expect(await reachOf(hazard)).toEqual({ 'Patrol 12': 'not_reached' });
  });

  test('counts as not reached someone out of touch over whom the zone has grown', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 900);
    await acknowledge(world.patrol12, hazard, IN_RANGE);
    await world.passTime(HOUR_MS);

    await world.fireDispatch.patch(`/objects/${hazard.id}`, { hazardRadiusM: 1000 });

    expect(await reachOf(hazard)).toEqual({ 'Patrol 12': 'not_reached' });
  });

  test('leaves out people whose position the dispatcher may not see', async () => {
    const hazard = await addGasLeak(world, { visibility: 'public' });
    await beAt(world.deputy3, 200);

    expect(await reachOf(hazard)).toEqual({});
  });

  test('is for dispatchers only', async () => {
    const hazard = await addGasLeak(world);

    await expect(reachOf(hazard, world.engine4)).rejects.toMatchObject({ status: 403 });
  });

  test('does not exist for a dispatcher who may not see the hazard', async () => {
    const hazard = await addGasLeak(world);

    await expect(reachOf(hazard, world.worksDispatch)).rejects.toMatchObject({ status: 404 });
  });
});
