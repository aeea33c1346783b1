import { screen, waitFor } from '@testing-library/react-native';
import { setLanguage } from '@/configs/translations';
import { setUpAppState } from '../support/appState';
import { fillIn, tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addGasLeak, setUpWorld } from '../support/world';
import { carryTo, phoneInPocket } from '../warnings/support';

const world = setUpWorld();
const moveApp = setUpAppState();
afterEach(() => setLanguage('en'));

function setToSpanish(phone) {
  phone.device.languageTags = () => ['es-MX', 'en-US'];
}

async function openInSpanish(caller?) {
  const phone = await newPhone(world, caller);
  setToSpanish(phone);
  await phone.launch();
  return phone;
}

async function switchToSpanish(phone) {
  await moveApp('background');
  setToSpanish(phone);
  await moveApp('active');
}

async function askForCode(email) {
  await openInSpanish();
  await fillIn('Correo electrónico', email);
  await tap('Enviarme un código');
}

function expectAccountLanguage(caller, language) {
  return waitFor(async () => expect(await caller.get('/me')).toMatchObject({ language }));
}

test('a field’s error is in Spanish', async () => {
  await askForCode('engine-4');

  expect(await screen.findByText(/^Ingrese un correo electrónico/)).toBeOnTheScreen();
});

test('the sign-in mail is in Spanish', async () => {
  await askForCode(world.engine4.email);
  await screen.findByText('Revise su correo');

  const { mails } = await world.recordings();
  expect(mails).toMatchObject([{ subject: 'Su código de acceso a Muster' }]);
});

test('the server’s refusal is in Spanish', async () => {
  await askForCode(world.engine4.email);
  await screen.findByText('Revise su correo');
  const mailed = await world.mailedCode(world.engine4.email);

  await fillIn('Código', mailed === '000000' ? '111111' : '000000');

  expect(await screen.findByText('Ese código es incorrecto o ya venció.')).toBeOnTheScreen();
});

test('signing in gives the account the phone’s language', async () => {
  await askForCode(world.engine4.email);
  await screen.findByText('Revise su correo');

  await fillIn('Código', await world.mailedCode(world.engine4.email));

  await expectAccountLanguage(world.engine4, 'es');
});

test('the user of a Spanish phone gets pushes in Spanish', async () => {
  const phone = await openInSpanish(world.engine4);
  await expectAccountLanguage(world.engine4, 'es');
  await phone.kill();

  await world.fireDispatch.post('/tasks', { title: 'Flush H-12', assigneeId: world.engine4.id });

  await waitFor(async () =>
    expect((await world.recordings()).pushes).toMatchObject([{ title: 'Nueva tarea' }]),
  );
});

test('the open screen follows a change of the phone’s language', async () => {
  const phone = await openApp(world, world.engine4, '/settings');

  await switchToSpanish(phone);

  expect(await screen.findByText('Radio de alerta')).toBeOnTheScreen();
});

test('notification channels are renamed when the language changes', async () => {
  const phone = await openApp(world, world.engine4);
  const createChannels = jest.spyOn(phone.device.notifications, 'createChannels');

  await switchToSpanish(phone);

  expect(createChannels.mock.lastCall).toMatchObject([{ urgent: 'Peligros y emergencias' }]);
});

test('an open phone does not undo the language that another phone has set', async () => {
  const phone = await openApp(world, world.engine4);

  await world.engine4.patch('/me', { language: 'es' });
  await phone.synced();

  expect(phone.services.outbox.entries).toEqual([]);
  await expectAccountLanguage(world.engine4, 'es');
});

test('a phone started for the background task alone warns in Spanish', async () => {
  await addGasLeak(world, { title: 'Fuga de gas', notes: 'No fume.' });
  const phone = await phoneInPocket(world, world.patrol12);
  setToSpanish(phone);

  await carryTo(phone, 200);

  expect(phone.device.notifications.shown).toMatchObject([
    { title: 'Zona de peligro: Fuga de gas', body: 'Está a 200\u00a0m al oeste. No fume.' },
  ]);
});
