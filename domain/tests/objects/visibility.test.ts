import { describe, expect, test } from 'vitest';
import { isSeenBy } from '../../src/incidents/access';
import { applyChange, buildObject } from '../../src/objects/editing';
import { mayChangeObject, objectAsSeenBy, publicViewOf } from '../../src/objects/visibility';
import { viewOf, visibilityCases } from './visibilityCases';

const now = new Date('2027-01-07T12:00:00Z');

function fireObject(visibility, sharedWith = visibility === 'shared' ? ['police'] : []) {
  return buildObject(
    { title: 'Hydrant', geometry: { type: 'Point', coordinates: [0, 0] }, visibility, sharedWith },
    {
      id: 'object',
      type: { id: 'hydrant', departmentId: 'fire' },
      author: { id: 'engine4', displayName: 'Engine 4' },
      now,
    },
  );
}

describe.each(visibilityCases)('$viewer and a $visibility object of Fire', (row) => {
  const viewer = { id: row.viewer, role: row.role, departmentId: row.department, orgId: 'org' };

  test(`the view is ${row.sees}`, () => {
    expect(viewOf(objectAsSeenBy(viewer, fireObject(row.visibility)))).toBe(row.sees);
  });

  test('links to it follow the view', () => {
    expect(isSeenBy(row.department, fireObject(row.visibility))).toBe(row.sees !== 'none');
  });

  test(`changing it is ${row.mayChange ? 'allowed' : 'not allowed'}`, () => {
    expect(mayChangeObject(viewer, fireObject(row.visibility))).toBe(row.mayChange);
  });
});

test('the public view names neither the author nor who it is shared with', () => {
  const text = JSON.stringify(publicViewOf(fireObject('public', ['police'])));

  expect(text).not.toMatch(/engine ?4|police/i);
});

test('the public view keeps only the fields that were ticked', () => {
  const object = {
    ...fireObject('public'),
    props: { flow: 900, gateCode: '4411' },
    publicProps: ['flow'],
  };

  expect(publicViewOf(object).props).toEqual({ flow: 900 });
});

test('naming a department makes an object shared', () => {
  expect(applyChange(fireObject('department'), { sharedWith: ['police'] }, now).visibility).toBe(
    'shared',
  );
});

test('returning to the department clears the shares', () => {
  expect(applyChange(fireObject('shared'), { visibility: 'department' }, now).sharedWith).toEqual(
    [],
  );
});

test('removing the last share returns an object to its department', () => {
  expect(applyChange(fireObject('shared'), { sharedWith: [] }, now).visibility).toBe('department');
});
