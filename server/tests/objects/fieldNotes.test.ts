import { limits } from '@muster/domain/limits';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { removeObjects, restoreObjects, reviseObjects } from '../../src/modules/objects/store';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const notesPath = (object) => `/objects/${object.id}/field-notes`;
const addNote = (caller, object, note = {}) =>
  caller.post(notesPath(object), { text: 'Behind the hedge', ...note });
const notesOnPhoneOf = async (caller) => (await copyOf(caller, objectRecords))[0].fieldNotes;
const asFeed = (write) => world.server.context.db.transaction(write);

async function addFeedObject() {
  const before = await addHydrant(world);
  const after = { ...before, source: 'connector' };
  await asFeed((tx) => reviseObjects(tx, null, [{ before, after }]));
  return after;
}

async function addNumberedNotes(object, count) {
  for (let number = 1; number <= count; number += 1) {
    await addNote(world.engine4, object, { text: `Note ${number}` });
  }
}

test('a note by a department that the object is shared with reaches its owner', async () => {
  await addNote(world.patrol12, await addHydrant(world, sharedWith(world.policeAdmin)));

  expect(await notesOnPhoneOf(world.engine4)).toMatchObject([
    { text: 'Behind the hedge', authorName: 'Patrol 12' },
  ]);
});

test.each(['resident', 'patrol12'])('%s gets a public object without its notes', async (key) => {
  const hydrant = await addHydrant(world, { visibility: 'public' });
  await addNote(world.engine4, hydrant);

  expect(await notesOnPhoneOf(world[key])).toBeUndefined();
  await expect(world[key].get(notesPath(hydrant))).rejects.toMatchObject({ status: 404 });
});

test('staff who see an object only because it is public cannot add a note', async () => {
  const hydrant = await addHydrant(world, { visibility: 'public' });

  await expect(addNote(world.patrol12, hydrant)).rejects.toMatchObject({ status: 403 });
});

test('a hidden object cannot be found by adding a note to it', async () => {
  const hydrant = await addHydrant(world);

  await expect(addNote(world.patrol12, hydrant)).rejects.toMatchObject({ status: 404 });
});

test('a note sent twice is stored once', async () => {
  const hydrant = await addHydrant(world);
  const id = randomUUID();

  await addNote(world.engine4, hydrant, { id });
  await addNote(world.engine4, hydrant, { id });

  expect(await notesOnPhoneOf(world.ladder2)).toHaveLength(1);
});

test('a note on a feed’s object survives the next sync', async () => {
  const before = await addFeedObject();
  await addNote(world.engine4, before);

  await asFeed((tx) => reviseObjects(tx, null, [{ before, after: { ...before, title: 'H-2' } }]));

  expect(await notesOnPhoneOf(world.ladder2)).toHaveLength(1);
});

test('a note returns with a record that left its feed for a while', async () => {
  const object = await addFeedObject();
  await addNote(world.engine4, object);
  await asFeed((tx) => removeObjects(tx, null, [object]));

  await asFeed((tx) => restoreObjects(tx, null, [object]));

  expect(await notesOnPhoneOf(world.ladder2)).toHaveLength(1);
});

test('only the latest notes travel with the object', async () => {
  await addNumberedNotes(await addHydrant(world), limits.fieldNotesOnPhone + 1);

  expect((await notesOnPhoneOf(world.ladder2))[0].text).toBe('Note 2');
});

test('earlier notes come in pages', async () => {
  const hydrant = await addHydrant(world);
  await addNumberedNotes(hydrant, 3);

  const { nextCursor } = await world.ladder2.get(`${notesPath(hydrant)}?limit=2`);
  const { items } = await world.ladder2.get(`${notesPath(hydrant)}?cursor=${nextCursor}`);

  expect(items).toMatchObject([{ text: 'Note 1' }]);
});

test.each(['engine4', 'fireDispatch'])('%s can remove Engine 4’s note', async (key) => {
  const hydrant = await addHydrant(world);
  const { id } = await addNote(world.engine4, hydrant);

  await world[key].delete(`${notesPath(hydrant)}/${id}`);

  expect(await notesOnPhoneOf(world.ladder2)).toBeUndefined();
});

test('a responder cannot remove a colleague’s note', async () => {
  const hydrant = await addHydrant(world);
  const { id } = await addNote(world.engine4, hydrant);

  const removal = world.ladder2.delete(`${notesPath(hydrant)}/${id}`);

  await expect(removal).rejects.toMatchObject({ status: 403 });
});
