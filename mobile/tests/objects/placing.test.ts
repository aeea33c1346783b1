import { metresBetween, toLatLng } from '@muster/domain/geometry/distance';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, pointAt, setUpWorld } from '../support/world';
import { expectText, openMap, restart, sentBy, startAdding } from './support';

const world = setUpWorld();

/** My position is its first corner. */
async function drawArea(phone, ...corners) {
  await tap('Add object');
  await tap('Building preplan');
  await tap('Area');
  for (const corner of corners) await phone.device.map.tap(corner);
}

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
