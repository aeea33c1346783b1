import type { User } from '@muster/domain/accounts/user';
import { nearestTo } from '@muster/domain/geometry/distance';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import { isLiveHazard, rangeOf } from '@muster/domain/warnings/hazard';
import type { PersonInRange, ReachStatus } from '@muster/domain/warnings/reach';
import type { ServerWarning } from '@muster/domain/warnings/warning';
import type { Context } from '../../context';
import { requireDispatcher } from '../auth/permissions';
import { getObject } from '../objects/service';
import { findSeenPeopleNear, findWarningsAbout } from './queries';

function statusOf(warning: ServerWarning | undefined, isInZone: boolean): ReachStatus {
  // A zone can grow over someone whose position is too old to warn them by.
  if (!warning || (isInZone && warning.level !== 'zone')) return 'not_reached';
  if (warning.acknowledgedAt) return 'acknowledged';
  return warning.isDelivered ? 'delivered' : 'not_reached';
}

/** Someone in range who may not see the hazard is never warned, so they count as not reached. */
export async function listReach(
  { db, clock }: Context,
  user: User,
  hazardId: string,
  { cursor = '', limit }: ListQuery,
): Promise<List<PersonInRange>> {
  const hazard = await getObject(db, user, hazardId);
  requireDispatcher(user);
  if (!isLiveHazard(hazard, clock.now().getTime())) return toList([], limit);

  const warnings = await findWarningsAbout(db, [hazardId]);
  const warningOf = new Map(warnings.map((warning) => [warning.userId, warning]));
  const people = (await findSeenPeopleNear(db, user, hazardId)).flatMap((person) => {
    const { id, displayName, departmentId, lat, lng, recordedAt } = person;
    const { distanceM } = nearestTo(person, hazard.geometry);
    if (id <= cursor || distanceM > rangeOf(hazard, person.alertRadiusM)) return [];
    const isInZone = distanceM <= hazard.hazardRadiusM;
    const status = statusOf(warningOf.get(id), isInZone);
    return { id, displayName, departmentId, lat, lng, recordedAt, distanceM, isInZone, status };
  });
  return toList(people, limit);
}
