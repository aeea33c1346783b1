import { metresBetween, toLatLng } from '@muster/domain/geometry/distance';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, pointAt, setUpWorld } from '../support/world';
import {
  addHydrantOffline,
  chooseFromMenu,
  expectText,
  MY_PLACE,
  openMap,
  sentBy,
  startAdding,
} from './support';

const world = setUpWorld();

/** My position is its first corner. */
async function drawArea(phone, ...corners) {
  await tap('Add object');
  await tap('Building preplan');
  await tap('Area');
  for (const corner of corners) await phone.device.map.tap(corner);
}

async function restart(phone) {
  await phone.kill();
  await phone.launch();
}

const archiveHydrants = () =>
  world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { archived: true });

test('four taps put a hazard at my position, for all of the city’s departments', async () => {
  const phone = await openMap(world, world.engine4);

  for (const control of ['Add object', 'Gas leak', 'Next', 'Save']) await tap(control);

  const [hazard] = await sentBy(world, phone);
  const others = [world.patrol12, world.streetCrew1, world.gasCrew2];
  expect(hazard).toMatchObject({
    title: 'Gas leak',
    isHazard: true,
    hazardRadiusM: 300,
    geometry: pointAt(MY_PLACE),
  });
  expect(new Set(hazard.sharedWith)).toEqual(new Set(others.map((user) => user.departmentId)));
});

test('a hazard can be given an expiry', async () => {
  const hazardExpiresAt = '2099-03-09T18:30:00.000Z';
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap(/^Change/);
  await tap(/^Expir/);
  await fillIn('Date picker', hazardExpiresAt);
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ hazardExpiresAt }]);
});

describe('a hazard saved offline', () => {
  async function addHazardOffline() {
    const phone = await openMap(world, world.engine4);
    await phone.goOffline();
    await startAdding('Gas leak');
    await tap('Save');
    return phone;
  }

  test('says in its sheet that nobody has been warned', async () => {
    await addHazardOffline();

    await expectText(/^Not sent yet, so nobody has been warned/);
  });

  test('says so on the map once its sheet is closed', async () => {
    const phone = await addHazardOffline();

    await phone.device.map.tap(metresAway(900));

    await expectText('Your hazard is not sent yet. Nobody has been warned.');
  });

  test('stays narrowed when an edit that was begun before is saved', async () => {
    const phone = await addHazardOffline();
    await chooseFromMenu('Edit');
    await fillIn('Title', 'Leak at the school');
    await restart(phone);
    await phone.device.map.tapMarker('Gas leak');
    for (const control of ['Share', 'My department', 'Save']) await tap(control);

    await chooseFromMenu('Edit');
    await tap('Save');

    expect(await sentBy(world, phone)).toMatchObject([
      { title: 'Leak at the school', sharedWith: [] },
    ]);
  });

  test('stops saying so once it is sent', async () => {
    await sentBy(world, await addHazardOffline());

    expect(screen.queryByText(/has been warned/)).toBeNull();
  });
});

test('the emergency button stays in reach while a sheet is open', async () => {
  await addHydrantOffline(world);

  await screen.findByRole('button', { name: 'More actions' });

  expect(screen.getByText('SOS')).toBeVisible();
});

test('the author can narrow a hazard to their own department', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap('My department');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ visibility: 'department', sharedWith: [] }]);
});

test('the author can change a hazard’s zone', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap('Change zone or expiry');
  await fillIn('Danger zone (metres)', '450');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ hazardRadiusM: 450 }]);
});

test('a long press starts the object where it was pressed', async () => {
  const phone = await openMap(world, world.engine4);

  await phone.device.map.longPress(metresAway(200));
  for (const control of ['Add object', 'Hydrant', 'Next', 'Save']) await tap(control);

  expect(await sentBy(world, phone)).toMatchObject([{ geometry: pointAt(metresAway(200)) }]);
});

test('a dragged pin is saved where it was dropped', async () => {
  const phone = await openMap(world, world.engine4);
  await tap('Add object');
  await tap('Hydrant');

  // At the zoom of a street, a point on the screen is 0.9 m of this town.
  act(() =>
    fireGestureHandler(getByGestureTestId('grip-0'), [{ translationX: 100, translationY: 0 }]),
  );
  await tap('Next');
  await tap('Save');

  const [{ geometry }] = await sentBy(world, phone);
  expect(metresBetween(toLatLng(geometry.coordinates), metresAway(130, 30))).toBeLessThan(1);
});

test('without a position, the form asks for a place', async () => {
  await openApp(world, world.engine4);

  await startAdding('Hydrant');

  await expectText('Tap the map to choose the place.');
});

test('an outline that crosses itself is caught on the phone', async () => {
  const phone = await openMap(world, world.engine4);
  await drawArea(phone, metresAway(400, 400), metresAway(400, 30), metresAway(40, 400));

  await tap('Next');

  await expectText('The outline crosses itself. Move a corner, or undo.');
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

test('a half-drawn polygon and its notes come back after the system kills the app at the camera', async () => {
  const phone = await openMap(world, world.engine4);
  await drawArea(phone, metresAway(400, 30), metresAway(400, 400));
  await tap('Next');
  await fillIn('Notes', 'Oxygen in room 114');
  await tap('Add photo');
  phone.device.photos.outliveTheApp();
  await tap('Take a photo');

  await restart(phone);

  await screen.findByLabelText('New photo 1');
  await tap(/Place$/);
  await phone.device.map.tap(metresAway(40, 400));
  await tap('Next');
  await tap('Save');
  const [{ notes, geometry, photos }] = await sentBy(world, phone);
  expect(notes).toBe('Oxygen in room 114');
  expect(geometry.coordinates[0]).toHaveLength(5);
  expect(photos).toHaveLength(1);
});

test('an area with only two corners is offered again after a restart', async () => {
  const phone = await openMap(world, world.engine4);
  await drawArea(phone, metresAway(400, 30));
  await restart(phone);

  await tap('Continue');
  await phone.device.map.tap(metresAway(400, 400));
  await tap('Next');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ geometry: { type: 'Polygon' } }]);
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
