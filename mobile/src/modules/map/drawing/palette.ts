import { darkColors, lightColors } from '@/styles/theme/colors';

/** Symbols keep their colours on every base map, so that they always mean the same. */
export const palette = {
  white: lightColors.onColor,
  ink: lightColors.text,
  night: darkColors.ground,
  hazard: lightColors.alarm,
  zone: '#E5372C',
  cluster: lightColors.action,
  selected: lightColors.accent,
  unsent: '#F5A800',
  me: '#1283DA',
  unknownType: lightColors.muted,
} as const;

/** Mapbox's own styles use this stack, so it is in the phone's cache when the network is gone. */
export const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
