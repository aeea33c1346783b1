import { editObject } from '@/modules/objects/writes';
import { positionUploader } from '@/modules/positions/uploader';
import { runApp } from '../support/phone';
import { addGasLeak, metresAway, setUpWorld } from '../support/world';
import { queueHydrant } from '../sync/support';
import { carryTo, DANGER, passMinutes, phoneInPocket, pocket, soundsOf, writesOf } from './support';

const world = setUpWorld();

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
