import { expect, test } from 'vitest';
import { geometrySchema } from '../../src/geometry/schema';

const MILL = [-96.7, 40.8];
const RING = [MILL, [-96.6, 40.8], [-96.6, 40.9], MILL];

test.each([
  ['Point', [MILL]],
  ['LineString', MILL],
  ['LineString', [RING]],
  ['Polygon', MILL],
  ['Polygon', RING],
  ['Polygon', [[RING]]],
  ['MultiPolygon', [RING]],
])('a %s of %j is told that it is wrongly nested', (type, coordinates) => {
  const { error } = geometrySchema.safeParse({ type, coordinates });
  expect(error.issues[0].message).toMatch(/nested/);
});
