import { buildObject } from '@muster/domain/objects/editing';
import { randomUUID } from 'node:crypto';
import { addObjects } from '../../src/modules/objects/store';
import { aHydrant } from '../support/world';

export function addManyHydrants(world, count) {
  const origin = { type: world.types.hydrant, author: world.fireAdmin, now: new Date() };
  const objects = Array.from({ length: count }, () =>
    buildObject(aHydrant(world), { ...origin, id: randomUUID() }),
  );
  return world.server.context.db.transaction((tx) => addObjects(tx, null, objects));
}
