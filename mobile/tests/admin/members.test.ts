import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

const openMember = ({ id }) => openApp(world, world.fireAdmin, `/admin/members/${id}`);
const expectSignedOut = (caller) =>
  waitFor(() => expect(caller.get('/me')).rejects.toMatchObject({ code: 'session_ended' }));

test('the Admin section does not exist for a dispatcher', async () => {
  await openApp(world, world.fireDispatch, '/admin/members');

  expect(await screen.findByRole('button', { name: /the map/ })).toBeVisible();
  expect(screen.queryByText('Engine 4')).toBeNull();
});

test('a search narrows the members', async () => {
  await openApp(world, world.fireAdmin, '/admin/members');

  await fillIn(/^Search by name/, ' LADDER');

  expect(await screen.findByText('Ladder 2')).toBeVisible();
  expect(screen.queryByText('Engine 4')).toBeNull();
});

test('a search finds a name whatever its accents', async () => {
  await world.ladder2.patch('/me', { displayName: 'Camión 2' });
  await openApp(world, world.fireAdmin, '/admin/members');

  await fillIn(/^Search by name/, 'camion');

  expect(await screen.findByText('Camión 2')).toBeVisible();
});

test('an admin makes a responder a dispatcher', async () => {
  await openMember(world.engine4);

  await tap('Dispatcher');

  expect(await screen.findByRole('radio', { name: 'Dispatcher', checked: true })).toBeVisible();
});

test('the only admin is told why they cannot step down', async () => {
  await openMember(world.fireAdmin);

  expect(await screen.findByText(/You are the only admin/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Responder' })).toBeDisabled();
});

test('an admin who steps down is led out of Admin', async () => {
  await world.fireAdmin.patch(`/members/${world.fireDispatch.id}`, { role: 'admin' });
  await openMember(world.fireAdmin);

  await tap('Dispatcher');
  await tap('Give it up');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('an admin deactivates a member', async () => {
  await openMember(world.engine4);

  await tap(/^Deactivate/);
  await screen.findByText('Deactivate Engine 4?');
  await tap('Deactivate');

  await screen.findByText('Not signed in anywhere');
  await expectSignedOut(world.engine4);
});

test('an admin revokes a device', async () => {
  await openMember(world.engine4);

  await tap('Revoke');
  await screen.findByText('Revoke Pixel 9?');
  await tap('Revoke');

  await screen.findByText('Not signed in anywhere');
  await expectSignedOut(world.engine4);
});

test('the join code that goes to the system’s share sheet lets a newcomer in', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(world, world.fireAdmin, '/admin/join-codes');

  await tap('New join code');
  await tap('Dispatcher');
  await tap('Make code');
  await tap('Share');

  const [code] = share.mock.lastCall[0].message.match(/\w{5}-\w{5}/);
  expect(await world.signIn('engine-9@cedarbend.test', code)).toMatchObject({ role: 'dispatcher' });
});

test('an admin revokes a join code', async () => {
  await world.fireAdmin.post('/join-codes', { role: 'responder' });
  await openApp(world, world.fireAdmin, '/admin/join-codes');

  await tap(/Expires/);
  await tap('Revoke');
  await screen.findByText(/Nobody else can join/);
  await tap('Revoke');

  expect(await screen.findByText('No join codes')).toBeVisible();
});

describe('a deactivated member’s phone', () => {
  let phone;
  const stored = () => [...phone.device.storage.rows.values()].join();
  const deactivate = () => world.fireAdmin.patch(`/members/${world.engine4.id}`, { active: false });
  const tokenForgotten = () => waitFor(() => expect(phone.device.secrets.values.size).toBe(0));

  beforeEach(async () => {
    await addHydrant(world);
    phone = await openApp(world, world.engine4, '/more');
  });

  test('loses its socket and shows sign-in', async () => {
    await deactivate();

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeVisible();
    expect(phone.services.socket.isConnected()).toBe(false);
  });

  test('wipes its copy', async () => {
    await phone.services.copy.save();
    expect(stored()).toContain('Hydrant H-1');

    await deactivate();

    await tokenForgotten();
    expect(stored()).not.toMatch(/Hydrant|Engine 4/);
  });

  test('stops calling the server, even when the network comes back', async () => {
    await deactivate();
    await tokenForgotten();
    phone.link.requests.length = 0;

    await phone.goOffline();
    await phone.goOnline();
    await fillIn('Email', world.ladder2.email);
    await tap('Email me a code');

    await screen.findByText('Check your email');
    expect(phone.link.requests).toEqual(['POST /auth/request']);
  });

  test('is wiped on reconnecting, if it was offline at the time', async () => {
    await phone.services.copy.save();
    await phone.goOffline();
    await deactivate();

    await phone.goOnline();

    await tokenForgotten();
    expect(stored()).not.toContain('Hydrant');
  });
});
