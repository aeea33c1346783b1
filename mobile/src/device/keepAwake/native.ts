import type { KeepAwakeAdapter } from './types';

export const nativeKeepAwake: KeepAwakeAdapter = {};
