import type { User } from '@muster/domain/accounts/user';
import type { List } from '@muster/domain/input/list';
import { sensorOf, type Reading } from '@muster/domain/sensors/sensor';
import { subHours } from 'date-fns/subHours';
import type { Queryable } from '../../database/database';
import { notFound } from '../../refusals';
import { getObject } from '../objects/service';
import { listExtremesSince } from './queries';

export async function listDayOfReadings(
  db: Queryable,
  user: User,
  objectId: string,
  now: Date,
): Promise<List<Reading>> {
  const object = await getObject(db, user, objectId);
  const { connectorId } = object;
  // A public view has a sensor's props only if its value was ticked.
  const sensor = sensorOf(object);
  if (!sensor || !connectorId) throw notFound('sensor');

  const { metric, unit } = sensor;
  const readings = await listExtremesSince(db, objectId, subHours(now, 24));
  return {
    items: readings.map((each) => ({ ...each, connectorId, metric, unit })),
    nextCursor: null,
  };
}
