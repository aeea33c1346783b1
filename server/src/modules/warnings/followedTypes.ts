import type { User } from '@muster/domain/accounts/user';
import { aboutObject } from '@muster/domain/alerts/subject';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import { audience, type Audience } from '@muster/domain/sync/audience';
import { HOUR_MS } from '@muster/domain/time';
import { arrivalRecords, arrivesNear, type Arrival } from '@muster/domain/warnings/arrival';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { raiseAlerts, type NewAlert } from '../alerts/service';
import { narrowsAccess } from '../alerts/withdrawal';
import { publish, unpublish, type Publication } from '../feed/publish';
import type { ObjectsChanged } from '../objects/store';
import { findTypesOf } from './hazardQueries';
import { findFollowers, findPresentPeople } from './queries';
import { arrivalText } from './wording';

const NEW_FOR_MS = HOUR_MS;

export const forgetArrivalsJob: Job<{ ids: string[] }> = { name: 'forget_arrivals' };

async function leaveToPhones(tx: Transaction, arrivals: Publication<Arrival>[]): Promise<void> {
  if (arrivals.length === 0) return;
  await publish(tx, arrivalRecords, arrivals);
  const runAt = new Date(tx.now.getTime() + NEW_FOR_MS);
  await enqueue(tx, forgetArrivalsJob, { ids: arrivals.map(({ id }) => id) }, { runAt });
}

function followersOf(object: WholeObject, users: User[]): Audience[] {
  return users
    .filter(
      ({ id, followedTypeIds }) =>
        id !== object.createdBy && followedTypeIds.includes(object.typeId),
    )
    .filter((user) => objectAsSeenBy(user, object))
    .map(({ id }) => audience.user(id));
}

async function tellFollowers(tx: Transaction, objects: WholeObject[]): Promise<void> {
  const followers = await findFollowers(tx, [...new Set(objects.map(({ typeId }) => typeId))]);
  if (followers.length === 0) return;
  const followerIds = followers.map(({ id }) => id);
  const placed = await findPresentPeople(tx, followerIds);
  const placedIds = new Set(placed.map(({ id }) => id));
  const unplaced = followers.filter(({ id }) => !placedIds.has(id));
  const types = await findTypesOf(tx, objects);

  const alerts: NewAlert[] = [];
  const arrivals: Publication<Arrival>[] = [];
  for (const object of objects) {
    const { id, title, geometry } = object;
    const record = { id, title, geometry, typeName: types.get(object.typeId)?.name ?? '' };
    const near = placed.filter((person) => arrivesNear(record, person, person.alertRadiusM));
    const to = followersOf(object, near);
    if (to.length > 0) {
      alerts.push({ ...aboutObject(object), kind: 'notice', to, text: arrivalText(record) });
    }
    const audiences = followersOf(object, unplaced);
    if (audiences.length > 0) arrivals.push({ id, views: [{ audiences, record }] });
  }
  await raiseAlerts(tx, alerts);
  await leaveToPhones(tx, arrivals);
}

export async function followNewObjects(
  tx: Transaction,
  { revisions, quiet }: ObjectsChanged,
): Promise<void> {
  const narrowedIds = revisions.filter(narrowsAccess).flatMap(({ before }) => before?.id ?? []);
  await unpublish(tx, arrivalRecords, narrowedIds);

  // A hazard warns everyone near it, follower or not.
  const added = revisions.flatMap(({ before, after }) =>
    !before && after && !after.isHazard ? after : [],
  );
  if (added.length > 0 && !quiet) await tellFollowers(tx, added);
}
