import { useLayoutEffect } from 'react';
import type { Tone } from '@/device/webrtc/types';
import { useServices } from '@/hooks/useServices';

export function useTone(tone: Tone, isWanted: boolean): void {
  const { webrtc } = useServices().device;
  // The ringtone must let go of the audio session before an accepted call takes it.
  useLayoutEffect(() => (isWanted ? webrtc.ring(tone) : undefined), [webrtc, tone, isWanted]);
}
