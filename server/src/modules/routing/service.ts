import type { Viewer } from '@muster/domain/accounts/roles';
import { nearestTo, toPosition } from '@muster/domain/geometry/distance';
import type { Drive, Line, Route, RouteEnds } from '@muster/domain/routing/route';
import type { Context } from '../../context';
import { Refusal } from '../../refusals';
import { findHazardsAlong, type RouteHazard } from './queries';

// A detour is planned around every hazard this near, and again if it strays into one beyond.
const DETOUR_REACH_M = 2000;
const MOST_DETOURS = 3;

function holdsAnEnd({ geometry, radiusM }: RouteHazard, { from, to }: RouteEnds): boolean {
  return [from, to].some((end) => nearestTo(end, geometry).distanceM <= radiusM);
}

/** With the last steps between the road and each end. */
function doorToDoor({ line }: Drive, { from, to }: RouteEnds): Line {
  return { ...line, coordinates: [toPosition(from), ...line.coordinates, toPosition(to)] };
}

function without(hazards: RouteHazard[], others: RouteHazard[]): RouteHazard[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return hazards.filter(({ id }) => !otherIds.has(id));
}

function named(hazards: RouteHazard[]): Route['crossed'] {
  return hazards.map(({ id, title }) => ({ id, title }));
}

export async function planRoute(
  context: Pick<Context, 'db' | 'clock' | 'router'>,
  viewer: Viewer,
  ends: RouteEnds,
): Promise<Route> {
  const { db, router } = context;
  const hazardsAlong = (drive: Drive, marginM = 0): Promise<RouteHazard[]> =>
    findHazardsAlong(context, viewer, doorToDoor(drive, ends), marginM);
  const avoidable = (hazards: RouteHazard[]): RouteHazard[] =>
    hazards.filter((hazard) => !holdsAnEnd(hazard, ends));

  const quickest = await router.findDrive(db, ends, []);
  if (!quickest) {
    const message = 'No road known to this server joins those two places.';
    throw new Refusal(404, { code: 'route_unavailable', message });
  }
  const onQuickest = await hazardsAlong(quickest);

  let drive = quickest;
  let crossed = onQuickest;
  const zones: RouteHazard[] = [];
  for (let detour = 0; detour < MOST_DETOURS; detour += 1) {
    if (without(avoidable(crossed), zones).length === 0) break;
    zones.push(...without(avoidable(await hazardsAlong(drive, DETOUR_REACH_M)), zones));
    drive = (await router.findDrive(db, ends, zones)) ?? drive;
    crossed = await hazardsAlong(drive);
  }
  return { ...drive, avoided: named(without(onQuickest, crossed)), crossed: named(crossed) };
}
