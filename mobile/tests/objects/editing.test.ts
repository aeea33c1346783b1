import { screen } from '@testing-library/react-native';
import { area } from '../../../dev/town/shapes';
import { fillIn, tap } from '../support/gestures';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';
import { chooseFromMenu, expectText, objectsOnServer, openDetail } from './support';

const world = setUpWorld();

/** Leaves the edit waiting on a phone whose app is closed. */
async function editOffline(caller, object, label, text) {
  const phone = await openDetail(world, caller, object);
  await phone.goOffline();
  await chooseFromMenu('Edit');
  await fillIn(label, text);
  await tap('Save');
  await phone.kill();
  return phone;
}

async function sendFrom(phone) {
  await phone.goOnline();
  await phone.launchWithoutScreens();
  await phone.synced();
  await phone.kill();
}

async function deleteFromDetail() {
  await chooseFromMenu('Delete');
  await expectText('Delete Hydrant H-1?');
  await tap('Delete');
}

test('of two editors of one field the later wins, and the earlier sees the notice', async () => {
  const hydrant = await addHydrant(world);
  const earlier = await editOffline(world.fireDispatch, hydrant, 'Flow (gpm)', '900');
  const later = await editOffline(world.fireAdmin, hydrant, 'Flow (gpm)', '950');

  await sendFrom(earlier);
  await sendFrom(later);

  expect(await objectsOnServer(world)).toMatchObject([{ props: { flow: 950 } }]);
  await earlier.launch();
  await tap('Review');
  await expectText('Flow: yours was “900 gpm”, and theirs is “950 gpm”.');
});

test('edits to different fields both stay', async () => {
  const hydrant = await addHydrant(world, { props: { flow: 800, main: 6 } });
  const earlier = await editOffline(world.fireDispatch, hydrant, 'Flow (gpm)', '900');
  const later = await editOffline(world.fireAdmin, hydrant, 'Main (in)', '8');

  await sendFrom(earlier);
  await sendFrom(later);

  expect(await objectsOnServer(world)).toMatchObject([{ props: { flow: 900, main: 8 } }]);
});

test('emptying a field removes its value', async () => {
  const hydrant = await addHydrant(world, { props: { flow: 800, main: 6 } });

  await sendFrom(await editOffline(world.fireDispatch, hydrant, 'Flow (gpm)', ''));

  expect((await objectsOnServer(world))[0].props).toEqual({ main: 6 });
});

test('a shape keeps its hole through an edit', async () => {
  const rings = [...area(0, 0, 3, 3).coordinates, ...area(1, 1, 2, 2).coordinates];
  const geometry = { type: 'Polygon', coordinates: rings };
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world, { geometry }));

  await chooseFromMenu('Edit');
  await tap(/Place$/);
  await tap('Next');
  await fillIn('Title', 'Courtyard');
  await tap('Save');

  await phone.synced();
  expect(await objectsOnServer(world)).toMatchObject([{ title: 'Courtyard', geometry }]);
});

test('a deletion that has reached the server can be undone', async () => {
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world));
  await deleteFromDetail();
  await phone.synced();
  expect(await objectsOnServer(world)).toEqual([]);

  await tap('Undo');

  await phone.synced();
  expect(await objectsOnServer(world)).toHaveLength(1);
});

test('a deletion undone offline is never sent', async () => {
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world));
  await phone.goOffline();
  await deleteFromDetail();

  await tap('Undo');

  expect(phone.services.outbox.entries).toEqual([]);
});

test('the share drawer says who will lose the object', async () => {
  await openDetail(world, world.fireDispatch, await addHydrant(world, sharedWith(world.patrol12)));

  await tap('Share');
  await tap('My department');

  await expectText('Police will no longer see it.');
});

test('the history words a change', async () => {
  const hydrant = await addHydrant(world);
  await world.fireAdmin.patch(`/objects/${hydrant.id}`, sharedWith(world.patrol12));
  await openDetail(world, world.engine4, hydrant);

  await chooseFromMenu('History');

  await expectText('Shared with: (none) → Police');
});

test('a responder is offered no way to change a saved object', async () => {
  await openDetail(world, world.engine4, await addHydrant(world));

  await tap('More actions');

  await expectText('History');
  expect(screen.queryByText(/^(Edit|Share|Delete)$/)).toBeNull();
});

test('an open object that is unshared says that it is gone', async () => {
  const hydrant = await addHydrant(world, sharedWith(world.patrol12));
  await openDetail(world, world.patrol12, hydrant);

  await world.fireDispatch.patch(`/objects/${hydrant.id}`, { visibility: 'department' });

  await expectText('This object is not available');
});
