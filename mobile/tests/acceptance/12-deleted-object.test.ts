import { objectRecords } from '@muster/domain/objects/mapObject';
import { taskRecords } from '@muster/domain/tasks/task';
import { screen, waitFor } from '@testing-library/react-native';
import { assignTask } from '../../../dev/testing/incidents';
import { tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

test('a deleted object disappears for all, and its task stays without the link', async () => {
  const hydrant = await addHydrant(world, sharedWith(world.patrol12));
  const task = await assignTask(world, { title: 'Flush it', objectId: hydrant.id });
  const police = (await runApp(world, world.patrol12)).services.records;
  const assignee = (await runApp(world, world.engine4)).services.records;
  expect(police.all(objectRecords)).toHaveLength(1);
  await openApp(world, world.fireDispatch, `/tasks/${task.id}`);

  await tap(/Hydrant H-1/);
  await tap('More actions');
  await tap('Delete');
  await screen.findByText('Delete Hydrant H-1?');
  await tap('Delete');

  expect(await screen.findByRole('heading', { name: 'Flush it' })).toBeVisible();
  expect(screen.queryByText('Linked object')).toBeNull();
  await waitFor(() => {
    expect(police.all(objectRecords)).toEqual([]);
    expect(assignee.all(objectRecords)).toEqual([]);
    expect(assignee.all(taskRecords)).toMatchObject([{ title: 'Flush it', objectId: null }]);
  });
});
