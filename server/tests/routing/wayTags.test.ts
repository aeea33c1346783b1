import { expect, test } from 'vitest';
import { drivingOn } from '../../src/modules/routing/roads/wayTags';

const onStreet = (tags) => drivingOn({ highway: 'residential', ...tags });

test.each([
  { highway: 'footway' },
  { highway: 'construction' },
  { access: 'private' },
  { motor_vehicle: 'no' },
  { access: 'yes', motorcar: 'no' },
  { oneway: 'reversible' },
])('a car may not use %j', (tags) => {
  expect(onStreet(tags)).toBeNull();
});

test('a tag for cars overrules a general ban', () => {
  expect(onStreet({ access: 'no', motor_vehicle: 'yes' })).not.toBeNull();
});

test.each([
  [{}, 'both'],
  [{ oneway: 'yes' }, 'forward'],
  [{ oneway: '-1' }, 'backward'],
  [{ junction: 'roundabout' }, 'forward'],
  [{ highway: 'motorway' }, 'forward'],
  [{ highway: 'motorway', oneway: 'no' }, 'both'],
])('%j is driven %s', (tags, direction) => {
  expect(onStreet(tags).direction).toBe(direction);
});

test('a limit in miles an hour is converted', () => {
  const inKilometres = onStreet({ maxspeed: '40' }).speedKph;

  expect(onStreet({ maxspeed: '25 mph' }).speedKph).toBeCloseTo(inKilometres, 0);
});

test.each(['signals', '0'])('the limit "%s" gives the usual speed of the class', (maxspeed) => {
  expect(onStreet({ maxspeed }).speedKph).toBe(onStreet({}).speedKph);
});
