import { toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import type { NewObject, WholeObject } from '@muster/domain/objects/mapObject';
import { atBlock, BLOCK_M } from '../town/grid';
import { sharedWith } from '../town/sharing';
import type { World } from './world';

export { sharedWith };

/** So many metres east and north of the town's centre, where built objects lie by default. */
export function metresAway(east: number, north: number = 0): LatLng {
  return toLatLng(atBlock(east / BLOCK_M, north / BLOCK_M));
}

export function pointAt(place: LatLng): Geometry {
  return { type: 'Point', coordinates: toPosition(place) };
}

export function aHydrant(world: World, changes: Partial<NewObject> = {}): NewObject {
  return {
    typeId: world.types.hydrant.id,
    title: 'Hydrant H-1',
    geometry: pointAt(metresAway(0)),
    visibility: 'department',
    ...changes,
  };
}

/** Seen by Fire only, unless told otherwise. */
export function addHydrant(world: World, changes: Partial<NewObject> = {}): Promise<WholeObject> {
  return world.fireDispatch.post('/objects', aHydrant(world, changes));
}

/** Fire's hazard with a 300 m zone, shared with Police and Utilities unless told otherwise. */
export function addGasLeak(world: World, changes: Partial<NewObject> = {}): Promise<WholeObject> {
  return world.fireDispatch.post('/objects', {
    typeId: world.types.gasLeak.id,
    title: 'Gas main strike',
    geometry: pointAt(metresAway(0)),
    ...sharedWith(world.policeAdmin, world.utilitiesAdmin),
    ...changes,
  });
}
