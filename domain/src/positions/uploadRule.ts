import { metresBetween } from '../geometry/distance';
import type { Fix } from '../geometry/fix';
import { MINUTE_MS, SECOND_MS } from '../time';

export const MOVING_UPLOAD_MS = 5 * SECOND_MS;
const STILL_UPLOAD_MS = MINUTE_MS;
// A phone that lies still wanders by a few metres.
const JITTER_M = 10;

/** At most every 5 seconds while moving, and every 60 when still. */
export function isUploadDue(lastSent: Fix | null, fix: Fix): boolean {
  if (!lastSent) return true;
  // Either way round, so that one wrongly dated fix does not hold back the rest.
  const apartMs = Math.abs(Date.parse(fix.recordedAt) - Date.parse(lastSent.recordedAt));
  const hasMoved = metresBetween(lastSent, fix) > JITTER_M;
  return apartMs >= (hasMoved ? MOVING_UPLOAD_MS : STILL_UPLOAD_MS);
}
