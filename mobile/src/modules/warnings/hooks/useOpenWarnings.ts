import { objectRecords } from '@muster/domain/objects/mapObject';
import { MINUTE_MS } from '@muster/domain/time';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { QUIET_MS, type Warning } from '@muster/domain/warnings/warning';
import { useNow } from '@/hooks/useNow';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { useHazards } from '@/modules/map/hooks/useHazards';
import type { HazardWarning } from '../myWarnings';
import { warningsStore } from '../stores';

// A drive across town must not pile up the hazards that it left behind. They stay in the feed.
const SHOWN_AFTER_LEAVING_MS = 5 * MINUTE_MS;

function isOpen({ acknowledgedAt, whereabouts, soundedAt }: Warning, now: number): boolean {
  const shownForMs = whereabouts === 'away' ? SHOWN_AFTER_LEAVING_MS : QUIET_MS;
  return acknowledgedAt === null && now - Date.parse(soundedAt) < shownForMs;
}

/** The warnings that wait for the user's acknowledgement. */
export function useOpenWarnings(): Warning[] {
  const now = useNow();
  return useStored(warningsStore, ({ warnings }) => warnings).filter((each) => isOpen(each, now));
}

export function useWithHazards(warnings: Warning[]): HazardWarning[] {
  const { records } = useServices();
  const now = useServerNow();
  // Renders again when a hazard's title or advice changes.
  useHazards();
  return warnings.flatMap((warning) => {
    const hazard = records.get(objectRecords, warning.hazardId);
    return hazard && isLiveHazard(hazard, now) ? { hazard, warning } : [];
  });
}
