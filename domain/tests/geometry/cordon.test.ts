import { destination } from '@turf/destination';
import { expect, test } from 'vitest';
import { sketchCordon } from '../../src/geometry/cordon';
import { crossesItself } from '../../src/geometry/crossing';
import { COMPASS_POINTS, isInside, toLatLng, toPosition } from '../../src/geometry/distance';
import { geometryOf } from '../../src/geometry/sketch';

const source = { lat: 61.2, lng: -149.9 };
const westWind = { source, isolationM: 100, plume: { windFrom: 'west', downwindM: 800 } };
const [EAST, WEST] = [90, 270];

function covers(cordon, metres, bearing) {
  const { geometry } = destination(toPosition(source), metres, bearing, { units: 'meters' });
  return isInside(toLatLng(geometry.coordinates), geometryOf(sketchCordon(cordon)));
}

test('a wind from the west carries the zone east, as far as the downwind distance', () => {
  expect([799, 801].map((metres) => covers(westWind, metres, EAST))).toEqual([true, false]);
});

test('upwind, the zone ends at the isolation distance', () => {
  expect([99, 101].map((metres) => covers(westWind, metres, WEST))).toEqual([true, false]);
});

test.each([null, { windFrom: 'north', downwindM: 120 }, westWind.plume])(
  'the whole isolation circle is covered, with the plume %j',
  (plume) => {
    const bearings = Array.from({ length: 360 }, (_, degree) => degree);

    expect(bearings.filter((bearing) => !covers({ ...westWind, plume }, 99.9, bearing))).toEqual(
      [],
    );
  },
);

test.each(COMPASS_POINTS)('the outline does not cross itself in a %s wind', (windFrom) => {
  const { corners } = sketchCordon({ ...westWind, plume: { windFrom, downwindM: 11_000 } });

  expect(crossesItself(corners)).toBe(false);
});
