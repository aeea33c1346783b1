import type { WebrtcAdapter } from '@/device/webrtc/types';

export const previewWebrtc: WebrtcAdapter = {};
