import type { WebrtcAdapter } from '@/device/webrtc/types';

export type TestWebrtc = WebrtcAdapter;

export function createTestWebrtc(): TestWebrtc {
  return {};
}
