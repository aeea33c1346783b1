import type { MapObject } from '@muster/domain/objects/mapObject';

/** An object is drawn only while every layer that it belongs to is on. */
export function isHiddenBy(hidden: readonly string[], object: MapObject): boolean {
  return hidden.some((layer) => {
    if (layer === 'hazards') return object.isHazard;
    return layer === object.typeId || layer === object.ownerDeptId || layer === object.connectorId;
  });
}
