import { screen } from '@testing-library/react-native';
import { openGroup } from '../../../dev/testing/conversations';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a message sent offline shows as pending, and is delivered on reconnecting', async () => {
  const { id } = await openGroup(world);
  const patrolSocket = await world.connect(world.patrol12);
  const delivered = new Promise((resolve) => patrolSocket.once('message:new', resolve));
  const phone = await openApp(world, world.engine4, `/chat/${id}`);
  await phone.goOffline();

  await fillIn('Message', 'Need barriers on the canal side.');
  await tap('Send');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Offline. 1 message will send when you reconnect.')).toBeOnTheScreen();

  await phone.goOnline();

  expect(await delivered).toMatchObject({ text: 'Need barriers on the canal side.' });
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});
