import type { User } from '@muster/domain/accounts/user';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import { SECOND_MS } from '@muster/domain/time';
import { boxesAround, HazardIndex } from '@muster/domain/warnings/hazardIndex';
import { moveTo, type Move } from '@muster/domain/warnings/move';
import { applyRule, lookoutRadius } from '@muster/domain/warnings/rule';
import { QUIET_MS } from '@muster/domain/warnings/warning';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { raiseAlerts } from '../alerts/service';
import type { PositionReport } from '../positions/service';
import { findHazardsIn, holdObjects, holdSettledHazards } from './hazardQueries';
import { schedulePush } from './push';
import {
  findOpenWarnings,
  findWarningsAbout,
  lockPeopleNear,
  updateWhereabouts,
  type UsersWarning,
  type WarningRow,
} from './queries';
import { alertsFor, storeWarnings, type Sounding } from './store';

interface Mover {
  user: User;
  move: Move;
}

export const secondLookJob: Job<{ hazardIds: string[] }> = { name: 'second_look' };

// Far longer than saving a position takes.
const SECOND_LOOK_MS = 2 * SECOND_MS;

/** A hazard and a position that are saved at the same moment cannot see each other. */
export async function scheduleSecondLook(tx: Transaction, hazardIds: string[]): Promise<void> {
  if (hazardIds.length === 0) return;
  const runAt = new Date(tx.now.getTime() + SECOND_LOOK_MS);
  await enqueue(tx, secondLookJob, { hazardIds }, { runAt });
}

function byUser(warnings: WarningRow[]): Map<string, WarningRow[]> {
  const groups = new Map<string, WarningRow[]>(warnings.map(({ userId }) => [userId, []]));
  for (const warning of warnings) groups.get(warning.userId)?.push(warning);
  return groups;
}

/** A hazard may have been cleared or unshared since it was read, so it is checked again under a lock. */
async function sound(tx: Transaction, due: (Sounding & { user: User })[]): Promise<void> {
  const ids = [...new Set(due.map(({ hazard }) => hazard.id))];
  const held = new Map((await holdSettledHazards(tx, ids)).map((hazard) => [hazard.id, hazard]));
  const unsettledIds = ids.filter((id) => !held.has(id));
  await scheduleSecondLook(tx, unsettledIds);

  const soundings = due.flatMap(({ user, warning }) => {
    const hazard = held.get(warning.hazardId);
    return hazard && objectAsSeenBy(user, hazard) ? { hazard, warning } : [];
  });
  const warnings = soundings.map(({ warning }) => warning);
  await storeWarnings(tx, warnings);
  await raiseAlerts(tx, await alertsFor(tx, soundings), { push: false });
  await schedulePush(tx, warnings);
}

async function warn(
  tx: Transaction,
  movers: Mover[],
  hazards: WholeObject[],
  warnings: WarningRow[],
): Promise<void> {
  const index = new HazardIndex(hazards);
  const warningsOf = byUser(warnings);
  const due: (Sounding & { user: User })[] = [];
  const moved: UsersWarning[] = [];
  const now = tx.now.getTime();

  for (const { user, move } of movers) {
    const { id: userId, alertRadiusM } = user;
    const nearby = index.near(move, lookoutRadius(alertRadiusM));
    const outcome = applyRule(
      nearby.filter((hazard) => objectAsSeenBy(user, hazard)),
      warningsOf.get(userId) ?? [],
      { move, alertRadiusM, now, serverNow: now, newId: randomUUID },
    );
    for (const warning of outcome.moved) moved.push({ ...warning, userId });
    for (const { hazard, warning } of outcome.sounded) {
      due.push({ user, hazard, warning: { ...warning, userId, isDelivered: false } });
    }
  }
  if (moved.length > 0) await updateWhereabouts(tx, moved);
  if (due.length > 0) await sound(tx, due);
}

export async function warnMovers(tx: Transaction, reports: PositionReport[]): Promise<void> {
  const movers = reports.map(({ user, fix, previous }) => ({ user, move: moveTo(fix, previous) }));
  const boxes = movers.flatMap(({ user, move }) =>
    boxesAround(move, lookoutRadius(user.alertRadiusM)),
  );
  const userIds = movers.map(({ user }) => user.id);
  const warnings = await findOpenWarnings(tx, userIds, new Date(tx.now.getTime() - QUIET_MS));
  await warn(tx, movers, await findHazardsIn(tx, boxes), warnings);
}

/** Warns those who are already in range of hazards that appeared, grew or were shared. */
export async function warnBystanders(tx: Transaction, hazards: WholeObject[]): Promise<void> {
  if (hazards.length === 0) return;
  const ids = hazards.map(({ id }) => id);
  const people = await lockPeopleNear(tx, ids);
  if (people.length === 0) return;
  const movers = people.map((person) => ({ user: person, move: moveTo(person) }));
  await warn(tx, movers, hazards, await findWarningsAbout(tx, ids));
}

export async function takeSecondLook(tx: Transaction, hazardIds: string[]): Promise<void> {
  const hazards = (await holdObjects(tx, hazardIds)).filter(({ isHazard }) => isHazard);
  await warnBystanders(tx, hazards);
}
