import { objectRecords } from '@muster/domain/objects/mapObject';
import { MINUTE_MS } from '@muster/domain/time';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { isNewsTo, withServerWarning } from '@muster/domain/warnings/merge';
import { warningRecords } from '@muster/domain/warnings/warning';
import { serverNow } from '@/services/serverTime';
import type { Services } from '@/services/services';
import { myWarningOf, saveWarnings, type HazardWarning } from './myWarnings';
import { warningReporter } from './reporter';
import { soundWarnings } from './sounding';
import { trail } from './trail';

/** Sounds what only the server noticed, and reports back wherever the server is behind. */
export function compareWithServer(services: Services): void {
  const { records } = services;
  const now = Date.now();
  // The server goes by the last position that it got, so a phone with a fresh fix knows better.
  const knowsBetter = trail(services).latestWithin(MINUTE_MS) !== null;
  const news: HazardWarning[] = [];
  const behindIds: string[] = [];

  for (const theirs of records.all(warningRecords)) {
    const hazard = records.get(objectRecords, theirs.hazardId);
    const mine = myWarningOf(services, theirs.hazardId);
    const warning = withServerWarning(mine, theirs, now);
    if (!warning || !hazard || !isLiveHazard(hazard, serverNow(services))) continue;

    const isNews = isNewsTo(mine, theirs, now);
    if (isNews && knowsBetter) continue;
    if (isNews) news.push({ hazard, warning });
    else if (warning.acknowledgedAt !== mine?.acknowledgedAt) saveWarnings(services, [warning]);

    const lacksAcknowledgement = warning.acknowledgedAt && !theirs.acknowledgedAt;
    if (!theirs.isDelivered || lacksAcknowledgement) behindIds.push(hazard.id);
  }
  void soundWarnings(services, news);
  warningReporter(services).add(behindIds);
}
