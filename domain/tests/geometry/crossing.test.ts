import { expect, test } from 'vitest';
import { crossesItself } from '../../src/geometry/crossing';

const SOUTHWEST = [0, 0];
const SOUTHEAST = [1, 0];
const NORTHEAST = [1, 1];
const NORTHWEST = [0, 1];

test('a bow tie crosses itself', () => {
  expect(crossesItself([SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST])).toBe(true);
});

test('a square does not cross itself', () => {
  expect(crossesItself([SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST])).toBe(false);
});

test('a corner that was tapped twice is no crossing', () => {
  expect(crossesItself([SOUTHWEST, SOUTHEAST, SOUTHEAST, NORTHEAST, SOUTHWEST])).toBe(false);
});
