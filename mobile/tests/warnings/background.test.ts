import { objectRecords } from '@muster/domain/objects/mapObject';
import { waitFor } from '@testing-library/react-native';
import { editObject } from '@/modules/objects/writes';
import { positionUploader } from '@/modules/positions/uploader';
import { reportWire } from '../../../dev/testing/residents';
import { runApp } from '../support/phone';
import { addGasLeak, addHydrant, metresAway, setUpWorld } from '../support/world';
import { queueHydrant } from '../sync/support';
import {
  ALL_CLEAR,
  carryTo,
  DANGER,
  passMinutes,
  phoneInPocket,
  pocket,
  soundsOf,
  writesOf,
} from './support';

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

test('work left unsent goes from a pocket once the network returns', async () => {
  const phone = await runApp(world, world.engine4);
  await phone.goOffline();
  await queueHydrant(world, phone, 'H-1');
  await carryTo(await pocket(phone), 200);

  await phone.goOnline();
  await carryTo(phone, 210);

  expect((await world.fireDispatch.get('/objects')).items).toMatchObject([{ title: 'H-1' }]);
});

test('a hazard that was cleared from a pocket warns when someone marks it again', async () => {
  const leak = await addGasLeak(world);
  const phone = await runApp(world, world.fireDispatch);
  await phone.goOffline();
  await phone.services.outbox.add(editObject(leak, { isHazard: false }, leak.updatedAt));
  await pocket(phone);
  await phone.goOnline();
  await carryTo(phone, 5000);

  await world.fireAdmin.patch(`/objects/${leak.id}`, { isHazard: true });
  passMinutes(2);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('a clearing whose answer was lost does not hide the hazard once it is marked again', async () => {
  const leak = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.fireDispatch);
  await carryTo(phone, 5000);
  await phone.services.outbox.add(editObject(leak, { isHazard: false }, leak.updatedAt));
  phone.link.loseAnswerTo('PATCH');
  await carryTo(phone, 5000);

  await world.fireAdmin.patch(`/objects/${leak.id}`, { isHazard: true });
  for (const east of [5000, 200]) {
    passMinutes(2);
    await carryTo(phone, east);
  }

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

describe('the notice that warnings have stopped', () => {
  const dueNotices = ({ device }) =>
    [...device.notifications.scheduled.values()].filter(({ dueAt }) => dueAt <= Date.now());

  test('comes when the system has ended the task', async () => {
    const phone = await phoneInPocket(world, world.patrol12);
    await carryTo(phone, 0);

    await phone.kill();
    passMinutes(11);

    expect(dueNotices(phone)).toMatchObject([{ title: 'Hazard warnings have stopped' }]);
  });

  test('is put off by each fix', async () => {
    const phone = await phoneInPocket(world, world.patrol12);
    await carryTo(phone, 0);
    passMinutes(6);

    await carryTo(phone, 0);
    passMinutes(6);

    expect(dueNotices(phone)).toEqual([]);
  });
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

test('a cleared hazard gives an all-clear', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });

  passMinutes(3);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
});

test('a phone whose clock is slow gets the all-clear as soon as any other', async () => {
  const { id } = await addGasLeak(world);
  passMinutes(-10);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });

  passMinutes(1);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
});

describe('a hazard that was due to expire between two refreshes', () => {
  async function warnedJustBeforeExpiry() {
    const hazardExpiresAt = new Date(Date.now() + 300_000).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });
    const phone = await phoneInPocket(world, world.patrol12);
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(hazardExpiresAt) - 1);
    await carryTo(phone, 200);
    return { id, phone };
  }

  async function stayUntilNextRefresh(phone) {
    for (const minutes of [0.1, 0.5]) {
      passMinutes(minutes);
      await carryTo(phone, 200);
    }
  }

  test('gives an all-clear once the server has confirmed it', async () => {
    const { phone } = await warnedJustBeforeExpiry();
    await world.passTime(600_000);

    await stayUntilNextRefresh(phone);

    expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
  });

  test('gives none if it was extended at the last moment', async () => {
    const { id, phone } = await warnedJustBeforeExpiry();
    await world.fireDispatch.patch(`/objects/${id}`, { hazardExpiresAt: null });

    await stayUntilNextRefresh(phone);

    expect(soundsOf(phone)).not.toContain(ALL_CLEAR);
  });
});

test('an offline phone says that a hazard expired, and does not call it clear', async () => {
  await addGasLeak(world, { hazardExpiresAt: new Date(Date.now() + 300_000).toISOString() });
  const phone = await phoneInPocket(world, world.patrol12);
  await phone.goOffline();
  await carryTo(phone, 200);

  passMinutes(6);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER, 'Expired: Gas main strike']);
});

test('a hazard that is unshared leaves the phone, with its warning', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  passMinutes(1);
  await carryTo(phone, 200);

  expect(phone.device.notifications.tray.size).toBe(0);
  expect([...phone.device.storage.rows.values()].join()).not.toContain('Gas main strike');
});

test('an unshared hazard takes its warning along though the app synced before its first fix', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await pocket(phone);
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  await phone.launchWithoutScreens();
  await phone.synced();
  await carryTo(phone, 200);

  expect([...phone.device.storage.rows.values()].join()).not.toContain('Gas main strike');
});

test('the fix from when the app was last open is not uploaded after the task’s', async () => {
  await world.patrol12.patch('/me', { shareLocation: true });
  const phone = await phoneInPocket(world, world.patrol12);
  const recordedAt = new Date().toISOString();
  const lastOnScreen = { ...metresAway(0), accuracyM: 5, heading: null, recordedAt };
  passMinutes(2);
  await carryTo(phone, 200);

  await positionUploader(phone.services).offer(lastOnScreen);

  expect(writesOf(phone)).toEqual(['POST /positions']);
});

test('with sharing on, dispatch sees that the warning was delivered', async () => {
  await world.patrol12.patch('/me', { shareLocation: true });
  const { id } = await addGasLeak(world);

  await carryTo(await phoneInPocket(world, world.patrol12), 200);

  const { items } = await world.fireDispatch.get(`/objects/${id}/reach`);
  expect(items).toMatchObject([{ displayName: 'Patrol 12', status: 'delivered' }]);
});

test('without a gateway, an alert from the server becomes one local notification', async () => {
  const phone = await phoneInPocket(world, world.engine4);
  const task = await world.fireDispatch.post('/tasks', {
    title: 'Close the valve',
    assigneeId: world.engine4.id,
  });

  await carryTo(phone, 0);
  await phone.launchWithoutScreens();
  await phone.synced();

  expect(phone.device.notifications.shown).toMatchObject([{ data: { link: `/tasks/${task.id}` } }]);
});

test('the notification of an alert goes when the server withdraws the alert', async () => {
  const phone = await phoneInPocket(world, world.utilitiesDispatch);
  const { id } = await reportWire(world);
  await carryTo(phone, 5000);
  await waitFor(() => expect(phone.device.notifications.tray.size).toBe(1));

  await world.utilitiesAdmin.delete(`/objects/${id}`);
  passMinutes(1);
  await carryTo(phone, 5000);

  expect(phone.device.notifications.tray.size).toBe(0);
});

test('a follower who shares no position is told once of a new object nearby', async () => {
  await world.engine4.patch('/me', { followedTypeIds: [world.types.hydrant.id] });
  const phone = await phoneInPocket(world, world.engine4);
  await addHydrant(world);

  await carryTo(phone, 500);
  await carryTo(phone, 400);

  expect(soundsOf(phone)).toEqual(['New nearby: Hydrant H-1']);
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
