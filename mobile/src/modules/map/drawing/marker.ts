import type { LatLng } from '@muster/domain/geometry/schema';
import { nearestBuiltInIcon } from '@muster/domain/objectTypes/icons';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Feature } from 'geojson';
import { feature, pointAt } from './geoJson';
import { palette } from './palette';
import { isUploadedIcon } from './uploadedIcons';

export interface Marker extends LatLng {
  id: string;
  /** Its name in the list of markers that share a spot. */
  title: string;
  /** From `markerLookOf`, or `person`, `hazard` (a diamond) or `incident` (a square). */
  icon: string;
  color: string;
  /** Written under it. */
  label?: string;
  isSelected?: boolean;
  isUnsent?: boolean;
  isFaded?: boolean;
  /** Degrees from north, shown by an arrow. */
  heading?: number | null;
}

export type MarkerLook = Pick<Marker, 'icon' | 'color'>;

export type TypeLook = Pick<ObjectType, 'iconKey' | 'color'>;

export const HAZARD_LOOK: MarkerLook = { icon: 'hazard', color: palette.hazard };
export const PIN_LOOK: MarkerLook = { icon: 'map-pin', color: palette.cluster };

/** Whatever name a type gives its icon, its objects never pass for a hazard, an incident or a person. */
export function markerLookOf(type: TypeLook | undefined): MarkerLook {
  if (!type) return { icon: 'map-pin', color: palette.unknownType };
  const { iconKey, color } = type;
  return { icon: isUploadedIcon(iconKey) ? iconKey : nearestBuiltInIcon(iconKey), color };
}

/** A base map has images of its own, some with names such as `hospital`. */
export function imageName(icon: string): string {
  return `muster-${icon}`;
}

/** An uploaded icon has its own colours, so it lies on white and the ring takes the type's. */
function faceOf({ icon, color }: Marker): object {
  return isUploadedIcon(icon)
    ? { image: imageName('disc'), fill: palette.white, edge: color, upload: imageName(icon) }
    : { image: imageName(icon), fill: color, edge: palette.white };
}

const LONGEST_LABEL = 36;

/** A whole long title would hide the streets around its marker. */
export function labelFor(title: string): string {
  const letters = [...title];
  if (letters.length <= LONGEST_LABEL) return title;
  return `${letters.slice(0, LONGEST_LABEL).join('').trimEnd()}…`;
}

export function markerFeature(marker: Marker, order: number): Feature {
  const { id, title, icon, label, heading, isSelected, isUnsent, isFaded } = marker;
  return feature(pointAt(marker), {
    ...faceOf(marker),
    id,
    title,
    icon,
    order,
    isSelected: !!isSelected,
    isUnsent: !!isUnsent,
    isFaded: !!isFaded,
    ...(!!label && { label }),
    ...(typeof heading === 'number' && { heading }),
  });
}
