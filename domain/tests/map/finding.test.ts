import { expect, test } from 'vitest';
import { parseCoordinates } from '../../src/map/coordinates';
import { findNearby } from '../../src/map/nearby';
import { searchObjects } from '../../src/map/search';

const HERE = { lat: 60, lng: 10 };
const north = (metres) => [HERE.lng, HERE.lat + metres / 111_195];

function anObject(title, { metres = 0, ...rest } = {}) {
  const geometry = { type: 'Point', coordinates: north(metres) };
  return { id: title, title, typeId: 'hydrant', notes: '', props: {}, geometry, ...rest };
}

function titlesFound(objects, text) {
  const types = [{ id: 'hydrant', name: 'Hydrant' }];
  return searchObjects(objects, { text, types, from: HERE }).map(({ title }) => title);
}

test.each([
  '40.8112, -96.6998',
  '(40.8112 −96.6998)',
  '40,8112; -96,6998',
  '40.8112° n, 96.6998° w',
  'N 40 48.672 W 96 41.988',
  `40°48'40.3"N 96°41'59.3"W`,
])('%s is read as coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.8112, 4),
    lng: expect.closeTo(-96.6998, 4),
  });
});

test.each(['', '40.8', '91, 10', '10, 181', '40 61 N 96 0 W', 'H-12 40'])(
  '“%s” is not coordinates',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('search ignores case, accents and hyphens', () => {
  expect(titlesFound([anObject('Peña H-12'), anObject('H-13')], 'PENA h12')).toEqual(['Peña H-12']);
});

test('words may be spread over the type, the notes and the fields', () => {
  const wanted = anObject('H-1', { notes: 'By the hedge', props: { flow: 1060 } });

  expect(titlesFound([wanted, anObject('H-2')], 'hydrant hedge 1060')).toEqual(['H-1']);
});

test('the very title comes first, then other titles, then fields', () => {
  const objects = [
    anObject('Valve', { props: { feeds: 'H-1' } }),
    anObject('H-12', { metres: 100 }),
    anObject('H-1', { metres: 900 }),
  ];

  expect(titlesFound(objects, 'h-1')).toEqual(['H-1', 'H-12', 'Valve']);
});

test('of a great many matches, the nearest hundred are kept', () => {
  const objects = Array.from({ length: 1000 }, (_, n) => (n * 37) % 1000).map((metres) =>
    anObject(`H-${metres}`, { metres }),
  );

  expect(titlesFound(objects, 'h')).toEqual(Array.from({ length: 100 }, (_, n) => `H-${n}`));
});

test('what is nearby comes nearest first, and stops at the reach', () => {
  const objects = [1001, 999, 20].map((metres) => anObject(`${metres} m`, { metres }));

  expect(findNearby(objects, HERE, () => 1000).map(({ id }) => id)).toEqual(['20 m', '999 m']);
});

test('a long line is near when its edge is, however far its ends are', () => {
  const [, lat] = north(50);
  const main = anObject('Main', {
    geometry: {
      type: 'LineString',
      coordinates: [
        [9, lat],
        [11, lat],
      ],
    },
  });

  expect(findNearby([main], HERE, () => 100)).toMatchObject([{ distanceM: expect.closeTo(50, 0) }]);
});
