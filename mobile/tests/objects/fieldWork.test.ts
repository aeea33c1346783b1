import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { fillIn, tap } from '../support/gestures';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';
import { restartSlowly, signInOn } from '../sync/support';
import { chooseFromMenu, expectText, objectsOnServer, openDetail } from './support';

const world = setUpWorld();

const PDF = '%PDF-1.4 floor plan';

async function sharedHydrantWithFiles() {
  const hydrant = await addHydrant(world, sharedWith(world.patrol12));
  const path = `/objects/${hydrant.id}`;
  await world.fireDispatch.post(`${path}/photos/${randomUUID()}`, formWith(tinyJpeg));
  await world.fireDispatch.post(`${path}/documents/${randomUUID()}`, formWith(PDF, 'Plan.pdf'));
  return hydrant;
}

async function openFilesAsPolice(hydrant) {
  const phone = await openDetail(world, world.patrol12, hydrant);
  await tap('Plan.pdf');
  await waitFor(() => expect(phone.device.files.contents.size).toBe(2));
  return phone;
}

test('a field note written offline reaches the owner', async () => {
  const hydrant = await addHydrant(world, sharedWith(world.patrol12));
  const phone = await openDetail(world, world.patrol12, hydrant);
  await phone.goOffline();

  await tap('Add note');
  await fillIn('Field note', 'Behind the hedge');
  await tap('Save');
  await expectText('Patrol 12 · Pending');
  await phone.goOnline();

  await phone.synced();
  expect((await objectsOnServer(world))[0].fieldNotes).toMatchObject([
    { text: 'Behind the hedge' },
  ]);
});

test('a half-written note is still there after its drawer was closed', async () => {
  await openDetail(world, world.engine4, await addHydrant(world));
  await tap('Add note');
  await fillIn('Field note', 'Behind the');

  await tap('Close');
  await tap('Add note');

  expect(screen.getByLabelText('Field note')).toHaveDisplayValue('Behind the');
});

test('a dispatcher attaches a PDF preplan', async () => {
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world));
  phone.device.files.willPick({ name: 'Floor plan.pdf', type: 'application/pdf', content: PDF });

  await chooseFromMenu('Add PDF');

  await phone.synced();
  expect((await objectsOnServer(world))[0].documents).toMatchObject([{ name: 'Floor plan.pdf' }]);
});

test('a document that was opened once opens offline after a restart', async () => {
  const hydrant = await sharedHydrantWithFiles();
  const phone = await openFilesAsPolice(hydrant);
  await phone.goOffline();
  await phone.kill();
  await phone.launch(`/objects/${hydrant.id}`);

  await tap('Plan.pdf');

  await waitFor(() => expect(phone.device.files.viewed).toEqual([PDF, PDF]));
});

test('a document that was never opened says offline what to do', async () => {
  const phone = await openDetail(world, world.patrol12, await sharedHydrantWithFiles());
  await phone.goOffline();

  await tap('Plan.pdf');

  await expectText(/Connect, and open it again/);
});

test('an object’s files leave the phone when it is unshared', async () => {
  const hydrant = await sharedHydrantWithFiles();
  const phone = await openFilesAsPolice(hydrant);
  await phone.kill();

  await world.fireDispatch.patch(`/objects/${hydrant.id}`, { visibility: 'department' });
  await phone.launchWithoutScreens();

  await waitFor(() => expect(phone.device.files.contents.size).toBe(0));
});

test('a preplan leaves the phone when only the public view of its object is left', async () => {
  const hydrant = await sharedHydrantWithFiles();
  const phone = await openFilesAsPolice(hydrant);

  await world.fireDispatch.patch(`/objects/${hydrant.id}`, {
    visibility: 'public',
    sharedWith: [],
  });

  await waitFor(() =>
    expect([...phone.device.files.contents.keys()]).toEqual([expect.stringContaining('photo.jpg')]),
  );
});

test('files stay while their object is still being read from disk', async () => {
  const phone = await openFilesAsPolice(await sharedHydrantWithFiles());

  await restartSlowly(phone);

  expect(phone.device.files.contents.size).toBe(2);
});

test('a photo opens on the whole screen, where it can be removed', async () => {
  const phone = await openDetail(world, world.fireDispatch, await sharedHydrantWithFiles());

  await tap(/^Photo 1/);
  await tap('Remove photo');
  await tap('Remove');

  await phone.synced();
  expect((await objectsOnServer(world))[0].photos).toBeUndefined();
});

test('signing out removes every file', async () => {
  const phone = await openFilesAsPolice(await sharedHydrantWithFiles());

  await phone.services.account.signOut();

  expect(phone.device.files.contents.size).toBe(0);
});

test('an unsent photo waits for its owner while someone else uses the phone', async () => {
  const phone = await openDetail(world, world.fireDispatch, await addHydrant(world));
  phone.link.failRequests('POST /objects');
  await chooseFromMenu('Add photo');
  await tap('Take a photo');
  await signInOn(world, phone, world.patrol12);

  phone.link.failRequests(null);
  await signInOn(world, phone, world.fireDispatch);

  expect((await objectsOnServer(world))[0].photos).toHaveLength(1);
});
