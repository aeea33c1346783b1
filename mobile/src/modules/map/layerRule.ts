import type { MapObject } from '@muster/domain/objects/mapObject';
import { sensorOf } from '@muster/domain/sensors/sensor';

/** An object is drawn only while every layer that it belongs to is on. */
export function isHiddenBy(hidden: readonly string[], object: MapObject): boolean {
  return hidden.some((layer) => {
    if (layer === 'hazards') return object.isHazard;
    if (layer === 'sensors') return sensorOf(object) !== null;
    return layer === object.typeId || layer === object.ownerDeptId || layer === object.connectorId;
  });
}
