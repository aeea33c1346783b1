import type { Cluster } from '@muster/domain/map/culling';
import type { Feature } from 'geojson';
import type { MapLayer } from '@/device/map/types';
import { formatNumber } from '@/utils/formatNumber';
import { feature, pointAt } from './geoJson';
import { LABEL_FONT, palette } from './palette';

function abbreviated(count: number): string {
  if (count < 1000) return String(count);
  return `${formatNumber(count / 1000, count < 9950 ? 1 : 0)}k`;
}

export function clusterFeature(cluster: Cluster, index: number): Feature {
  const { count } = cluster;
  return feature(pointAt(cluster), {
    index,
    count,
    label: abbreviated(count),
    radius: Math.min(22, 13 + 3 * Math.log10(count)),
  });
}

export const clusterLayers: MapLayer[] = [
  {
    type: 'circle',
    paint: {
      'circle-radius': ['+', ['get', 'radius'], 7],
      'circle-opacity': 0.25,
      'circle-blur': 0.45,
      'circle-translate': [0, 1.5],
    },
  },
  {
    type: 'circle',
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': palette.white,
      'circle-stroke-color': palette.cluster,
      'circle-stroke-width': 3,
    },
  },
  {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 13,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': palette.ink },
  },
];
