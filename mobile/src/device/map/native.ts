import type { MapAdapter } from './types';

export const nativeMap: MapAdapter = {};
