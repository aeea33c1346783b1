import { expect, test } from 'vitest';
import {
  freeKeyFor,
  retireDropped,
  withFieldMovedUp,
  withoutField,
} from '../../src/objectTypes/fieldEditing';
import { noFields } from '../../src/objectTypes/fields';

const fields = {
  ...noFields,
  properties: { flow: { type: 'number' }, main: { type: 'number' } },
  required: ['flow'],
};

test.each([
  ['Last flushed', 'lastFlushed'],
  ['Flow', 'flow2'],
  ['Constructor', 'constructor2'],
  ['2026', 'field'],
])('a new field named %s gets the key %s', (title, key) => {
  expect(freeKeyFor(title, [fields])).toBe(key);
});

test('a new field does not inherit the values of a removed one', () => {
  expect(freeKeyFor('Flow', [retireDropped(fields, noFields)])).toBe('flow2');
});

test('a removed field is no longer required', () => {
  expect(withoutField(fields, 'flow').required).toEqual([]);
});

test('a field that comes back is no longer retired', () => {
  expect(retireDropped(retireDropped(fields, noFields), fields).retired).toBeUndefined();
});

test('a field moves above the one before it', () => {
  expect(Object.keys(withFieldMovedUp(fields, 'main').properties)).toEqual(['main', 'flow']);
});
