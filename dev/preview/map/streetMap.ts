import type { Feature } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { ProviderStyle } from '@/device/map/types';
import { collection, feature } from '@/modules/map/drawing/geoJson';
import { fonts } from '@/styles/theme';
import { avenueName, chanceAt, REACH, riverAt, streetName } from '../../town/grid';
import { area, line } from '../../town/shapes';

type Part = 'ground' | 'building' | 'park' | 'water' | 'road' | 'label';

const COLORS: Record<Part, Record<ProviderStyle, string>> = {
  ground: { street: '#EEF0EA', dark: '#161817', satellite: '#3C4733' },
  building: { street: '#E2E5DC', dark: '#1E211F', satellite: '#6F6C62' },
  park: { street: '#D1E3B8', dark: '#28351F', satellite: '#2E4A24' },
  water: { street: '#C3DAE8', dark: '#1B2E3B', satellite: '#23404A' },
  road: { street: '#FFFFFF', dark: '#2B2E2D', satellite: '#55575A' },
  label: { street: '#5F696C', dark: '#A3AAAC', satellite: '#FFFFFF' },
};

const BLOCKS = Array.from({ length: 2 * REACH + 1 }, (_, index) => index - REACH);

function block(east: number, north: number): Feature[] {
  if (chanceAt(east, north) < 0.05) {
    return [feature(area(east, north, east + 1, north + 1), { part: 'park' })];
  }
  return [east + 0.14, east + 0.53].flatMap((west) =>
    [north + 0.14, north + 0.53].map((south) => {
      const [width, depth] = [
        0.2 + chanceAt(west, south) * 0.14,
        0.2 + chanceAt(south, west) * 0.14,
      ];
      return feature(area(west, south, west + width, south + depth), { part: 'building' });
    }),
  );
}

function roads(at: number): Feature[] {
  const road = { part: 'road', widthM: at % 4 === 0 ? 22 : 12 };
  return [
    feature(line([-REACH, at], [REACH, at]), { ...road, name: streetName(at) }),
    feature(line([at, -REACH], [at, REACH]), { ...road, name: avenueName(at) }),
  ];
}

const riverBends = Array.from({ length: 161 }, (_, step): [number, number] => {
  const east = step / 2 - 40;
  return [east, riverAt(east)];
});
const lots = BLOCKS.slice(0, -1);
const town = collection([
  ...lots.flatMap((east) => lots.flatMap((north) => block(east, north))),
  ...BLOCKS.flatMap(roads),
  feature(line(...riverBends), { part: 'water', widthM: 130 }),
]);

/** The demo town's streets, in place of Mapbox's tiles. */
export function streetMap(style: ProviderStyle): StyleSpecification {
  const color = (part: Part): string => COLORS[part][style];
  const layer = (
    part: Part,
    rest: Record<string, unknown> & { type: string },
  ): LayerSpecification =>
    ({
      id: `base-${part}`,
      source: 'base-town',
      filter: ['==', ['get', 'part'], part],
      ...rest,
    }) as LayerSpecification;
  const filled = (part: Part): LayerSpecification =>
    layer(part, { type: 'fill', paint: { 'fill-color': color(part) } });
  const pixelsAt = (zoom: number): unknown[] => [
    zoom,
    ['*', ['get', 'widthM'], 2 ** (zoom - 15.85)],
  ];
  const width = ['interpolate', ['exponential', 2], ['zoom'], ...pixelsAt(8), ...pixelsAt(20)];
  const stroked = (part: Part): LayerSpecification =>
    layer(part, { type: 'line', paint: { 'line-color': color(part), 'line-width': width } });

  return {
    version: 8,
    sources: { 'base-town': { type: 'geojson', data: town } },
    layers: [
      { id: 'base-ground', type: 'background', paint: { 'background-color': color('ground') } },
      filled('building'),
      filled('park'),
      stroked('water'),
      stroked('road'),
      layer('label', {
        type: 'symbol',
        minzoom: 14,
        filter: ['all', ['has', 'name'], ['>', ['get', 'widthM'], ['step', ['zoom'], 20, 16, 0]]],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 420,
          'text-field': ['get', 'name'],
          'text-font': [fonts.regular],
          'text-size': 11,
        },
        paint: {
          'text-color': color('label'),
          'text-halo-color': color('road'),
          'text-halo-width': 1,
        },
      }),
    ],
  };
}
