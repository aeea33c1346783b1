import { screen } from '@testing-library/react-native';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addHydrant, metresAway, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

async function measure(...places) {
  const { map } = (await openApp(world, world.engine4)).device;
  await map.moveCamera({ ...metresAway(0), zoom: 14 });
  await tap('Measure');
  for (const place of places) await map.tap(place);
  return map;
}

test('two points 1 km apart measure 1.00 km', async () => {
  await measure(metresAway(0), metresAway(600, 800));

  expect(screen.getByText('1.00 km')).toBeVisible();
});

test('a measurement can be read in feet', async () => {
  await measure(metresAway(0), metresAway(0, 1000));

  await tap('Imperial');

  expect(screen.getByText('3,281 ft')).toBeVisible();
});

test('an outline gives its area and its perimeter', async () => {
  await measure(metresAway(0), metresAway(1000), metresAway(1000, 500), metresAway(0, 500));

  await tap('Area');

  expect(screen.getByText('0.50 km²')).toBeVisible();
  expect(screen.getByText('Perimeter 3.00 km')).toBeVisible();
});

test('an outline that crosses itself gives no area', async () => {
  await measure(metresAway(0), metresAway(1000), metresAway(0, 500), metresAway(1000, 500));

  await tap('Area');

  expect(screen.getByText(/crosses itself/)).toBeVisible();
  expect(screen.queryByText(/m²/)).toBeNull();
});

test('a corner is moved by tapping it and then its new place', async () => {
  await measure(metresAway(0), metresAway(1000), metresAway(1000), metresAway(400));

  expect(screen.getByText('400 m')).toBeVisible();
});

test('undo puts a moved corner back', async () => {
  await measure(metresAway(0), metresAway(1000), metresAway(1000), metresAway(400));

  await tap('Undo');

  expect(screen.getByText('1.00 km')).toBeVisible();
});

test('a tap on a marker measures to it rather than opening it', async () => {
  await addHydrant(world, { geometry: pointAt(metresAway(250)) });
  const map = await measure(metresAway(0));

  await map.tapMarker('Hydrant H-1');

  expect(screen.getByText('250 m')).toBeVisible();
});
