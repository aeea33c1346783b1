import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cull } from '../../src/map/culling';
import { MarkerGrid } from '../../src/map/markerGrid';
import { ShapeIndex } from '../../src/map/shapeIndex';
import { pointsBetween, viewportOf } from '../../src/map/viewport';

const CENTRE = { lat: 40.8, lng: -96.7 };
const viewAt = (zoom, centre = CENTRE) =>
  viewportOf({ ...centre, zoom }, { width: 390, height: 844 });
const near = (east, north) => ({ lat: CENTRE.lat + north / 1e5, lng: CENTRE.lng + east / 1e5 });

function gridOf(places) {
  const grid = new MarkerGrid();
  places.forEach((place, number) => grid.set(String(number), [place]));
  return grid;
}

const rows = (length) =>
  Array.from({ length }, (_, n) => near((n % 20) * 50, Math.floor(n / 20) * 50));

test('200 markers in view are drawn one by one', () => {
  const { pins, clusters } = cull(gridOf(rows(200)), viewAt(12));

  expect(pins).toHaveLength(200);
  expect(clusters).toEqual([]);
});

test('201 markers in view are clustered', () => {
  expect(cull(gridOf(rows(201)), viewAt(12)).clusters).not.toEqual([]);
});

test('markers outside the view do not count towards clustering', () => {
  const grid = gridOf([...rows(300), near(0, -5000)]);

  expect(cull(grid, viewAt(16, near(0, -5000)))).toMatchObject({
    pins: [{ id: '300' }],
    clusters: [],
  });
});

test('clusters never overlap', () => {
  const { clusters } = cull(gridOf(rows(1000)), viewAt(13.7));

  const gaps = clusters.flatMap((a, index) =>
    clusters.slice(index + 1).map((b) => pointsBetween(a, b, 13.7)),
  );
  expect(clusters.length).toBeGreaterThan(10);
  expect(Math.min(...gaps)).toBeGreaterThan(50);
});

test('a thousand markers on one spot make one cluster at the highest zoom', () => {
  const { clusters } = cull(gridOf(Array(1000).fill(CENTRE)), viewAt(20));

  expect(clusters).toMatchObject([{ count: 1000 }]);
});

test('a view across the antimeridian shows both sides', () => {
  const grid = gridOf([179.999, 180, -179.999].map((lng) => ({ lat: 52, lng })));

  expect(cull(grid, viewAt(14, { lat: 52, lng: 180 })).pins).toHaveLength(3);
});

test('after any changes, each marker in view is drawn or counted exactly once', () => {
  const offset = fc.integer({ min: -1500, max: 1500 });
  const place = fc.tuple(offset, offset).map(([east, north]) => near(east, north));
  const change = fc.record({ id: fc.nat(700).map(String), place: fc.option(place) });
  const round = fc.record({
    changes: fc.array(change, { maxLength: 300, size: 'max' }),
    zoom: fc.double({ min: 3, max: 18, noNaN: true }),
  });

  const property = fc.property(fc.array(round, { minLength: 2, maxLength: 4 }), (rounds) => {
    const grid = gridOf(rows(400));
    const expected = new Map(rows(400).map((each, number) => [String(number), each]));
    for (const { changes, zoom } of rounds) {
      for (const { id, place: to } of changes) {
        if (to) grid.set(id, [to]);
        else grid.delete(id);
        if (to) expected.set(id, to);
        else expected.delete(id);
      }
      const [west, south, east, north] = viewAt(zoom).bounds;
      const isInView = ({ lat, lng }) => lng > west && lng < east && lat > south && lat < north;

      const { pins, clusters } = cull(grid, viewAt(zoom));

      const drawn = [...pins, ...clusters.flatMap((cluster) => cluster.pins())];
      const wanted = [...expected.keys()].filter((id) => isInView(expected.get(id)));
      expect(
        drawn
          .filter(isInView)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(wanted.sort());
      expect(clusters.map(({ count }) => count)).toEqual(
        clusters.map((each) => each.pins().length),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

const line = (...places) => ({
  type: 'LineString',
  coordinates: places.map(({ lng, lat }) => [lng, lat]),
});

test('a line that crosses the view is drawn though its ends lie far outside', () => {
  const shapes = new ShapeIndex();
  shapes.set('main', line(near(-9000, 0), near(9000, 0)));

  expect(shapes.idsIn(viewAt(18))).toEqual(['main']);
});

test('a shape too small to see is left to its marker', () => {
  const shapes = new ShapeIndex();
  shapes.set('fence', line(near(0, 0), near(20, 0)));

  expect(shapes.idsIn(viewAt(11))).toEqual([]);
});

test('a moved shape is no longer drawn where it was', () => {
  const shapes = new ShapeIndex();
  shapes.set('fence', line(near(0, 0), near(50, 0)));
  shapes.idsIn(viewAt(17));

  shapes.set('fence', line(near(0, 9000), near(50, 9000)));

  expect(shapes.idsIn(viewAt(17))).toEqual([]);
});
