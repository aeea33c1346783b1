import { screen, waitFor } from '@testing-library/react-native';
import { addPost } from '../../../dev/testing/conversations';
import { openMap } from '../map/support';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addGasLeak, addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

test('a resident’s map shows only public objects', async () => {
  await addHydrant(world, { title: 'Internal hydrant' });
  await addGasLeak(world, { title: 'Shared leak' });
  await addHydrant(world, { title: 'Public hydrant', visibility: 'public' });

  const { map } = await openMap(world, world.resident);

  await waitFor(() => expect(map.titles()).toEqual(['Public hydrant']));
});

test('a resident’s boards show only public posts', async () => {
  await addPost(world.fireDispatch, { title: 'Shift swap', scope: 'internal' });
  await addPost(world.fireDispatch, { title: 'Open house', scope: 'public' });
  await openApp(world, world.resident);

  await tap(/^Boards/);

  expect(await screen.findByText('Open house')).toBeOnTheScreen();
  expect(screen.queryByText('Shift swap')).toBeNull();
});
