import type { PastCall } from '@muster/domain/calls/call';
import { SECOND_MS } from '@muster/domain/time';
import { PhoneIcon, VideoCameraIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';

export const CALL_ICONS = { audio: PhoneIcon, video: VideoCameraIcon };

/** "12:05" */
export function formatElapsed(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function describePastCall({ kind, durationMs }: PastCall): string {
  return t(durationMs === null ? `calls.missed.${kind}` : `calls.over.${kind}`);
}
