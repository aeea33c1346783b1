import type { CompassAdapter } from '@/device/compass/types';

export const previewCompass: CompassAdapter = {};
