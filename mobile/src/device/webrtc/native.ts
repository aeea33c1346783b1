import type { WebrtcAdapter } from './types';

export const nativeWebrtc: WebrtcAdapter = {};
