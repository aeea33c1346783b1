import { screen, waitFor } from '@testing-library/react-native';
import { area } from '../../../dev/town/shapes';
import { fillIn, tap } from '../support/gestures';
import { addHydrant, metresAway, pointAt, setUpWorld, sharedWith } from '../support/world';
import {
  addHydrantOffline,
  chooseFromMenu,
  expectText,
  objectsOnServer,
  openDetail,
  sentBy,
} from './support';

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

describe('an editor whose move was replaced', () => {
  const mine = metresAway(100);

  async function loseMove() {
    const hydrant = await addHydrant(world);
    const path = `/objects/${hydrant.id}`;
    const basedOn = hydrant.updatedAt;
    await world.fireDispatch.patch(path, { geometry: pointAt(mine), basedOn });
    await world.fireAdmin.patch(path, { geometry: pointAt(metresAway(200)), basedOn });
    return openDetail(world, world.fireDispatch, hydrant);
  }

  test('sees where they had put the object', async () => {
    const phone = await loseMove();

    await expectText(/This was yours/);

    expect(phone.device.map.markers()).toMatchObject([mine]);
  });

  test('can put it back', async () => {
    const phone = await loseMove();

    await tap('Put mine back');

    await phone.synced();
    expect(await objectsOnServer(world)).toMatchObject([{ geometry: pointAt(mine) }]);
  });
});

test('an object opened by a link can be shown on the map', async () => {
  const geometry = pointAt(metresAway(5000));
  const phone = await openDetail(world, world.engine4, await addHydrant(world, { geometry }));

  await tap('Show on the map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(phone.device.map.camera().lng).toBeCloseTo(metresAway(5000).lng, 2);
});

test('a date field keeps the day that was picked, however late in that day', async () => {
  const { id, fields } = world.types.hydrant;
  const flushed = { type: 'string', format: 'date', title: 'Flushed' };
  await world.fireAdmin.patch(`/object-types/${id}`, {
    fields: { ...fields, properties: { ...fields.properties, flushed } },
  });
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world));
  await chooseFromMenu('Edit');

  await tap(/^Flushed/);
  await fillIn('Date picker', '2031-03-09T23:30');
  await tap('Save');

  await phone.synced();
  expect(await objectsOnServer(world)).toMatchObject([{ props: { flushed: '2031-03-09' } }]);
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

test('the share drawer does what it said, though someone shared the object meanwhile', async () => {
  const hydrant = await addHydrant(world);
  const phone = await openDetail(world, world.fireDispatch, hydrant);
  await tap('Share');
  await world.fireAdmin.patch(`/objects/${hydrant.id}`, sharedWith(world.patrol12));
  await expectText('Police will no longer see it.');

  await tap('Save');

  await phone.synced();
  expect(await objectsOnServer(world)).toMatchObject([{ sharedWith: [] }]);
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

test('a responder can change their own object while it is unsent', async () => {
  const phone = await addHydrantOffline(world);

  await chooseFromMenu('Edit');
  await fillIn('Title', 'Hydrant H-9');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ title: 'Hydrant H-9' }]);
});

test('a responder can discard their unsent object, and its photo goes with it', async () => {
  const phone = await addHydrantOffline(world);

  await chooseFromMenu('Discard');
  await tap('Discard');

  expect(await sentBy(world, phone)).toEqual([]);
  expect(phone.device.files.contents.size).toBe(0);
});

test('a responder cannot edit an object that may have arrived', async () => {
  const phone = await addHydrantOffline(world);
  phone.link.failRequests('POST /objects');
  await phone.goOnline();
  await waitFor(() => expect(phone.link.requests).toContain('POST /objects'));

  await tap('More actions');

  await expectText('All details');
  expect(screen.queryByText('Edit')).toBeNull();
});
