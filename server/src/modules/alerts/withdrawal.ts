import { viewersOf } from '@muster/domain/objects/visibility';
import { audience, audiencesOf, type Audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { findRecipients } from '../accounts/recipients';
import type { UserRevision } from '../accounts/service';
import type { Revision } from '../objects/store';
import { lockAlertsAbout, lockAlertsFor, type AlertRow, type RefKind } from './queries';
import { storeAlerts } from './store';

function takeFrom(tx: Transaction, alerts: AlertRow[], losers: Audience[]): Promise<void> {
  const lost = new Set(losers);
  const narrowed = alerts.map((alert) => ({
    ...alert,
    audiences: alert.audiences.filter((name) => !lost.has(name)),
  }));
  return storeAlerts(tx, narrowed);
}

function recipientsOf(alerts: AlertRow[]): Audience[] {
  return alerts.flatMap(({ audiences }) => audiences);
}

/** Takes back every alert about these records. */
export async function withdrawAlerts(
  tx: Transaction,
  refKind: RefKind,
  refIds: string[],
): Promise<void> {
  const alerts = await lockAlertsAbout(tx, refKind, refIds);
  await takeFrom(tx, alerts, recipientsOf(alerts));
}

/** Takes the alerts about a record from each audience with a member who is not among its viewers. */
export async function restrictAlerts(
  tx: Transaction,
  refKind: RefKind,
  refId: string,
  viewers: Audience[],
): Promise<void> {
  const alerts = await lockAlertsAbout(tx, refKind, [refId]);
  const memberships = (await findRecipients(tx, recipientsOf(alerts))).map(audiencesOf);
  const maySee = (held: Audience[]): boolean => held.some((name) => viewers.includes(name));
  const ofViewers = new Set([...viewers, ...memberships.filter(maySee).flat()]);
  const ofOthers = new Set(memberships.filter((held) => !maySee(held)).flat());
  const losers = recipientsOf(alerts).filter((name) => ofOthers.has(name) || !ofViewers.has(name));
  await takeFrom(tx, alerts, losers);
}

export function narrowsAccess({ before, after }: Revision): boolean {
  if (!before) return false;
  const viewers = viewersOf(after);
  return viewersOf(before).some((name) => !viewers.includes(name));
}

export async function followObjectAccess(tx: Transaction, revisions: Revision[]): Promise<void> {
  const narrowed = new Map<string, Audience[]>();
  for (const { before, after } of revisions.filter(narrowsAccess)) {
    if (before) narrowed.set(before.id, viewersOf(after));
  }
  if (narrowed.size === 0) return;

  const alerts = await lockAlertsAbout(tx, 'object', [...narrowed.keys()]);
  const alertedIds = new Set(alerts.map(({ refId }) => refId));
  for (const [id, viewers] of narrowed) {
    if (alertedIds.has(id)) await restrictAlerts(tx, 'object', id, viewers);
  }
}

/** What a member was told in person stays behind when they leave their department. */
export async function followMembership(
  tx: Transaction,
  { before, after }: UserRevision,
): Promise<void> {
  if (!before.departmentId || before.departmentId === after.departmentId) return;
  const leaver = audience.user(after.id);
  await takeFrom(tx, await lockAlertsFor(tx, leaver), [leaver]);
}
