import { waitFor } from '@testing-library/react-native';
import { openIncident } from '../../../dev/testing/incidents';
import { openApp } from '../support/phone';
import { addHydrant, metresAway, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

async function addHydrantGrid(rows, columns) {
  for (let row = 0; row < rows; row += 1) {
    const places = Array.from({ length: columns }, (_, column) =>
      metresAway(column * 40, row * 40),
    );
    await Promise.all(places.map((place) => addHydrant(world, { geometry: pointAt(place) })));
  }
}

test('zooming out on 500 objects shows clusters, and the incident’s marker stays', async () => {
  await addHydrantGrid(25, 20);
  const middle = metresAway(400, 480);
  const { title } = await openIncident(world, middle);
  const { map } = (await openApp(world, world.engine4)).device;
  await map.moveCamera({ ...middle, zoom: 18 });
  await waitFor(() => expect(map.titles()).toContain('Hydrant H-1'));

  await map.moveCamera({ zoom: 11 });

  await waitFor(() => {
    const clustered = map.clusters().reduce((sum, { count }) => sum + count, 0);
    expect(clustered).toBe(500);
  });
  expect(map.titles()).toEqual([title]);
});
