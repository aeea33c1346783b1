import { objectRecords } from '@muster/domain/objects/mapObject';
import { waitFor } from '@testing-library/react-native';
import { runApp } from '../support/phone';
import { addGasLeak, addHydrant, setUpWorld } from '../support/world';
import { carryTo, DANGER, passMinutes, phoneInPocket, pocket, soundsOf, writesOf } from './support';

const world = setUpWorld();

test('an offline phone with sharing off and no screen warns once, across restarts', async () => {
  await addGasLeak(world, { notes: 'No ignition sources.' });
  const phone = await phoneInPocket(world, world.patrol12);
  await phone.goOffline();

  await carryTo(phone, 1100);
  await carryTo(phone, 200);
  await carryTo(await pocket(phone), 150);

  expect(phone.device.notifications.shown).toMatchObject([
    { title: DANGER, body: 'It is 200\u00a0m west. No ignition sources.', data: { urgent: true } },
  ]);
  expect(phone.device.reportedErrors).toEqual([]);
});

test('a hazard created afterwards gives one warning, with sharing off and no gateway', async () => {
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await addGasLeak(world);

  passMinutes(1);
  await carryTo(phone, 200);
  passMinutes(1);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
  expect(writesOf(phone)).toEqual([]);
});

test('a hazard learnt in the background still warns after a restart offline', async () => {
  const phone = await phoneInPocket(world, world.patrol12);
  await addGasLeak(world);
  await carryTo(phone, 5000);
  await phone.goOffline();

  await carryTo(await pocket(phone), 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a hazard learnt on a full disk still warns after a restart offline', async () => {
  await addHydrant(world, { notes: 'x'.repeat(4000) });
  const phone = await runApp(world, world.engine4);
  await phone.services.copy.save();
  phone.device.storage.capacity = phone.device.storage.used();
  await addGasLeak(world);
  await phone.synced();
  await phone.goOffline();

  await carryTo(await pocket(phone), 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a clock that is set back holds up no warning', async () => {
  await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 1100);

  passMinutes(-0.5);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a car that crosses a small zone between two runs of the task is warned', async () => {
  await world.patrol12.patch('/me', { alertRadiusM: 100 });
  await addGasLeak(world, { hazardRadiusM: 20 });
  const phone = await phoneInPocket(world, world.patrol12);

  await carryTo(phone, -200);
  await carryTo(await pocket(phone), 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a phone whose keychain is locked is warned, and stays signed in', async () => {
  await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  phone.device.secrets.isLocked = true;

  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
  expect(phone.services.account.user).not.toBeNull();
});

test('a call that hangs on a weak signal holds up no later run of the task', async () => {
  await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  const hanging = jest.spyOn(phone.services.api, 'get').mockReturnValue(new Promise(() => {}));
  void carryTo(phone, 5000);
  await waitFor(() => expect(hanging).toHaveBeenCalled());

  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a hazard that the user may not see never warns them', async () => {
  await addGasLeak(world);
  const phone = await phoneInPocket(world, world.resident);

  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([]);
});

test('a resident is warned of a public hazard', async () => {
  await addGasLeak(world, { visibility: 'public', notes: 'Keep away.' });
  const phone = await phoneInPocket(world, world.resident);

  await carryTo(phone, 200);

  expect(phone.device.notifications.shown).toMatchObject([
    { title: DANGER, body: 'It is 200\u00a0m west. Keep away.' },
  ]);
});

test('the task loads no ordinary objects, and costs the app none', async () => {
  await addHydrant(world, { title: 'Before' });
  const phone = await phoneInPocket(world, world.engine4);
  await addHydrant(world, { title: 'After' });
  const titles = () => phone.services.records.all(objectRecords).map(({ title }) => title);

  await carryTo(phone, 0);
  expect(titles()).toEqual([]);

  await phone.launchWithoutScreens();
  await waitFor(() => expect(titles().sort()).toEqual(['After', 'Before']));
});

test('a revoked phone stops tracking', async () => {
  const phone = await phoneInPocket(world, world.patrol12);
  phone.device.tracking.isRunning = true;
  await world.patrol12.post('/auth/sign-out');

  await carryTo(phone, 0);

  await waitFor(() => expect(phone.device.tracking.isRunning).toBe(false));
});
