import { arrivalRecords } from '@muster/domain/warnings/arrival';
import { describe, expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld } from '../support/world';
import { alertsOf, alertTitlesOf, beAt } from './support';

const world = setUpWorld();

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
