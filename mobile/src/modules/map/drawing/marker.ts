import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Feature } from 'geojson';
import type { MapLayer } from '@/device/map/types';
import { feature, pointAt } from './geoJson';
import { MARKER_ASSETS } from './markerAssets';
import { LABEL_FONT, palette } from './palette';
import { isUploadedIcon } from './uploadedIcons';

export interface Marker extends LatLng {
  id: string;
  /** Its name in the list of markers that share a spot. */
  title: string;
  /** A type's `iconKey`, or `person`, `hazard` (a diamond) or `incident` (a square). */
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

const SELECTED_SIZE = 1.3;
const FADED_OPACITY = 0.55;
const RING_SIZE = 1.25;

/** A base map has images of its own, some with names such as `hospital`. */
export function imageName(icon: string): string {
  return `muster-${icon}`;
}

/** An uploaded icon has its own colours, so it lies on white and the ring takes the type's. */
function faceOf({ icon, color }: Marker): object {
  if (Object.hasOwn(MARKER_ASSETS, icon)) {
    return { image: imageName(icon), fill: color, edge: palette.white };
  }
  if (isUploadedIcon(icon)) {
    return { image: imageName('disc'), fill: palette.white, edge: color, upload: imageName(icon) };
  }
  return { image: imageName('map-pin'), fill: color, edge: palette.white };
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

const is = (flag: keyof Marker): ExpressionSpecification => ['==', ['get', flag], true];
const size: ExpressionSpecification = ['case', is('isSelected'), SELECTED_SIZE, 1];
const opacity: ExpressionSpecification = ['case', is('isFaded'), FADED_OPACITY, 1];
const ringColor: ExpressionSpecification = [
  'case',
  is('isUnsent'),
  palette.unsent,
  palette.selected,
];
const ALWAYS_DRAWN = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

const shadow: MapLayer = {
  type: 'circle',
  filter: ['!', is('isFaded')],
  paint: {
    'circle-radius': ['*', size, 22],
    'circle-opacity': 0.3,
    'circle-blur': 0.45,
    'circle-translate': [0, 1.5],
  },
};

const headingArrow: MapLayer = {
  type: 'symbol',
  filter: ['has', 'heading'],
  layout: {
    ...ALWAYS_DRAWN,
    'icon-image': imageName('heading'),
    'icon-size': size,
    'icon-offset': [0, -22],
    'icon-rotate': ['get', 'heading'],
  },
  paint: {
    'icon-color': ['get', 'fill'],
    'icon-halo-color': palette.white,
    'icon-halo-width': 1.5,
    'icon-opacity': opacity,
  },
};

const ring: MapLayer = {
  type: 'symbol',
  filter: ['any', is('isSelected'), is('isUnsent')],
  layout: { ...ALWAYS_DRAWN, 'icon-image': ['get', 'image'], 'icon-size': ['*', size, RING_SIZE] },
  paint: { 'icon-color': ringColor, 'icon-halo-color': ringColor, 'icon-halo-width': 3 },
};

const face: MapLayer = {
  type: 'symbol',
  layout: {
    ...ALWAYS_DRAWN,
    'icon-image': ['get', 'image'],
    'icon-size': size,
    // With a key each, markers are drawn one by one. Otherwise all halos go under all fills.
    'symbol-sort-key': ['get', 'order'],
  },
  paint: {
    'icon-color': ['get', 'fill'],
    'icon-halo-color': ['get', 'edge'],
    'icon-halo-width': ['*', size, 2.5],
    'icon-opacity': opacity,
  },
};

const uploadedIcon: MapLayer = {
  type: 'symbol',
  filter: ['has', 'upload'],
  // Of icons that would overlap, only that of the marker on top is drawn.
  layout: {
    'icon-image': ['get', 'upload'],
    'icon-size': size,
    'symbol-sort-key': ['-', 0, ['get', 'order']],
  },
  paint: { 'icon-opacity': opacity },
};

function label(color: string, halo: string): MapLayer {
  return {
    type: 'symbol',
    filter: ['has', 'label'],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': ['case', is('isSelected'), ['literal', [0, 2.8]], ['literal', [0, 1.9]]],
      'text-max-width': 12,
    },
    paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.5 },
  };
}

const symbols = [shadow, ring, headingArrow, face, uploadedIcon];

export const markerLayers = {
  onLight: [...symbols, label(palette.ink, palette.white)],
  onDark: [...symbols, label(palette.white, palette.night)],
};
