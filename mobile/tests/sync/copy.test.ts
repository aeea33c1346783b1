import { objectRecords } from '@muster/domain/objects/mapObject';
import { screen, waitFor } from '@testing-library/react-native';
import { assert, asyncProperty, array, constantFrom, nat, record } from 'fast-check';
import { loadFirstScreen } from '@/services/startApp';
import { effect } from '@/store/outbox/write';
import { tap } from '../support/gestures';
import { openApp, putPhonesAway, runApp } from '../support/phone';
import { addGasLeak, addHydrant, setUpWorld, sharedWith } from '../support/world';
import { queueHydrant, queueRename, restartSlowly, titlesOn } from './support';

const world = setUpWorld();

test('something deleted while a phone was offline is gone from it on reconnect', async () => {
  const { id } = await addHydrant(world);
  const phone = await runApp(world, world.engine4);
  await phone.goOffline();
  await world.fireDispatch.delete(`/objects/${id}`);

  await phone.goOnline();

  await waitFor(() => expect(titlesOn(phone)).toEqual([]));
});

test('something unshared while a phone was offline is gone from its storage on reconnect', async () => {
  const { id } = await addHydrant(world, sharedWith(world.patrol12));
  const phone = await runApp(world, world.patrol12);
  await phone.goOffline();
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  await phone.goOnline();

  await waitFor(() => expect([...phone.device.storage.rows.values()].join()).not.toContain(id));
});

test('an app started with no network shows the cached objects and their age', async () => {
  await addHydrant(world, { title: 'H-1' });
  const phone = await runApp(world, world.engine4);
  await phone.kill();
  phone.link.cut();

  await phone.launch();

  expect(await screen.findByText('Offline. Last updated just now.')).toBeVisible();
  expect(titlesOn(phone)).toEqual(['H-1']);
});

test('a new hazard does not wait for the saved objects to load', async () => {
  await addHydrant(world);
  const phone = await runApp(world, world.engine4);
  await phone.goOffline();
  await addGasLeak(world, { title: 'Leak' });

  await restartSlowly(phone);

  expect(titlesOn(phone)).toEqual(['Leak']);
});

test('a copy that proves damaged is fetched afresh', async () => {
  const { id } = await addHydrant(world, { title: 'H-1' });
  const phone = await runApp(world, world.engine4);
  await phone.kill();
  const { rows } = phone.device.storage;
  const [key] = [...rows].find(([, json]) => json.includes(id));
  rows.set(key, '[{"id":');

  await phone.launchWithoutScreens();

  await waitFor(() => expect(titlesOn(phone)).toEqual(['H-1']));
});

test('hazards load at the next try after the storage could not be read', async () => {
  await addGasLeak(world, { title: 'Leak' });
  const phone = await runApp(world, world.engine4);
  await phone.kill();
  jest.spyOn(phone.device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
  await expect(loadFirstScreen(phone.services)).rejects.toThrow('Locked');

  await loadFirstScreen(phone.services);

  expect(titlesOn(phone)).toEqual(['Leak']);
});

test('signing out wipes the copy', async () => {
  const { id } = await addHydrant(world);
  const phone = await runApp(world, world.engine4);

  await phone.services.account.signOut();

  expect([...phone.device.storage.rows.values()].join()).not.toContain(id);
});

test('a sign-out made offline ends the session once the network returns', async () => {
  const phone = await runApp(world, world.engine4);
  await phone.goOffline();
  await phone.services.account.signOut();

  await phone.goOnline();

  await waitFor(() => expect(world.engine4.get('/me')).rejects.toMatchObject({ status: 401 }));
});

test('the Sync screen lists what is waiting', async () => {
  const phone = await openApp(world, world.engine4, '/more');
  await phone.goOffline();
  await queueHydrant(world, phone, 'H-1');

  await tap(/1 change is waiting/);

  expect(await screen.findByText('Add H-1')).toBeVisible();
});

test('the Sync screen offers the text of an edit that a deletion overtook', async () => {
  const { id } = await addHydrant(world);
  const phone = await openApp(world, world.fireDispatch, '/sync');
  await world.fireAdmin.delete(`/objects/${id}`);
  await queueRename(phone, id, 'Behind the hedge');
  await screen.findByText('Refused');

  await tap(/^Edit Behind the hedge/);

  expect(await screen.findByRole('button', { name: 'Copy text' })).toHaveTextContent(
    /Behind the hedge/,
  );
});

describe('random writes, shares, unshares and disconnections', () => {
  function queueOnSomeObject({ services }, pick, method, body?) {
    const objects = services.records.all(objectRecords);
    const id = objects[pick % objects.length]?.id;
    if (!id) return;
    return services.outbox.add({
      label: method,
      subjectId: id,
      request: { via: 'http', method, path: `/objects/${id}`, body },
      effects: [body ? effect.change(objectRecords, id, body) : effect.remove(objectRecords, id)],
    });
  }

  const moves = {
    add: (phone, pick) => queueHydrant(world, phone, `H-${pick}`),
    rename: (phone, pick) => queueOnSomeObject(phone, pick, 'PATCH', { title: `R-${pick}` }),
    share: (phone, pick) => queueOnSomeObject(phone, pick, 'PATCH', sharedWith(world.patrol12)),
    publish: (phone, pick) => queueOnSomeObject(phone, pick, 'PATCH', { visibility: 'public' }),
    unshare: (phone, pick) => queueOnSomeObject(phone, pick, 'PATCH', { visibility: 'department' }),
    remove: (phone, pick) => queueOnSomeObject(phone, pick, 'DELETE'),
    disconnect: (phone) => phone.goOffline(),
    reconnect: (phone) => phone.goOnline().then(() => phone.synced()),
    restart: (phone) => phone.kill().then(() => phone.launchWithoutScreens()),
  };
  // The first two phones may edit, so they move most.
  const steps = array(
    record({
      move: constantFrom(...Object.keys(moves)),
      phone: constantFrom(0, 0, 1, 1, 2, 3),
      pick: nat(99),
    }),
    { minLength: 40, maxLength: 60 },
  );
  const byId = (objects) => Object.fromEntries(objects.map((object) => [object.id, object]));

  test('leave every phone holding exactly what its user may see', async () => {
    const users = [world.fireDispatch, world.fireAdmin, world.patrol12, world.resident];

    const converges = asyncProperty(steps, async (script) => {
      const phones = [];
      for (const user of users) phones.push(await runApp(world, user));
      for (const { move, phone, pick } of script) await moves[move](phones[phone], pick);
      for (const phone of phones) await moves.reconnect(phone);

      for (const [index, user] of users.entries()) {
        const { items } = await user.get('/objects');
        await waitFor(() =>
          expect(byId(phones[index].services.records.all(objectRecords))).toEqual(byId(items)),
        );
      }
    });

    await assert(converges.afterEach(putPhonesAway), { seed: 911, numRuns: 6, endOnFailure: true });
  });
});
