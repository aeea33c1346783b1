import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';
import { addHydrantOffline, expectText, openMap, restart, sentBy, startAdding } from './support';

const world = setUpWorld();

const archiveHydrants = () =>
  world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { archived: true });

test('the emergency button stays in reach while a sheet is open', async () => {
  await addHydrantOffline(world);

  await screen.findByRole('button', { name: 'More actions' });

  expect(screen.getByText('SOS')).toBeVisible();
});

test('the type’s own fields are saved as their kinds', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Building preplan');

  await tap('Occupancy');
  await tap('School');
  await fillIn('Floors', '2');
  await tap('No');
  await fillIn('Key box', 'Main doors');
  await tap('Save');

  const [{ props }] = await sentBy(world, phone);
  expect(props).toEqual({
    occupancy: 'School',
    floors: 2,
    sprinklers: false,
    keyBox: 'Main doors',
  });
});

test('a value that the server would refuse is marked beside its field', async () => {
  await openMap(world, world.engine4);
  await startAdding('Hydrant');

  await fillIn('Flow (gpm)', '-5');
  await tap('Save');

  await expectText('Enter 0 or more.');
});

test('a new public object is saved only after its preview', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Hydrant');
  await tap('Public');

  await tap('Save');
  expect(phone.services.outbox.entries).toEqual([]);
  await tap('Make public');

  expect(await sentBy(world, phone)).toMatchObject([{ visibility: 'public' }]);
});

test('an archived type is not offered', async () => {
  await archiveHydrants();

  await openApp(world, world.engine4, '/objects/new');

  await expectText('Gas leak');
  expect(screen.queryByText('Hydrant')).toBeNull();
});

test('an object made offline is saved although its type was archived meanwhile', async () => {
  const phone = await addHydrantOffline(world);

  await archiveHydrants();

  expect(await sentBy(world, phone)).toHaveLength(1);
});

test('an app started offline sends its work, photo included, once and unprompted', async () => {
  const phone = await addHydrantOffline(world);
  await restart(phone);

  const objects = await sentBy(world, phone);

  expect(objects).toMatchObject([{ title: 'Hydrant', photos: [expect.anything()] }]);
  expect(phone.link.requests.filter((line) => line.startsWith('POST /objects'))).toHaveLength(2);
});

test('the form cannot be saved without a photo that is still being prepared', async () => {
  const phone = await openMap(world, world.engine4);
  jest.spyOn(phone.device.photos, 'pick').mockReturnValue(new Promise(() => {}));
  await startAdding('Hydrant');
  await tap('Add photo');

  await tap('Take a photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a refused camera leads to Settings', async () => {
  const phone = await openMap(world, world.engine4);
  phone.device.photos.cameraPermission = 'denied';
  await startAdding('Hydrant');

  await tap('Add photo');
  await tap('Take a photo');

  await expectText(/may not use the camera/);
});
