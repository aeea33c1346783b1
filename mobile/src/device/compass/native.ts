import type { CompassAdapter } from './types';

export const nativeCompass: CompassAdapter = {};
