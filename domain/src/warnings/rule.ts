import { metresBetween, nearestTo } from '../geometry/distance';
import { isLiveHazard, rangeOf, type Hazard } from './hazard';
import { closestApproach, isApproximate, type Move } from './move';
import { isRecent, stands, type Warning } from './warning';

// GPS jitter along an edge is not leaving.
const LEAVING_MARGIN_M = 50;

export interface Check {
  move: Move;
  alertRadiusM: number;
  now: number;
  /** Hazards expire by this, as a phone's clock may be fast. */
  serverNow: number;
  newId: () => string;
}

export interface Outcome<Item> {
  /** Warnings that fired or escalated, and must be heard. */
  sounded: { hazard: Item; warning: Warning }[];
  /** Warnings of which only the user's whereabouts changed. */
  moved: Warning[];
}

/** How far around a move `applyRule` must be given the hazards. */
export function lookoutRadius(alertRadiusM: number): number {
  return alertRadiusM + LEAVING_MARGIN_M;
}

type Whereabouts = Warning['whereabouts'];

function whereaboutsAt(distanceM: number, hazard: Hazard, { alertRadiusM }: Check): Whereabouts {
  if (distanceM <= hazard.hazardRadiusM) return 'zone';
  return distanceM <= rangeOf(hazard, alertRadiusM) ? 'range' : 'away';
}

function isNearer(one: Whereabouts, other: Whereabouts): boolean {
  const outwards: Whereabouts[] = ['zone', 'range', 'away'];
  return outwards.indexOf(one) < outwards.indexOf(other);
}

/** The nearest that the move came. Measuring along it is costly, so that is done only if it could matter. */
function nearestReached(distanceM: number, hazard: Hazard, check: Check): Whereabouts {
  const { move } = check;
  const atTheEnd = whereaboutsAt(distanceM, hazard, check);
  const atBest = whereaboutsAt(distanceM - metresBetween(move.from, move.to), hazard, check);
  if (atBest === atTheEnd) return atTheEnd;
  return whereaboutsAt(closestApproach(move, hazard.geometry), hazard, check);
}

/** The warning to sound, if reaching this near calls for one. */
function sound(
  reached: Whereabouts,
  hazard: Hazard,
  before: Warning | undefined,
  { move, now, newId }: Check,
): Warning | undefined {
  if (reached === 'away') return undefined;
  const entersZone = reached === 'zone' && before?.whereabouts !== 'zone';
  if (before && stands(before, now) && !entersZone) return undefined;

  const soundedAt = new Date(now).toISOString();
  const alert = before && isRecent(before, now) ? before : { id: newId(), firedAt: soundedAt };
  return {
    id: alert.id,
    hazardId: hazard.id,
    level: reached,
    whereabouts: before?.whereabouts === 'zone' ? 'zone' : reached,
    hasLeft: false,
    isApproximate: isApproximate(move.to),
    firedAt: alert.firedAt,
    soundedAt,
    acknowledgedAt: null,
  };
}

function approach(warning: Warning, whereabouts: Whereabouts): Warning {
  return isNearer(whereabouts, warning.whereabouts) ? { ...warning, whereabouts } : warning;
}

function retreat(warning: Warning, whereabouts: Whereabouts, { move }: Check): Warning {
  if (isApproximate(move.to) || !isNearer(warning.whereabouts, whereabouts)) return warning;
  return { ...warning, whereabouts, hasLeft: warning.hasLeft || whereabouts === 'away' };
}

/**
 * The warning rule, for one move of one user. `nearby` holds the hazards that they may see within
 * `lookoutRadius`, so they are away from any other that they were warned of.
 */
export function applyRule<Item extends Hazard>(
  nearby: Item[],
  warnings: Warning[],
  check: Check,
): Outcome<Item> {
  const outcome: Outcome<Item> = { sounded: [], moved: [] };
  const unmatched = new Map(warnings.map((warning) => [warning.hazardId, warning]));

  for (const hazard of nearby.filter((each) => isLiveHazard(each, check.serverNow))) {
    const before = unmatched.get(hazard.id);
    unmatched.delete(hazard.id);
    const { distanceM } = nearestTo(check.move.to, hazard.geometry);
    const reached = nearestReached(distanceM, hazard, check);
    const leftFor = whereaboutsAt(distanceM - LEAVING_MARGIN_M, hazard, check);

    const sounded = sound(reached, hazard, before, check);
    if (sounded) {
      outcome.sounded.push({ hazard, warning: retreat(sounded, leftFor, check) });
    } else if (before) {
      const after = retreat(approach(before, reached), leftFor, check);
      if (after !== before) outcome.moved.push(after);
    }
  }

  for (const before of unmatched.values()) {
    const after = retreat(before, 'away', check);
    if (after !== before) outcome.moved.push(after);
  }
  return outcome;
}
