import { objectRecords } from '@muster/domain/objects/mapObject';
import { DAY_MS } from '@muster/domain/time';
import { waitFor } from '@testing-library/react-native';
import { sessionStore } from '@/store/session';
import { runApp } from '../support/phone';
import { addHydrant, setUpWorld } from '../support/world';
import { queueHydrant, queueRename, restartSlowly, signInOn, titlesOn } from './support';

const world = setUpWorld();

async function titlesOnServer() {
  const { items } = await (await world.signIn(world.fireAdmin.email)).get('/objects');
  return items.map(({ title }) => title).sort();
}

async function offlinePhone(caller) {
  const phone = await runApp(world, caller);
  await phone.goOffline();
  return phone;
}

async function expireSession(phone) {
  await world.passTime(31 * DAY_MS);
  await phone.goOnline();
  await waitFor(() =>
    expect(phone.services.stores.get(sessionStore).getState().isExpired).toBe(true),
  );
}

test('an object added offline shows as pending', async () => {
  const phone = await offlinePhone(world.engine4);

  const id = await queueHydrant(world, phone, 'H-1');

  expect(phone.services.records.get(objectRecords, id)).toMatchObject({ pendingLocal: true });
});

test('the pending mark clears once the object is sent', async () => {
  const phone = await offlinePhone(world.engine4);
  const id = await queueHydrant(world, phone, 'H-1');

  await phone.reconnect();

  expect(phone.services.records.get(objectRecords, id)).not.toHaveProperty('pendingLocal');
});

test('writes are replayed in the order they were made', async () => {
  const phone = await offlinePhone(world.fireDispatch);
  const id = await queueHydrant(world, phone, 'First');
  await queueRename(phone, id, 'Second');
  await queueRename(phone, id, 'Third');

  await phone.reconnect();

  expect(await titlesOnServer()).toEqual(['Third']);
});

test('a refused write is rolled back', async () => {
  const { id } = await addHydrant(world, { title: 'H-1' });
  const phone = await runApp(world, world.engine4);

  await queueRename(phone, id, 'Not mine to change');
  await phone.synced();

  expect(titlesOn(phone)).toEqual(['H-1']);
});

test('a write that the server will never accept does not block those behind it', async () => {
  const phone = await offlinePhone(world.engine4);
  await queueHydrant(world, phone, '');
  await queueHydrant(world, phone, 'H-2');

  await phone.reconnect();

  expect(await titlesOnServer()).toEqual(['H-2']);
});

test('an offline edit of an object that someone deleted neither revives it nor jams the queue', async () => {
  const { id } = await addHydrant(world);
  const phone = await offlinePhone(world.fireDispatch);
  await queueRename(phone, id, 'Edited offline');
  await queueHydrant(world, phone, 'H-2');
  await world.fireAdmin.delete(`/objects/${id}`);

  await phone.reconnect();

  expect(await titlesOnServer()).toEqual(['H-2']);
  expect(titlesOn(phone)).toEqual(['H-2']);
});

test('a reply lost after the server saved does not duplicate the object', async () => {
  const phone = await runApp(world, world.engine4);
  phone.link.loseAnswerTo('POST /objects');

  await queueHydrant(world, phone, 'H-1');
  await phone.synced();

  expect(phone.link.requests.filter((line) => line === 'POST /objects')).toHaveLength(2);
  expect(await titlesOnServer()).toEqual(['H-1']);
});

test('a write that keeps failing on the server is parked with its dependants, and others go on', async () => {
  const { id } = await addHydrant(world, { title: 'H-1' });
  const phone = await runApp(world, world.fireDispatch);
  phone.link.failRequests('PATCH');

  await queueRename(phone, id, 'Fails');
  await queueRename(phone, id, 'Waits behind it');
  await queueHydrant(world, phone, 'H-2');
  await phone.synced();

  expect(phone.link.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(5);
  expect(await titlesOnServer()).toEqual(['H-1', 'H-2']);
});

test('an app started offline sends its work unprompted when the network returns', async () => {
  const phone = await offlinePhone(world.engine4);
  await queueHydrant(world, phone, 'H-1');
  await phone.kill();
  await phone.launchWithoutScreens();

  phone.link.restore();

  await waitFor(() => expect(phone.services.outbox.entries).toEqual([]));
  expect(await titlesOnServer()).toEqual(['H-1']);
});

test('a session that expires offline loses nothing', async () => {
  const phone = await offlinePhone(world.engine4);
  await queueHydrant(world, phone, 'H-1');
  await expireSession(phone);

  await signInOn(world, phone, world.engine4);

  expect(await titlesOnServer()).toEqual(['H-1']);
});

test('one user’s outbox is never sent as another’s', async () => {
  const phone = await offlinePhone(world.engine4);
  await queueHydrant(world, phone, 'H-1');
  await expireSession(phone);

  await signInOn(world, phone, world.ladder2);

  expect(await titlesOnServer()).toEqual([]);
});

test('unsent work leaves the disk though a sign-out is cut short while the copy is wiped', async () => {
  const phone = await offlinePhone(world.engine4);
  const id = await queueHydrant(world, phone, 'H-1');
  const wipe = jest.spyOn(phone.services.copy, 'wipe').mockReturnValue(new Promise(() => {}));

  void phone.services.account.signOut();
  await waitFor(() => expect(wipe).toHaveBeenCalled());

  expect([...phone.device.storage.rows.values()].join()).not.toContain(id);
});

test('a full disk never costs the outbox', async () => {
  await addHydrant(world, { title: 'H-1', notes: 'x'.repeat(4000) });
  const phone = await offlinePhone(world.engine4);
  await phone.services.copy.save();
  phone.device.storage.capacity = phone.device.storage.used();

  await queueHydrant(world, phone, 'H-2');
  await phone.kill();
  await phone.launchWithoutScreens();
  await phone.reconnect();

  expect(titlesOn(phone)).toEqual(['H-1', 'H-2']);
});

test('unsent work does not wait for the saved objects to load', async () => {
  await addHydrant(world, { title: 'H-1' });
  const phone = await offlinePhone(world.engine4);
  await queueHydrant(world, phone, 'H-2');

  await restartSlowly(phone);

  expect(await titlesOnServer()).toEqual(['H-1', 'H-2']);
});
