import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { geometryOf, type Sketch } from '@muster/domain/geometry/sketch';
import type { FeatureCollection } from 'geojson';
import type { MapLayer } from '@/device/map/types';
import { collection, feature } from './geoJson';
import { IS_AREA, ROUND_LINE } from './objects';
import { palette } from './palette';

export function sketchFeatures(sketch: Sketch, heldIndex: number | null): FeatureCollection {
  const shape = geometryOf(sketch) ?? geometryOf({ ...sketch, kind: 'line' });
  const corners = sketch.corners.map((coordinates, index) =>
    feature({ type: 'Point', coordinates }, { isHeld: index === heldIndex }),
  );
  return collection(shape ? [feature(shape), ...corners] : corners);
}

const isHeld: ExpressionSpecification = ['==', ['get', 'isHeld'], true];

export const sketchLayers: MapLayer[] = [
  { type: 'fill', filter: IS_AREA, paint: { 'fill-color': palette.selected, 'fill-opacity': 0.3 } },
  { type: 'line', layout: ROUND_LINE, paint: { 'line-color': palette.white, 'line-width': 6 } },
  { type: 'line', layout: ROUND_LINE, paint: { 'line-color': palette.cluster, 'line-width': 3 } },
  {
    type: 'circle',
    filter: ['has', 'isHeld'],
    paint: {
      'circle-radius': ['case', isHeld, 12, 7],
      'circle-color': ['case', isHeld, palette.selected, palette.white],
      'circle-stroke-color': palette.cluster,
      'circle-stroke-width': 3,
    },
  },
];
