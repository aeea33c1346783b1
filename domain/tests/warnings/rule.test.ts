import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nearestTo } from '../../src/geometry/distance';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time';
import { HazardIndex } from '../../src/warnings/hazardIndex';
import { moveTo } from '../../src/warnings/move';
import { applyRule, lookoutRadius } from '../../src/warnings/rule';
import { acknowledge } from '../../src/warnings/warning';

const METRES_PER_DEGREE = 111_195.08;
const at = (east, north = 0) => [east / METRES_PER_DEGREE, north / METRES_PER_DEGREE];
const square = (half) => [
  at(-half, -half),
  at(half, -half),
  at(half, half),
  at(-half, half),
  at(-half, -half),
];

const GAS_LEAK = {
  id: 'leak',
  geometry: { type: 'Point', coordinates: at(0) },
  isHazard: true,
  hazardRadiusM: 300,
  hazardExpiresAt: null,
};

/** Someone who moves about one hazard, and all that they hear. */
class Walker {
  sounds = [];
  private now = 0;
  private fix = null;
  private warning;
  private index;

  constructor(
    changes = {},
    private alertRadiusM = 1000,
  ) {
    this.index = new HazardIndex([{ ...GAS_LEAK, ...changes }]);
  }

  get levels() {
    return this.sounds.map(({ level }) => level);
  }

  get alertCount() {
    return new Set(this.sounds.map(({ id }) => id)).size;
  }

  go(east, { north = 0, after = 5 * SECOND_MS, accuracyM = 5 } = {}) {
    const { alertRadiusM } = this;
    const now = (this.now += after);
    const [lng, lat] = at(east, north);
    const fix = { lat, lng, accuracyM, heading: null, recordedAt: new Date(now).toISOString() };
    const move = moveTo(fix, this.fix);
    const { sounded, moved } = applyRule(
      this.index.near(move, lookoutRadius(alertRadiusM)),
      this.warning ? [this.warning] : [],
      { move, alertRadiusM, now, serverNow: now, newId: () => `alert at ${now}` },
    );
    this.fix = fix;
    this.warning = sounded[0]?.warning ?? moved[0] ?? this.warning;
    if (sounded.length > 0) this.sounds.push(this.warning);
    return this;
  }

  acknowledge() {
    this.warning = acknowledge(this.warning, this.now);
    return this;
  }
}

describe('the range', () => {
  test('is the alert radius when that is the larger', () => {
    expect(new Walker().go(1001).levels).toEqual([]);
    expect(new Walker().go(999).levels).toEqual(['range']);
  });

  test('is the danger zone when that is the larger', () => {
    expect(new Walker({}, 100).go(301).levels).toEqual([]);
    expect(new Walker({}, 100).go(299).levels).toEqual(['zone']);
  });

  test('of a line is measured from its nearest edge', () => {
    const geometry = { type: 'LineString', coordinates: [at(0, -9000), at(0, 9000)] };

    expect(new Walker({ geometry }).go(290).levels).toEqual(['zone']);
  });

  test('of an area holds its inside but not its holes', () => {
    const geometry = { type: 'Polygon', coordinates: [square(9000), square(2000)] };

    expect(new Walker({ geometry }).go(5000).levels).toEqual(['zone']);
    expect(new Walker({ geometry }).go(0).levels).toEqual([]);
  });

  test('of an expired hazard is nothing', () => {
    const hazardExpiresAt = new Date(SECOND_MS).toISOString();

    expect(new Walker({ hazardExpiresAt }).go(0).levels).toEqual([]);
  });
});

