import { objectRecords } from '@muster/domain/objects/mapObject';
import { taskRecords } from '@muster/domain/tasks/task';
import { screen, waitFor } from '@testing-library/react-native';
import { assignTask } from '../../../dev/testing/incidents';
import { tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

async function addSharedHydrantWithTask() {
  const hydrant = await addHydrant(world, sharedWith(world.patrol12));
  return assignTask(world, { title: 'Flush it', objectId: hydrant.id });
}

async function deleteObjectOf(task) {
  await openApp(world, world.fireDispatch, `/tasks/${task.id}`);
  await tap(/Hydrant H-1/);
  await tap('More actions');
  await tap('Delete');
  await screen.findByText('Delete Hydrant H-1?');
  await tap('Delete');
}

test('a deleted object disappears for all viewers', async () => {
  const task = await addSharedHydrantWithTask();
  const phones = [await runApp(world, world.patrol12), await runApp(world, world.engine4)];
  const objectCounts = () =>
    phones.map(({ services }) => services.records.all(objectRecords).length);
  expect(objectCounts()).toEqual([1, 1]);

  await deleteObjectOf(task);

  await waitFor(() => expect(objectCounts()).toEqual([0, 0]));
});

test('a deleted object’s task stays, without the link', async () => {
  const task = await addSharedHydrantWithTask();
  const { records } = (await runApp(world, world.engine4)).services;

  await deleteObjectOf(task);

  expect(await screen.findByRole('heading', { name: 'Flush it' })).toBeVisible();
  expect(screen.queryByText('Linked object')).toBeNull();
  await waitFor(() =>
    expect(records.all(taskRecords)).toMatchObject([{ title: 'Flush it', objectId: null }]),
  );
});
