import { expect, test } from 'vitest';
import { instantSchema } from '../src/input/fields';

test.each(['9999-12-31T23:59:59-12:00', '0001-01-01T00:00:00+12:00'])(
  '%s is refused, as in UTC it falls outside the years that can be stored',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  },
);

test('the last second of the year 9999 is accepted', () => {
  expect(instantSchema.safeParse('9999-12-31T23:59:59Z').success).toBe(true);
});
