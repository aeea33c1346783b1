import { metresBetween, nearestTo } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Drive, RouteEnds } from '@muster/domain/routing/route';
import type { Queryable } from '../../../database/database';
import type { Router, Zone } from '../router';
import { END, findRoadsNear, findSteps, START, type Step } from './queries';
import { cutRoad, lineThrough, type Road } from './road';

const FARTHEST_FROM_ROAD_M = 2000;
// A search reads only the roads around its ends, so its cost does not grow with the network.
// It looks wider when it finds no way, none clear of the zones, or one so long that a better may exist.
const MARGINS_M = [1500, 8000, 50_000];
const KPH_PER_MPS = 3.6;

function distanceTo(place: LatLng, road: Road): number {
  return nearestTo(place, road.line).distanceM;
}

async function findNearestRoad(db: Queryable, place: LatLng): Promise<Road | undefined> {
  const roads = await findRoadsNear(db, place);
  const [nearest] = roads.sort((a, b) => distanceTo(place, a) - distanceTo(place, b));
  return nearest && distanceTo(place, nearest) <= FARTHEST_FROM_ROAD_M ? nearest : undefined;
}

function cutAtEnds({ from, to }: RouteEnds, first: Road, last: Road): Road[] {
  const [behind, ahead] = cutRoad(first, from, START);
  if (first.id !== last.id) return [behind, ahead, ...cutRoad(last, to, END)];
  return distanceTo(to, behind) < distanceTo(to, ahead)
    ? [...cutRoad(behind, to, END), ahead]
    : [behind, ...cutRoad(ahead, to, END)];
}

function sumOf(steps: Step[], amount: (step: Step) => number): number {
  return Math.round(steps.reduce((sum, step) => sum + amount(step), 0));
}

function streetsOf(steps: Step[]): Drive['streets'] {
  const streets: Drive['streets'] = [];
  for (const { name, lengthM } of steps.filter((step) => step.lengthM >= 1)) {
    const current = streets.at(-1);
    if (current?.name === name) current.distanceM += Math.round(lengthM);
    else streets.push({ name, distanceM: Math.round(lengthM) });
  }
  return streets;
}

function toDrive(steps: Step[]): Drive {
  const coordinates = steps.flatMap(({ line, source, enteredAt }, index) => {
    const driven = enteredAt === source ? line.coordinates : [...line.coordinates].reverse();
    return index === 0 ? driven : driven.slice(1);
  });
  return {
    distanceM: sumOf(steps, ({ lengthM }) => lengthM),
    durationS: sumOf(steps, ({ lengthM, speedKph }) => (lengthM * KPH_PER_MPS) / speedKph),
    line: lineThrough(coordinates),
    streets: streetsOf(steps),
  };
}

async function findDrive(db: Queryable, ends: RouteEnds, zones: Zone[]): Promise<Drive | null> {
  const first = await findNearestRoad(db, ends.from);
  const last = await findNearestRoad(db, ends.to);
  if (!first || !last) return null;
  // pgRouting keeps the id -1 to mark the end of a path.
  const endRoads = cutAtEnds(ends, first, last).map((road, index) => ({ ...road, id: -2 - index }));
  const straightM = metresBetween(ends.from, ends.to);

  let drive: Drive | null = null;
  for (const marginM of MARGINS_M.map((margin) => margin + straightM / 4)) {
    const steps = await findSteps(db, { ends, endRoads, zones, marginM });
    if (steps.length === 0) continue;
    drive = toDrive(steps);
    const isDirect = drive.distanceM < straightM + 2 * marginM;
    if (isDirect && !steps.some(({ isInZone }) => isInZone)) break;
  }
  return drive;
}

/** Routes with pgRouting, over the roads that `import-roads` loaded. */
export const roadRouter: Router = { findDrive };
