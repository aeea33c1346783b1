import type { User } from '@muster/domain/accounts/user';
import { ALERT_LIFE_MS } from '@muster/domain/alerts/alert';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { supersedes, withReport } from '@muster/domain/warnings/merge';
import type { WarningReport } from '@muster/domain/warnings/warning';
import { clamp } from 'date-fns/clamp';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { forbidden, notFound } from '../../refusals';
import { lockUser } from '../accounts/queries';
import { hasLeft, type UserRevision } from '../accounts/service';
import { markRead, raiseAlerts } from '../alerts/service';
import { holdObjects } from './hazardQueries';
import { findWarning, findWarningsBefore, findWarningsOf, type WarningRow } from './queries';
import { alertsFor, removeWarnings, storeWarnings } from './store';

export const warningAcknowledged: Happening<{ user: User; objectId: string; doneAt: string }> = {
  name: 'warning acknowledged',
};

function oldestKept(now: Date): Date {
  return new Date(now.getTime() - ALERT_LIFE_MS);
}

/** A phone's clock may be wrong, and a warning dated in the future would silence those after it. */
function withPossibleTimes(report: WarningReport, now: Date): WarningReport {
  const possible = (instant: string): string =>
    clamp(instant, { start: oldestKept(now), end: now }).toISOString();
  return {
    ...report,
    firedAt: possible(report.firedAt),
    soundedAt: possible(report.soundedAt),
    acknowledgedAt: report.acknowledgedAt && possible(report.acknowledgedAt),
  };
}

/** Notes that a phone has sounded a warning, and whether its user has acknowledged it. */
export async function reportWarning(
  tx: Transaction,
  userId: string,
  hazardId: string,
  input: WarningReport,
): Promise<void> {
  const [hazard] = await holdObjects(tx, [hazardId]);
  const user = await lockUser(tx, userId);
  if (!hazard || !objectAsSeenBy(user, hazard)) throw notFound('hazard');
  if (!user.shareLocation) throw forbidden('Location sharing is off.');
  if (!isLiveHazard(hazard, tx.now.getTime())) return;

  const report = withPossibleTimes(input, tx.now);
  const held = await findWarning(tx, userId, hazardId);
  const before = held && !supersedes(report, held) ? held : undefined;
  const warning: WarningRow = before
    ? { ...withReport(before, report), userId }
    : { ...report, id: randomUUID(), userId, hazardId, isDelivered: true };
  await storeWarnings(tx, [warning]);

  if (warning.level !== before?.level) {
    await raiseAlerts(tx, await alertsFor(tx, [{ hazard, warning }]), { push: false });
  }
  const doneAt = warning.acknowledgedAt;
  if (doneAt && doneAt !== before?.acknowledgedAt) {
    await markRead(tx, user, { alertIds: [warning.id] });
    await tx.announce(warningAcknowledged, { user, objectId: hazardId, doneAt });
  }
}

/** A member who leaves their department may no longer see the hazards that they were warned of. */
export async function forgetLeaversWarnings(
  tx: Transaction,
  revision: UserRevision,
): Promise<void> {
  if (!hasLeft(revision)) return;
  await removeWarnings(tx, await findWarningsOf(tx, [revision.after.id]));
}

export async function pruneWarnings(tx: Transaction): Promise<void> {
  await removeWarnings(tx, await findWarningsBefore(tx, oldestKept(tx.now)));
}
