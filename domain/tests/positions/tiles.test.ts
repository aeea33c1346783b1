import { expect, test } from 'vitest';
import { hasTile, tileCentreOf, tilesIn } from '../../src/positions/tiles';

function isWatched(view, lng, lat) {
  return hasTile(tilesIn(view), tileCentreOf({ lat, lng }));
}

const VIEW = [-96.7112, 40.8011, -96.6933, 40.8222];

test('the very corners of a view are watched', () => {
  expect(isWatched(VIEW, VIEW[0], VIEW[1])).toBe(true);
  expect(isWatched(VIEW, VIEW[2], VIEW[3])).toBe(true);
});

test('a place a kilometre outside the view is not watched', () => {
  expect(isWatched(VIEW, -96.7, 40.8322)).toBe(false);
});

test('the server finds the same tiles that the phone asked for', () => {
  expect(tilesIn(tilesIn(VIEW))).toEqual(tilesIn(VIEW));
});

test('a view across the antimeridian watches both sides and not the rest of the world', () => {
  const watched = [179.5, -179.5, 0].map((lng) => isWatched([179, -1, -179, 1], lng, 0));

  expect(watched).toEqual([true, true, false]);
});
