import { expect, test } from 'vitest';
import { changeBetween } from '../../src/objects/history';

const hydrant = {
  title: 'H-1',
  geometry: { type: 'Point', coordinates: [1, 2] },
  props: { flow: 900, main: 8 },
  visibility: 'shared',
  sharedWith: ['police', 'utilities'],
};

const changeTo = (values) => changeBetween(hydrant, { ...structuredClone(hydrant), ...values });

test('a change names only the field that differs', () => {
  expect(changeTo({ props: { flow: 950, main: 8 } })).toEqual({ props: { flow: 950 } });
});

test('a value that was taken out is sent as null', () => {
  expect(changeTo({ props: { main: 8 } })).toEqual({ props: { flow: null } });
});

test('the same departments in another order are no change', () => {
  expect(changeTo({ sharedWith: ['utilities', 'police'] })).toEqual({});
});

test('a change of departments carries the visibility with it', () => {
  expect(changeTo({ sharedWith: ['police'] })).toEqual({
    visibility: 'shared',
    sharedWith: ['police'],
  });
});
