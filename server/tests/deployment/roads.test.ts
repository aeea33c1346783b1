import { nearestTo } from '@muster/domain/geometry/distance';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { extractOf, osmItemsOf, street, streetGrid } from '../../../dev/testing/streetMap';
import { pbfExtract } from '../../src/modules/routing/roads/extract';
import { importRoads } from '../../src/modules/routing/roads/importRoads';
import { roadRouter } from '../../src/modules/routing/roads/roadRouter';
import { planRoute } from '../../src/modules/routing/service';
import { addGasLeak, metresAway, pointAt, setUpWorld } from '../support/world';
import { pbfOf } from './pbfFile';

const world = setUpWorld();

// The corners of a block 1,000 m wide and 200 m high.
const SW = [0, 0];
const SE = [1000, 0];
const NE = [1000, 200];
const NW = [0, 200];
const mainStreet = (tags) => street('Main', [SW, SE], tags);
const bypass = (tags) => street('Bypass', [SW, NW, NE, SE], tags);

const loadExtract = (extract) => importRoads(world.server.context.db, extract, () => {});
const load = (...streets) => loadExtract(extractOf(streets));
const namesOf = ({ streets }) => streets.map(({ name }) => name);

function route(from, to, caller = world.patrol12) {
  const ends = { from: metresAway(...from), to: metresAway(...to) };
  return planRoute({ ...world.server.context, router: roadRouter }, caller, ends);
}

function addLeakAt(place, hazardRadiusM) {
  return addGasLeak(world, { geometry: pointAt(metresAway(...place)), hazardRadiusM });
}

describe('roads', () => {
  test('a route runs between the nearest points of the road', async () => {
    await load(mainStreet(), bypass());

    expect(await route([700, -20], [300, 30])).toMatchObject({ distanceM: 400 });
  });

  test('a route to where it starts has no length', async () => {
    await load(mainStreet());

    expect(await route([300, 0], [300, 0])).toMatchObject({ distanceM: 0, streets: [] });
  });

  test('a one-way street is not driven backward', async () => {
    await load(mainStreet({ oneway: 'yes' }), bypass());

    expect(namesOf(await route([700, 0], [300, 0]))).toEqual(['Main', 'Bypass', 'Main']);
  });

  test('a roundabout is driven the long way round when it must be', async () => {
    await load(street('Circle', [SW, SE, NE, NW, SW], { junction: 'roundabout' }));

    expect(await route([700, 0], [300, 0])).toMatchObject({ distanceM: 2000 });
  });

  test('a private road is no shortcut', async () => {
    await load(mainStreet({ access: 'private' }), bypass());

    expect(namesOf(await route(SW, SE))).toEqual(['Bypass']);
  });

  test('a longer road is taken when it is quicker', async () => {
    await load(mainStreet(), bypass({ highway: 'primary' }));

    expect(namesOf(await route(SW, SE))).toEqual(['Bypass']);
  });

  test('a route does not start on a road that connects to nothing', async () => {
    const [gate, shed] = [
      [300, -50],
      [350, -50],
    ];
    await load(...streetGrid(5), street('Yard', [gate, shed]));

    expect(namesOf(await route(shed, SW))).toEqual(['Street 0']);
  });

  test('a way is found over a bridge far upriver', async () => {
    await load(
      street('West bank', [SW, [0, 2500], [0, 5000]]),
      street('Bridge', [
        [0, 5000],
        [1000, 5000],
      ]),
      street('East bank', [[1000, 5000], SE]),
    );

    expect(namesOf(await route(SW, SE))).toEqual(['West bank', 'Bridge', 'East bank']);
  });

  test('a place far from every road has no route', async () => {
    await load(mainStreet());

    await expect(route(SW, [9000, 0])).rejects.toMatchObject({ status: 404 });
  });
});

describe('hazards', () => {
  test('a route goes around a hazard, and says so', async () => {
    await load(...streetGrid(10));
    await addLeakAt([500, 500], 250);

    const { line, avoided, crossed } = await route([0, 500], [1000, 500]);

    expect(nearestTo(metresAway(500, 500), line).distanceM).toBeGreaterThan(250);
    expect({ avoided, crossed }).toMatchObject({
      avoided: [{ title: 'Gas main strike' }],
      crossed: [],
    });
  });

  test('a detour does not lead into another hazard', async () => {
    await load(...streetGrid(10));
    for (const north of [300, 500, 700]) await addLeakAt([500, north], 120);

    expect(await route([0, 500], [1000, 500])).toMatchObject({ crossed: [] });
  });

  test('a hazard that the caller may not see does not bend their route', async () => {
    await load(mainStreet(), bypass());
    await addLeakAt([500, 0], 50);

    expect(namesOf(await route(SW, SE, world.resident))).toEqual(['Main']);
  });

  test('a route to a place inside a hazard goes straight there, and says that it enters', async () => {
    await load(mainStreet(), bypass());
    await addLeakAt([800, 0], 150);

    const direct = await route(SW, [940, 0]);

    expect(direct).toMatchObject({ distanceM: 940, crossed: [{ title: 'Gas main strike' }] });
  });

  test('with no way around, a route says that it crosses the hazard', async () => {
    await load(mainStreet());
    await addLeakAt([500, 0], 50);

    expect(await route(SW, SE)).toMatchObject({ crossed: [{ title: 'Gas main strike' }] });
  });
});

describe('importing a file', () => {
  const BYPASS_FILE = pbfOf(osmItemsOf([bypass()]));

  async function loadFile(content) {
    const folder = await mkdtemp(join(tmpdir(), 'roads-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'town.osm.pbf'), content);
    return loadExtract(pbfExtract(join(folder, 'town.osm.pbf')));
  }

  test('it replaces the roads', async () => {
    await load(mainStreet());

    await loadFile(BYPASS_FILE);

    expect(namesOf(await route(SW, SE))).toEqual(['Bypass']);
  });

  test.each([
    ['cut short', BYPASS_FILE.subarray(0, -5), /not a whole OpenStreetMap/],
    ['XML', '<?xml version="1.0"?><osm></osm>', /not a whole OpenStreetMap/],
    ['empty', '', /not a whole OpenStreetMap/],
    ['all footpaths', pbfOf(osmItemsOf([bypass({ highway: 'footway' })])), /no roads for cars/],
  ])('one that is %s is refused, and the old roads stay', async (_kind, content, reason) => {
    await load(mainStreet());

    await expect(loadFile(content)).rejects.toThrow(reason);

    expect(namesOf(await route(SW, SE))).toEqual(['Main']);
  });
});
