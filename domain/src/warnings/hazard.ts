import type { MapObject } from '../objects/mapObject';

/** All that the warning rule needs to know of a hazard. */
export type Hazard = Pick<
  MapObject,
  'id' | 'geometry' | 'isHazard' | 'hazardRadiusM' | 'hazardExpiresAt'
>;

/** The change that ends a hazard. The object stays on the map. */
export const CLEARED = { isHazard: false, hazardExpiresAt: null } as const;

/** Neither cleared nor expired. */
export function isLiveHazard({ isHazard, hazardExpiresAt }: Hazard, now: number): boolean {
  return isHazard && (hazardExpiresAt === null || Date.parse(hazardExpiresAt) > now);
}

export function rangeOf({ hazardRadiusM }: Hazard, alertRadiusM: number): number {
  return Math.max(hazardRadiusM, alertRadiusM);
}
