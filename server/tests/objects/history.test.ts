import { editNoticeRecords } from '@muster/domain/objects/history';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { describe, expect, test } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

/** Edits as someone who has `seen` on their screen. */
const edit = (caller, seen, change) =>
  caller.patch(`/objects/${seen.id}`, { ...change, basedOn: seen.updatedAt });

describe('history', () => {
  test('tells who changed which field from what, newest first', async () => {
    const hydrant = await addHydrant(world, { props: { flow: 900, main: 8 } });
    await edit(world.fireAdmin, hydrant, { props: { flow: 950 } });

    const { items } = await world.engine4.get(`/objects/${hydrant.id}/history`);

    expect(items).toMatchObject([
      { actorName: 'Fire admin', changes: [{ field: 'props', key: 'flow', from: 900, to: 950 }] },
      { actorName: 'Fire dispatch', action: 'added' },
    ]);
  });

  test('ends with the creation when it comes in pages', async () => {
    const hydrant = await addHydrant(world);
    await edit(world.fireAdmin, hydrant, { title: 'H-2' });
    const path = `/objects/${hydrant.id}/history?limit=1`;

    const { nextCursor } = await world.engine4.get(path);
    const last = await world.engine4.get(`${path}&cursor=${nextCursor}`);

    expect(last).toMatchObject({ items: [{ action: 'added' }], nextCursor: null });
  });

  test('does not exist for the public', async () => {
    const { id } = await addHydrant(world, { visibility: 'public' });

    await expect(world.patrol12.get(`/objects/${id}/history`)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a notice of a lost edit', () => {
  const noticesOf = (caller) => copyOf(caller, editNoticeRecords);

  async function loseDispatchersTitle() {
    const hydrant = await addHydrant(world);
    await edit(world.fireDispatch, hydrant, { title: 'First' });
    return edit(world.fireAdmin, hydrant, { title: 'Second' });
  }

  test('gives the earlier editor the value they lost', async () => {
    await loseDispatchersTitle();

    expect(await noticesOf(world.fireDispatch)).toMatchObject([
      { editorName: 'Fire admin', changes: [{ field: 'title', from: 'First', to: 'Second' }] },
    ]);
  });

  test('goes to nobody else', async () => {
    await loseDispatchersTitle();

    expect(await noticesOf(world.fireAdmin)).toEqual([]);
  });

  test('is not given when the later editor had seen the earlier edit', async () => {
    const edited = await edit(world.fireDispatch, await addHydrant(world), { title: 'First' });

    await edit(world.fireAdmin, edited, { title: 'Second' });

    expect(await noticesOf(world.fireDispatch)).toEqual([]);
  });

  test.each([
    ['chose the same value', { props: { flow: 950 } }],
    ['changed another field', { props: { main: 12 } }],
  ])('is not given when the later editor %s', async (_name, change) => {
    const hydrant = await addHydrant(world);
    await edit(world.fireDispatch, hydrant, { props: { flow: 950 } });

    await edit(world.fireAdmin, hydrant, change);

    expect(await noticesOf(world.fireDispatch)).toEqual([]);
  });

  test('is not given for replacing one’s own edit', async () => {
    const hydrant = await addHydrant(world);
    await edit(world.fireDispatch, hydrant, { title: 'First' });

    await edit(world.fireDispatch, hydrant, { title: 'Second' });

    expect(await noticesOf(world.fireDispatch)).toEqual([]);
  });

  test('can be dismissed', async () => {
    await loseDispatchersTitle();
    const [{ id }] = await noticesOf(world.fireDispatch);

    await world.fireDispatch.delete(`/edit-notices/${id}`);

    expect(await noticesOf(world.fireDispatch)).toEqual([]);
  });

  test('goes when its object is deleted', async () => {
    const { id } = await loseDispatchersTitle();

    await world.fireAdmin.delete(`/objects/${id}`);

    expect(await noticesOf(world.fireDispatch)).toEqual([]);
  });
});

describe('undoing a deletion', () => {
  async function deletedHydrant(changes) {
    const { id } = await addHydrant(world, changes);
    await world.engine4.post(`/objects/${id}/field-notes`, { text: 'Behind the hedge' });
    await world.fireDispatch.delete(`/objects/${id}`);
    return id;
  }

  test('brings the object back to all who saw it, with its notes', async () => {
    const id = await deletedHydrant(sharedWith(world.policeAdmin));

    await world.fireDispatch.post(`/objects/${id}/restore`);

    expect(await copyOf(world.patrol12, objectRecords)).toMatchObject([
      { id, fieldNotes: [{ text: 'Behind the hedge' }] },
    ]);
  });

  test('does not share it again under an agreement that has ended', async () => {
    const agreement = await agreeWithSheriff(world);
    const id = await deletedHydrant(sharedWith(world.sheriffAdmin));
    await world.fireAdmin.delete(`/agreements/${agreement.id}`);

    await world.fireDispatch.post(`/objects/${id}/restore`);

    expect(await copyOf(world.deputy3, objectRecords)).toEqual([]);
  });

  test.each(['engine4', 'policeDispatch'])('finds nothing for %s', async (key) => {
    const id = await deletedHydrant(sharedWith(world.policeAdmin));

    await expect(world[key].post(`/objects/${id}/restore`)).rejects.toMatchObject({ status: 404 });
  });
});