describe('an alert', () => {
  test('fires once in 30 minutes, even after leaving and returning', () => {
    const walker = new Walker().go(900).go(2000);

    expect(walker.go(900, { after: 29 * MINUTE_MS }).sounds).toHaveLength(1);
  });

  test('that nobody acknowledged fires anew after 30 minutes', () => {
    expect(new Walker().go(900).go(900, { after: 30 * MINUTE_MS }).alertCount).toBe(2);
  });

  test('that was acknowledged fires anew after leaving and returning', () => {
    const walker = new Walker().go(900).acknowledge().go(1051);

    expect(walker.go(900, { after: HOUR_MS }).alertCount).toBe(2);
  });

  test('that was acknowledged from outside the range fires anew on return', () => {
    const walker = new Walker().go(900).go(5000).acknowledge();

    expect(walker.go(900, { after: HOUR_MS }).alertCount).toBe(2);
  });

  test.each([100, 1000])(
    'sounds once in two hours between 290 m and 310 m, once acknowledged (radius %i)',
    (alertRadiusM) => {
      const walker = new Walker({}, alertRadiusM).go(290).acknowledge();

      for (let ms = 0; ms < 2 * HOUR_MS; ms += 10 * SECOND_MS) walker.go(310).go(290);

      expect(walker.sounds).toHaveLength(1);
    },
  );
});

describe('entering the danger zone', () => {
  test('escalates the same alert', () => {
    const walker = new Walker().go(900).go(200).go(100);

    expect(walker).toMatchObject({ levels: ['range', 'zone'], alertCount: 1 });
  });

  test('sounds once for each entry, acknowledged or not', () => {
    expect(new Walker().go(200).acknowledge().go(400).go(200).levels).toEqual(['zone', 'zone']);
  });

  test('is not silenced by acknowledging at 900 m an hour earlier', () => {
    const walker = new Walker().go(900).acknowledge();

    expect(walker.go(200, { after: HOUR_MS }).go(190).levels).toEqual(['range', 'zone']);
  });
});

describe('the stretch between two fixes', () => {
  test('warns a car that crosses a small zone', () => {
    expect(new Walker({ hazardRadiusM: 20 }, 100).go(-200).go(200).levels).toEqual(['zone']);
  });

  test('warns a car that crosses a line with no zone around it', () => {
    const geometry = { type: 'LineString', coordinates: [at(0, -5000), at(0, 5000)] };
    const walker = new Walker({ geometry, hazardRadiusM: 0 }, 100);

    expect(walker.go(-200).go(200).levels).toEqual(['zone']);
  });

  test('counts for nothing once a minute has passed', () => {
    const walker = new Walker({ hazardRadiusM: 20 }, 100).go(-200);

    expect(walker.go(200, { after: MINUTE_MS }).levels).toEqual([]);
  });
});

describe('a fix worse than 100 m', () => {
  test('warns, and says that it is approximate', () => {
    expect(new Walker().go(900, { accuracyM: 150 }).sounds).toMatchObject([
      { isApproximate: true },
    ]);
  });

  test('never counts as leaving', () => {
    const walker = new Walker().go(200).acknowledge().go(5000, { accuracyM: 150 });

    expect(walker.go(200, { after: HOUR_MS }).sounds).toHaveLength(1);
  });
});

test('the index finds every hazard in range, anywhere on Earth', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const scene = fc.record({
    lat: between(-85, 85),
    lng: between(-180, 180),
    north: between(-0.3, 0.3),
    east: between(-1, 1),
    isZoneTheLarger: fc.boolean(),
  });

  fc.assert(
    fc.property(scene, ({ lat, lng, north, east, isZoneTheLarger }) => {
      const geometry = { type: 'Point', coordinates: [lng, lat] };
      const place = { lat: lat + north, lng: ((lng + east + 540) % 360) - 180 };
      const justEnough = nearestTo(place, geometry).distanceM + 0.01;
      const hazard = { ...GAS_LEAK, geometry, hazardRadiusM: isZoneTheLarger ? justEnough : 0 };

      const found = new HazardIndex([hazard]).near(moveTo(place), isZoneTheLarger ? 0 : justEnough);

      expect(found).toEqual([hazard]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
