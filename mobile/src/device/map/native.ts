import { MapboxSource } from './MapboxSource';
import { MapboxView } from './MapboxView';
import type { MapAdapter } from './types';

export const nativeMap: MapAdapter = {
  isAvailable: !!process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  View: MapboxView,
  Source: MapboxSource,
};
