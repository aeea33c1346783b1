import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { alikeRows } from '../../src/database/alikeRows';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test.each([
  ['repeats', { notes: 'Rusty' }, 'Rusty'],
  ['changes', { notes: 'New' }, 'New'],
  ['empties', { notes: null }, null],
  ['leaves out', {}, null],
])('a row that %s the first row’s value arrives as it was given', async (_, second, notes) => {
  const rows = alikeRows(sql`objects`, [{ notes: 'Rusty' }, second]);
  const arrived = await world.server.context.db.all(sql`select notes from ${rows}`);
  expect(arrived).toEqual([{ notes: 'Rusty' }, { notes }]);
});
