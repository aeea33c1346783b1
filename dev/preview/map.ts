import type { MapAdapter } from '@/device/map/types';

export const previewMap: MapAdapter = {};
