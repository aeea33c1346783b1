import { expect, test } from 'vitest';
import { isInside, nearestTo, toLatLng } from '../../src/geometry/distance';
import { areaM2, lengthM } from '../../src/geometry/measure';
import { positionsOf } from '../../src/geometry/schema';
import { geometryOf, sketchOf } from '../../src/geometry/sketch';
import { anchorsOf } from '../../src/map/anchors';
import { tileTemplateOf } from '../../src/map/tiles';
import { cameraShowing, viewportOf } from '../../src/map/viewport';
import { zoneAround } from '../../src/map/zone';

/** Metres east and north of where the equator meets the prime meridian. */
const at = (east, north) => [east / 111_195, north / 111_195];
const square = (from, to) => [
  at(from, from),
  at(to, from),
  at(to, to),
  at(from, to),
  at(from, from),
];

const point = { type: 'Point', coordinates: at(0, 0) };
const line = { type: 'LineString', coordinates: [at(0, 0), at(600, 0), at(600, 400)] };
const field = { type: 'Polygon', coordinates: [square(0, 1000)] };
const courtyard = { type: 'Polygon', coordinates: [square(0, 1000), square(200, 800)] };
const islands = { type: 'MultiPolygon', coordinates: [[square(0, 100)], [square(900, 1000)]] };
const shapes = Object.entries({ point, line, courtyard, islands });

test('a line is as long as its legs together', () => {
  expect(lengthM(line)).toBeCloseTo(1000, 0);
});

test('an area leaves out its holes', () => {
  expect(areaM2(courtyard)).toBeCloseTo(640_000, -2);
});

test('an area of several parts adds them up', () => {
  expect(areaM2(islands)).toBeCloseTo(20_000, -1);
});

test.each(shapes)('the zone around the %s ends where warnings put its edge', (_, shape) => {
  const edge = positionsOf(zoneAround(shape, 100));

  const errors = edge.map((corner) => Math.abs(nearestTo(toLatLng(corner), shape).distanceM - 100));
  expect(Math.max(...errors)).toBeLessThan(1);
});

test('the middle of a wide hole lies outside the zone', () => {
  expect(isInside(toLatLng(at(500, 500)), zoneAround(courtyard, 100))).toBe(false);
});

test.each(shapes)('the marker of the %s stands on it', (_, shape) => {
  expect(nearestTo(anchorsOf(shape)[0], shape).distanceM).toBeCloseTo(0);
});

test.each([point, line, field])('a $type survives being sketched', (shape) => {
  expect(geometryOf(sketchOf(shape))).toEqual(shape);
});

test.each([courtyard, islands])('a $type that would lose a part is not sketched', (shape) => {
  expect(sketchOf(shape)).toBeNull();
});

test('a place is shown in the middle of what a sheet leaves uncovered', () => {
  const size = { width: 400, height: 800 };

  const camera = cameraShowing([0, 0, 0, 0], size, { covered: { bottom: 400 } });

  const [, south, , north] = viewportOf(camera, size).bounds;
  expect(north / (north - south)).toBeCloseTo(0.25);
});

test('an ArcGIS service is asked for row before column, and keeps its key', () => {
  const url = 'https://gis.example/rest/services/Base/MapServer/?token=abc';

  expect(tileTemplateOf({ kind: 'arcgis', url })).toBe(
    'https://gis.example/rest/services/Base/MapServer/tile/{z}/{y}/{x}?token=abc',
  );
});
