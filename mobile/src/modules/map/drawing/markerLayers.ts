import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapLayer } from '@/device/map/types';
import { imageName, type Marker } from './marker';
import { LABEL_FONT, palette } from './palette';

/** Scales a length of the standard marker. */
type Scale = (length: number) => ExpressionSpecification;

const SELECTED_SIZE = 1.3;
const RECEDED_SIZE = 0.6;
const RING_SIZE = 1.25;
const LABELS_FROM_ZOOM = 13;
const FADED_OPACITY = 0.55;

const is = (flag: keyof Marker): ExpressionSpecification => ['==', ['get', flag], true];

const steady: Scale = (length) => ['case', is('isSelected'), length * SELECTED_SIZE, length];
const receding: Scale = (length) => {
  const stops = [14.5, length * RECEDED_SIZE, 16, length] as const;
  return ['interpolate', ['linear'], ['zoom'], ...stops];
};

const opacity: ExpressionSpecification = ['case', is('isFaded'), FADED_OPACITY, 1];
const ALWAYS_DRAWN = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

function shadow(scaled: Scale): MapLayer {
  return {
    type: 'circle',
    filter: ['!', is('isFaded')],
    paint: {
      'circle-radius': scaled(22),
      'circle-opacity': 0.3,
      'circle-blur': 0.45,
      'circle-translate': [0, 1.5],
    },
  };
}

function ring(scaled: Scale): MapLayer {
  const color: ExpressionSpecification = ['case', is('isUnsent'), palette.unsent, palette.selected];
  return {
    type: 'symbol',
    filter: ['any', is('isSelected'), is('isUnsent')],
    layout: { ...ALWAYS_DRAWN, 'icon-image': ['get', 'image'], 'icon-size': scaled(RING_SIZE) },
    paint: { 'icon-color': color, 'icon-halo-color': color, 'icon-halo-width': scaled(3) },
  };
}

function headingArrow(scaled: Scale): MapLayer {
  return {
    type: 'symbol',
    filter: ['has', 'heading'],
    layout: {
      ...ALWAYS_DRAWN,
      'icon-image': imageName('heading'),
      'icon-size': scaled(1),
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
}

function face(scaled: Scale): MapLayer {
  return {
    type: 'symbol',
    layout: {
      ...ALWAYS_DRAWN,
      'icon-image': ['get', 'image'],
      'icon-size': scaled(1),
      // With a key each, markers are drawn one by one. Otherwise all halos go under all fills.
      'symbol-sort-key': ['get', 'order'],
    },
    paint: {
      'icon-color': ['get', 'fill'],
      'icon-halo-color': ['get', 'edge'],
      'icon-halo-width': scaled(2.5),
      'icon-opacity': opacity,
    },
  };
}

function uploadedIcon(scaled: Scale): MapLayer {
  return {
    type: 'symbol',
    filter: ['has', 'upload'],
    layout: {
      'icon-image': ['get', 'upload'],
      'icon-size': scaled(1),
      // Of icons that would overlap, only that of the marker on top is drawn.
      'symbol-sort-key': ['-', 0, ['get', 'order']],
    },
    paint: { 'icon-opacity': opacity },
  };
}

function label(color: string, halo: string, minzoom: number): MapLayer {
  return {
    type: 'symbol',
    minzoom,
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

/** Draws the features that `markerFeature` makes. */
export function markerLayers(look: {
  isDark: boolean;
  recedes?: boolean;
  labelsFromAfar?: boolean;
}): MapLayer[] {
  const scale = look.recedes ? receding : steady;
  const minzoom = look.labelsFromAfar ? 0 : LABELS_FROM_ZOOM;
  return [
    ...[shadow, ring, headingArrow, face, uploadedIcon].map((layerAt) => layerAt(scale)),
    look.isDark
      ? label(palette.white, palette.night, minzoom)
      : label(palette.ink, palette.white, minzoom),
  ];
}
