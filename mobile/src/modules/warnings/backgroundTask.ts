import type { Fix } from '@muster/domain/geometry/fix';
import { announceAlerts } from '@/modules/alerts/announcer';
import { emergencyCaller } from '@/modules/emergency/caller';
import { positionUploader } from '@/modules/positions/uploader';
import { adoptPhoneLanguage } from '@/modules/shell/language';
import { sendQueuedWrites } from '@/services/outboxSender';
import { oncePerApp, type Services } from '@/services/services';
import { loadFirstScreen } from '@/services/startApp';
import { sessionStore } from '@/store/session';
import { refreshHazardsIfDue } from './hazardRefresh';
import { lapseAlarm } from './lapseAlarm';
import { lookout } from './lookout';
import { warningReporter } from './reporter';
import { stopTrackingAtSignOut } from './tracking';

/** Work that needs the server. A run has no fix when the phone has lost its position. */
type Errand = (services: Services, fix: Fix | undefined) => Promise<void>;

const sendEmergency: Errand = (services, fix) => {
  const caller = emergencyCaller(services);
  return fix ? caller.offer(fix) : caller.sendNews();
};

// Warnings go first, so that the server does not push what the phone has already sounded.
const tellServer: Errand = async (services, fix) => {
  await warningReporter(services).send();
  if (fix) await positionUploader(services).offer(fix);
};

const fetchHazards: Errand = async (services) => {
  await refreshHazardsIfDue(services);
  // A hazard that has just come in may have sounded.
  await warningReporter(services).send();
};

// A hazard marked offline warns nobody else until it is sent, so it cannot wait for the app to open.
const sendUnsentWork: Errand = (services) =>
  sendQueuedWrites(services, () => {
    const { user, isExpired } = services.stores.get(sessionStore).getState();
    return user !== null && !isExpired && !services.sync.isRunning;
  });

const errandsUnderWay = oncePerApp(() => new Set<Errand>());

/** On a weak signal a call outlasts many fixes, whose runs must not pile up behind it. */
async function runUnlessUnderWay(services: Services, errand: Errand, fix?: Fix): Promise<void> {
  const underWay = errandsUnderWay(services);
  if (underWay.has(errand)) return;
  underWay.add(errand);
  await errand(services, fix).finally(() => underWay.delete(errand));
}

async function handleFixes(
  services: Services,
  fixes: Fix[],
  onChecked?: () => void,
): Promise<void> {
  // Of the map's objects, this loads only the hazards.
  await loadFirstScreen(services);
  if (!services.account.user) return services.device.tracking.stop();
  adoptPhoneLanguage(services.device);
  stopTrackingAtSignOut(services);
  announceAlerts(services);

  const watch = lookout(services);
  for (const fix of fixes) await watch.see(fix);
  const newest = fixes.at(-1);
  if (newest) await lapseAlarm(services).putOff();
  onChecked?.();

  const errands = [sendEmergency, tellServer, fetchHazards, sendUnsentWork];
  await Promise.all(errands.map((errand) => runUnlessUnderWay(services, errand, newest)));
}

/** Warns a phone that is locked, or that the system started with no screen. */
export function defineWarningTask(services: Services): void {
  const { tracking, reportError } = services.device;
  tracking.defineTask((fixes, onChecked) =>
    handleFixes(services, fixes, onChecked).catch(reportError),
  );
}
