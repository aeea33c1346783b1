import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();

test('assigning a task makes a new incident active, and pushes to the assignee', async () => {
  const phone = await openApp(world, world.fireDispatch, '/incidents');
  await tap('New incident');
  await phone.device.map.tap(metresAway(100));
  await tap('Next');
  await fillIn('Title', 'Gas main strike');
  await tap('Create incident');
  await screen.findByText('Open');

  await tap('Assign task');
  await fillIn('Title', 'Close Mill Street');
  await tap('Assignee');
  await tap('Patrol 12');
  await tap('Save task');

  expect(await screen.findByText('Active')).toBeVisible();
  expect((await world.recordings()).pushes).toContainEqual(
    expect.objectContaining({
      userId: world.patrol12.id,
      title: 'New task',
      body: 'Close Mill Street',
    }),
  );
});
