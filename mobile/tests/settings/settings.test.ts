import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
const openSettings = (caller) => openApp(world, caller, '/settings');

function expectAccount(caller, fields) {
  return waitFor(async () => expect(await caller.get('/me')).toMatchObject(fields));
}

test('I can change my name', async () => {
  await openSettings(world.engine4);

  await tap(/^Name/);
  await fillIn('Name', 'Engine 5');
  await tap('Save');

  await expectAccount(world.engine4, { displayName: 'Engine 5' });
});

test('an alert radius chosen offline holds at once and is sent later', async () => {
  const phone = await openSettings(world.engine4);
  await phone.goOffline();

  await tap(/^Alert radius/);
  await tap('250 m');
  await tap('Save');

  await screen.findByText('Warn me within 250 m of a hazard');
  await phone.goOnline();
  await expectAccount(world.engine4, { alertRadiusM: 250 });
});

test('an alert radius under 100 m is refused beside its field', async () => {
  await openSettings(world.engine4);

  await tap(/^Alert radius/);
  await fillIn('Radius (metres)', '99');
  await tap('Save');

  expect(screen.getByText('Enter a number from 100 to 10,000.')).toBeOnTheScreen();
});

test('with feet and miles, an alert radius is typed in feet', async () => {
  await openSettings(world.engine4);
  await tap('Feet and miles');

  await tap(/^Alert radius/);
  await fillIn('Radius (feet)', '1000');
  await tap('Save');

  await expectAccount(world.engine4, { alertRadiusM: 305 });
});

test('my units outlive a restart', async () => {
  const phone = await openSettings(world.engine4);
  await tap('Feet and miles');

  await phone.kill();
  await phone.launch('/settings');

  expect(await screen.findByText('Warn me within 3,281 ft of a hazard')).toBeOnTheScreen();
});

test('I can follow a type', async () => {
  await openSettings(world.engine4);

  await tap(/^Followed types/);
  await tap('Hydrant');

  await expectAccount(world.engine4, { followedTypeIds: [world.types.hydrant.id] });
});

test('a resident is not offered location sharing', async () => {
  await openSettings(world.resident);

  expect(screen.getByText('Cedar Bend')).toBeOnTheScreen();
  expect(screen.queryByText('Share my location')).toBeNull();
});

test('a resident joins a department with a code', async () => {
  const { code } = await world.fireAdmin.post('/join-codes', { role: 'responder' });
  await openSettings(world.resident);

  await tap(/^Join a department/);
  await fillIn('Join code', code);
  await tap('Join');

  expect(await screen.findByText('Share my location')).toBeOnTheScreen();
});

test('signing out warns about unsent work', async () => {
  const phone = await openSettings(world.engine4);
  await phone.goOffline();
  await tap('Share my location');

  await tap(/^Sign out/);

  expect(screen.getByText(/1 change has not been sent, and will be lost/)).toBeOnTheScreen();
});

test('signing out leads to the sign-in screen', async () => {
  await openSettings(world.engine4);

  await tap(/^Sign out/);
  await screen.findByText('Sign out Engine 4?');
  await tap('Sign out');

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
