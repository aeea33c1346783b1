import type { MapAdapter } from '@/device/map/types';
import { PreviewMapSource } from './PreviewMapSource';
import { PreviewMapView } from './PreviewMapView';

export const previewMap: MapAdapter = {
  isAvailable: true,
  View: PreviewMapView,
  Source: PreviewMapSource,
};
