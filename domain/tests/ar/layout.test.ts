import { describe, expect, test } from 'vitest';
import { assignRows, layOut } from '../../src/ar/layout';
import { isUnderfoot, sightingsFrom } from '../../src/ar/sightings';

const PHONE = {
  width: 390,
  height: 700,
  clearTop: 60,
  clearBottom: 130,
  labelWidth: 170,
  labelHeight: 50,
};
const ON_ITS_SIDE = { ...PHONE, width: 720, height: 320 };
const LARGE_TEXT = { ...PHONE, width: 320, labelWidth: 280, labelHeight: 90 };

const at = (id, bearing, isHazard = false) => ({ id, bearing, isHazard });
const idsOf = (sightings) => sightings.map(({ id }) => id);

function look(sightings, bearing, { frame = PHONE, pitch = 0 } = {}) {
  return layOut(sightings, assignRows(sightings, frame), frame, { bearing, pitch });
}

describe('what is sighted', () => {
  const degrees = (metres) => metres / 111_195;
  const north = (id, metres, changes = {}) => ({
    id,
    geometry: { type: 'Point', coordinates: [0, degrees(metres)] },
    isHazard: false,
    hazardExpiresAt: null,
    ...changes,
  });
  const sight = (...objects) => sightingsFrom({ lat: 0, lng: 0 }, objects, Date.now());

  test('ends at 500 m', () => {
    expect(idsOf(sight(north('near', 499), north('far', 501)))).toEqual(['near']);
  });

  test('has hazards first, then the nearest', () => {
    const sightings = sight(
      north('far', 90),
      north('near', 20),
      north('leak', 400, { isHazard: true }),
    );
    expect(idsOf(sightings)).toEqual(['leak', 'near', 'far']);
  });

  test('takes an expired hazard for a plain object', () => {
    const expired = north('leak', 50, { isHazard: true, hazardExpiresAt: '2020-01-01T00:00:00Z' });
    expect(sight(expired)).toMatchObject([{ isHazard: false }]);
  });

  test('points to the nearest spot of a line', () => {
    const coordinates = [-1, 1].map((lat) => [degrees(40), lat]);
    const [main] = sight(north('main', 0, { geometry: { type: 'LineString', coordinates } }));
    expect(main.bearing).toBeCloseTo(90);
  });

  test('is underfoot when it is too near to have a direction', () => {
    expect(sight(north('here', 1), north('there', 10)).map(isUnderfoot)).toEqual([true, false]);
  });
});

describe('labels', () => {
  const crowd = Array.from({ length: 300 }, (_, index) => at(`${index}`, (index * 137.5) % 360));
  const CENTRED = (PHONE.width - PHONE.labelWidth) / 2;

  test('are centred on what lies straight ahead', () => {
    expect(look([at('a', 40)], 40).labels).toMatchObject([{ left: CENTRED }]);
  });

  test('lie to the right for a bearing further clockwise, also across north', () => {
    expect(look([at('a', 5)], 355).labels[0].left).toBeGreaterThan(CENTRED);
  });

  test('leave out what lies behind', () => {
    expect(look([at('a', 180)], 0).labels).toEqual([]);
  });

  test.each([PHONE, ON_ITS_SIDE, LARGE_TEXT])('never overlap at $width by $height', (frame) => {
    const overlap = (a, b) =>
      Math.abs(a.left - b.left) < frame.labelWidth && Math.abs(a.top - b.top) < frame.labelHeight;
    for (let bearing = 0; bearing < 360; bearing += 3) {
      const { labels } = look(crowd, bearing, { frame });
      expect(labels.length).toBeGreaterThan(1);
      expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }
  });

  test.each([-60, 60])('stay clear of the controls at a pitch of %i°', (pitch) => {
    const tops = look(crowd, 0, { pitch }).labels.map(({ top }) => top);
    expect(Math.min(...tops)).toBeGreaterThanOrEqual(PHONE.clearTop);
    expect(Math.max(...tops) + PHONE.labelHeight).toBeLessThan(PHONE.height - PHONE.clearBottom);
  });

  test('go to the first in a crowd, and the rest are counted', () => {
    const { labels, crowdedOut } = look(
      [...'abcdefg'].map((id) => at(id, 0)),
      0,
    );
    expect(labels.map(({ sighting }) => sighting.id)).toEqual([...'abcde']);
    expect(crowdedOut).toBe(2);
  });

  test('keep their rows when another object becomes the nearest', () => {
    const rows = assignRows([at('a', 0), at('b', 2)], PHONE);
    expect(assignRows([at('b', 3), at('a', 1)], PHONE, rows)).toEqual(rows);
  });
});

test('only hazards out of view get an arrow, on the side of the shorter turn', () => {
  const layout = look(
    [at('ahead', 10, true), at('east', 170, true), at('west', 200, true), at('valve', 90)],
    0,
  );
  expect([idsOf(layout.hazardsLeft), idsOf(layout.hazardsRight)]).toEqual([['west'], ['east']]);
});
