import type { NewPublicAlert, PublicAlert } from '@muster/domain/alerts/publicAlert';
import type { NewReport, Report } from '@muster/domain/reports/report';
import { HOUR_MS } from '@muster/domain/time';
import { area } from '../town/shapes';
import { metresAway } from './builders';
import type { World } from './world';

/** The resident's report to Utilities, at the town's centre. */
export function reportWire(world: World, changes: Partial<NewReport> = {}): Promise<Report> {
  const typeId = world.types.downedWire.id;
  return world.resident.post('/reports', { typeId, ...metresAway(0), ...changes });
}

/** For an hour, about an area that starts two blocks east of the town's centre. */
export function alertResidents(
  world: World,
  changes: Partial<NewPublicAlert> = {},
): Promise<PublicAlert> {
  return world.utilitiesDispatch.post('/public-alerts', {
    title: 'Boil tap water',
    message: 'Boil it for one minute.',
    area: area(2, -2, 6, 2),
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    ...changes,
  });
}
