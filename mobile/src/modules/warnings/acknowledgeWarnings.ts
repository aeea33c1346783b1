import { acknowledge } from '@muster/domain/warnings/warning';
import { markRead } from '@/modules/alerts/feed';
import type { Services } from '@/services/services';
import { myWarningOf, saveWarnings, type HazardWarning } from './myWarnings';
import { compareWithServer } from './serverWarnings';

/** Takes the warnings as the user saw them, so one that escalated under their thumb stays open. */
export function acknowledgeWarnings(services: Services, seen: HazardWarning[]): void {
  const { notifications, reportError } = services.device;
  const acknowledged = seen.flatMap(({ warning }) => {
    const current = myWarningOf(services, warning.hazardId);
    return current?.soundedAt === warning.soundedAt ? acknowledge(current, Date.now()) : [];
  });
  const alertIds = acknowledged.map(({ id }) => id);
  saveWarnings(services, acknowledged);
  markRead(services, alertIds);
  for (const { hazardId } of acknowledged) notifications.dismiss(hazardId).catch(reportError);
  compareWithServer(services);
}
