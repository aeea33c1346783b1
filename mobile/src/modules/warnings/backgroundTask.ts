import type { Fix } from '@muster/domain/geometry/fix';
import { i18n } from '@/configs/translations';
import { announceAlerts } from '@/modules/alerts/announcer';
import { emergencyCaller } from '@/modules/emergency/caller';
import { positionUploader } from '@/modules/positions/uploader';
import { currentUser } from '@/services/profile';
import type { Services } from '@/services/services';
import { loadFirstScreen } from '@/services/startApp';
import { hazardRefresh } from './hazardRefresh';
import { lookout } from './lookout';
import { warningReporter } from './reporter';
import { stopTrackingAtSignOut } from './tracking';

/** Warnings go first, so that the server does not push what the phone has already sounded. */
async function tellServer(services: Services, fix: Fix | undefined): Promise<void> {
  await warningReporter(services).send();
  if (fix) await positionUploader(services).offer(fix);
}

async function handleFixes(services: Services, fixes: Fix[]): Promise<void> {
  // Of the map's objects, this loads only the hazards.
  await loadFirstScreen(services);
  const user = currentUser(services);
  if (!user) return services.device.tracking.stop();
  if (i18n.language !== user.language) await i18n.changeLanguage(user.language);
  stopTrackingAtSignOut(services);
  announceAlerts(services);

  const watch = lookout(services);
  for (const fix of fixes) await watch.see(fix);
  const newest = fixes.at(-1);
  await Promise.all([
    newest && emergencyCaller(services).offer(newest),
    tellServer(services, newest),
    hazardRefresh(services).runIfDue(),
  ]);
  // A hazard that has just come in may have sounded.
  await warningReporter(services).send();
}

/** Warns a phone that is locked, or that the system started with no screen. */
export function defineWarningTask(services: Services): void {
  const { tracking, reportError } = services.device;
  tracking.defineTask((fixes) => handleFixes(services, fixes).catch(reportError));
}
