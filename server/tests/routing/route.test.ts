import { expect, test } from 'vitest';
import { roadRouter } from '../../src/modules/routing/roads/roadRouter';
import { planRoute } from '../../src/modules/routing/service';
import { addGasLeak, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const [from, to] = [metresAway(-500), metresAway(500)];
const ACROSS_TOWN = `/route?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}`;

test('a route has a distance, a time and a line', async () => {
  const route = await world.resident.get(ACROSS_TOWN);

  expect(route).toMatchObject({ distanceM: 1000, durationS: 125, line: { type: 'LineString' } });
});

test('a route names the hazard that it crosses', async () => {
  await addGasLeak(world);

  const { crossed } = await world.patrol12.get(ACROSS_TOWN);

  expect(crossed).toMatchObject([{ title: 'Gas main strike' }]);
});

test('a route never names a hazard that the caller may not see', async () => {
  await addGasLeak(world);

  expect(await world.resident.get(ACROSS_TOWN)).toMatchObject({ crossed: [], avoided: [] });
});

test.each(['', '40.8', '40.8,', '91,0', 'a,b', '1,2,3'])(
  'the place "%s" is refused',
  async (place) => {
    const route = world.patrol12.get(`/route?from=${place}&to=1,1`);

    await expect(route).rejects.toMatchObject({
      status: 400,
      fields: { from: expect.any(String) },
    });
  },
);

test('a server with neither roads nor pgRouting says that no route is available', async () => {
  const context = { ...world.server.context, router: roadRouter };

  const route = planRoute(context, world.patrol12, { from, to });

  await expect(route).rejects.toMatchObject({ problem: { code: 'route_unavailable' } });
});
