import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import { zoneAround } from '@muster/domain/map/zone';
import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { isPastThreshold, sensorOf } from '@muster/domain/sensors/sensor';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import type { Feature } from 'geojson';
import type { MapLayer } from '@/device/map/types';
import { readingLabel } from '@/modules/sensors/readingLabel';
import type { Local } from '@/store/records';
import { feature } from './geoJson';
import { HAZARD_LOOK, labelFor, markerLookOf, type Marker } from './marker';
import { palette } from './palette';

// Buffering a long line is slow, and a record is replaced whenever it changes.
const zones = new WeakMap<MapObject, Geometry>();

export function zoneOf(hazard: MapObject): Geometry {
  const zone = zones.get(hazard) ?? zoneAround(hazard.geometry, hazard.hazardRadiusM);
  zones.set(hazard, zone);
  return zone;
}

/** All the ground that is drawn for an object. */
export function extentOf(object: MapObject, now: number): Geometry {
  return isLiveHazard(object, now) ? zoneOf(object) : object.geometry;
}

export function objectMarker(
  object: Local<MapObject>,
  { lat, lng }: LatLng,
  type: ObjectType | undefined,
): Marker {
  const sensor = sensorOf(object);
  const { icon, color } = markerLookOf(type);
  const isAlarming = sensor && isPastThreshold(sensor);
  return {
    id: object.id,
    lat,
    lng,
    title: object.title,
    icon,
    color: isAlarming ? palette.hazard : color,
    label: sensor ? readingLabel(sensor) : undefined,
    isUnsent: object.pendingLocal,
  };
}

export function hazardMarker(hazard: Local<MapObject>, place: LatLng): Marker {
  const marker = objectMarker(hazard, place, undefined);
  return { ...marker, ...HAZARD_LOOK, label: labelFor(hazard.title) };
}

export function shapeFeature(
  object: MapObject,
  type: ObjectType | undefined,
  isSelected: boolean,
): Feature {
  const { color } = markerLookOf(type);
  return feature(object.geometry, { id: object.id, color, isSelected });
}

/** Without this, a fill layer also closes lines and fills them. */
export const IS_AREA: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Polygon', 'MultiPolygon'],
  true,
  false,
];
export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const isSelected: ExpressionSpecification = ['==', ['get', 'isSelected'], true];

export const shapeLayers: MapLayer[] = [
  { type: 'fill', filter: IS_AREA, paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.2 } },
  {
    type: 'line',
    layout: ROUND_LINE,
    paint: {
      'line-color': ['case', isSelected, palette.selected, palette.white],
      'line-width': ['case', isSelected, 10, 5],
    },
  },
  { type: 'line', layout: ROUND_LINE, paint: { 'line-color': ['get', 'color'], 'line-width': 3 } },
];

export const zoneLayers: MapLayer[] = [
  { type: 'fill', filter: IS_AREA, paint: { 'fill-color': palette.zone, 'fill-opacity': 0.16 } },
  {
    type: 'line',
    paint: { 'line-color': palette.zone, 'line-width': 2, 'line-dasharray': [3, 2] },
  },
];
