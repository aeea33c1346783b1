import { DAY_MS, SECOND_MS } from '@muster/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
const NEWCOMER = 'engine-9@cedarbend.test';

async function askForCode(email) {
  const phone = await newPhone(world);
  await phone.launch();
  await fillIn('Email', email);
  await tap('Email me a code');
  await screen.findByText('Check your email');
  return phone;
}

async function signIn(email) {
  const phone = await askForCode(email);
  await fillIn('Code', await world.mailedCode(email));
  return phone;
}

const findMapTab = () => screen.findByRole('tab', { name: 'Map' });

test('a member who enters the mailed code reaches the map', async () => {
  await signIn(world.engine4.email);

  expect(await findMapTab()).toBeSelected();
});

test('the token is kept in the secure store and nowhere else', async () => {
  const { device } = await signIn(world.engine4.email);
  await findMapTab();

  const [token] = device.secrets.values.values();
  expect(token).toHaveLength(43);
  expect([...device.storage.rows.values()].join()).not.toContain(token);
});

test('a code pasted with the words around it is accepted', async () => {
  await askForCode(world.engine4.email);

  await fillIn('Code', `Your Muster code is ${await world.mailedCode(world.engine4.email)} `);

  expect(await findMapTab()).toBeSelected();
});

test('a wrong code gives an error beside the field', async () => {
  await askForCode(world.engine4.email);
  const code = await world.mailedCode(world.engine4.email);

  await fillIn('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();
});

test('a deactivated member, who cannot sign in, can still delete their account', async () => {
  await world.fireAdmin.patch(`/members/${world.engine4.id}`, { active: false });
  await signIn(world.engine4.email);

  await tap('Delete account');
  await tap('Delete');

  expect(await screen.findByText('Your account was deleted.')).toBeVisible();
  expect(JSON.stringify(await world.fireAdmin.get('/members'))).not.toContain(world.engine4.email);
});

test('a new code can be sent', async () => {
  await askForCode(world.engine4.email);

  await tap('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect((await world.recordings()).mails).toHaveLength(2);
});

test('an unreachable server asks to try again and keeps the typed email', async () => {
  const phone = await newPhone(world);
  await phone.launch();
  await phone.goOffline();

  await fillIn('Email', NEWCOMER);
  await tap('Email me a code');

  expect(await screen.findByText(/try again/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(NEWCOMER);
});

test('the server is given 10 seconds to answer', async () => {
  const { services } = await newPhone(world);

  expect(services.api.defaults.timeout).toBe(10 * SECOND_MS);
});

test('a server that stays silent asks to try again and keeps the typed email', async () => {
  const phone = await newPhone(world);
  await phone.launch();
  phone.services.api.defaults.timeout = 50;
  phone.link.stall();

  await fillIn('Email', NEWCOMER);
  await tap('Email me a code');

  expect(await screen.findByText(/try again/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(NEWCOMER);
});

test('a newcomer with a join code becomes a member of that department', async () => {
  const { code } = await world.fireAdmin.post('/join-codes', { role: 'responder' });
  const phone = await signIn(NEWCOMER);

  await fillIn('Your name or unit', 'Engine 9');
  await fillIn('Join code', code.toLowerCase());
  await tap('Continue');

  await findMapTab();
  expect(phone.services.account.user).toMatchObject({
    displayName: 'Engine 9',
    role: 'responder',
    departmentId: world.fireAdmin.departmentId,
  });
});

test('a wrong join code gives an error beside the field', async () => {
  await signIn(NEWCOMER);

  await fillIn('Your name or unit', 'Engine 9');
  await fillIn('Join code', 'NOTACODE');
  await tap('Continue');

  expect(await screen.findByText('That join code is wrong or has expired.')).toBeVisible();
});

test('a newcomer who chooses Resident belongs to the city', async () => {
  const phone = await signIn(NEWCOMER);

  await fillIn('Your name or unit', 'Elm Street');
  await tap('Resident');
  await tap('Continue');

  await findMapTab();
  expect(phone.services.account.user).toMatchObject({
    role: 'resident',
    orgId: world.fireAdmin.orgId,
  });
});

test('after a session expires, signing in again returns to the app', async () => {
  const phone = await openApp(world, world.engine4, '/more');
  await world.passTime(31 * DAY_MS);
  await act(() => phone.services.api.get('/me').catch(() => {}));

  await tap('Sign in');
  await tap('Email me a code');
  await screen.findByText('Check your email');
  await fillIn('Code', await world.mailedCode(world.engine4.email));

  await findMapTab();
  await waitFor(() => expect(screen.queryByText(/session expired/)).not.toBeOnTheScreen());
});
