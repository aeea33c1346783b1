import { aboutObject } from '@muster/domain/alerts/subject';
import { applyChange } from '@muster/domain/objects/editing';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import { audience } from '@muster/domain/sync/audience';
import { CLEARED, isLiveHazard } from '@muster/domain/warnings/hazard';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { findRecipients } from '../accounts/recipients';
import { raiseAlerts, type NewAlert } from '../alerts/service';
import { reviseObjects, type Revision } from '../objects/store';
import { lockHazardsExpiredBy } from './hazardQueries';
import { scheduleSecondLook, warnBystanders } from './lookout';
import { findWarningsAbout, type WarningRow } from './queries';
import { removeWarnings } from './store';
import { allClearText } from './wording';

export const expireHazardsJob: Job<{ instant: string }> = { name: 'expire_hazards' };

/** A job for an expiry that has since been moved finds nothing to do. */
async function scheduleExpiries(tx: Transaction, hazards: WholeObject[]): Promise<void> {
  for (const instant of new Set(hazards.flatMap(({ hazardExpiresAt }) => hazardExpiresAt ?? []))) {
    const key = `expire hazards at ${instant}`;
    await enqueue(tx, expireHazardsJob, { instant }, { runAt: new Date(instant), key });
  }
}

/** Goes by the job's instant, as this process's clock may be behind the one that timed the job. */
export async function expireHazards(tx: Transaction, instant: string): Promise<void> {
  const revisions = (await lockHazardsExpiredBy(tx, instant)).map((before) => ({
    before,
    after: applyChange(before, CLEARED, tx.now),
  }));
  if (revisions.length > 0) await reviseObjects(tx, null, revisions);
}

function allClear(object: WholeObject, userId: string): NewAlert {
  const to = [audience.user(userId)];
  return { ...aboutObject(object), kind: 'hazard', to, text: allClearText(object.title) };
}

/** Ends the warnings of hazards that are over, with an all-clear, or out of sight, without one. */
async function endWarnings(tx: Transaction, revisions: Revision[]): Promise<void> {
  const objects = new Map(
    revisions.flatMap(({ before, after }) => (before ? [[before.id, after]] : [])),
  );
  const warnings = await findWarningsAbout(tx, [...objects.keys()]);
  if (warnings.length === 0) return;
  const warned = warnings.map(({ userId }) => audience.user(userId));
  const users = new Map((await findRecipients(tx, warned)).map((user) => [user.id, user]));

  const ended: WarningRow[] = [];
  const allClears: NewAlert[] = [];
  for (const warning of warnings) {
    const object = objects.get(warning.hazardId);
    const user = users.get(warning.userId);
    const isSeen = object && user && objectAsSeenBy(user, object);
    if (isSeen && isLiveHazard(object, tx.now.getTime())) continue;
    ended.push(warning);
    if (isSeen) allClears.push(allClear(object, user.id));
  }
  await removeWarnings(tx, ended);
  await raiseAlerts(tx, allClears);
}

export async function followHazards(tx: Transaction, revisions: Revision[]): Promise<void> {
  const ofHazards = revisions.filter(({ before, after }) => before?.isHazard || after?.isHazard);
  if (ofHazards.length === 0) return;
  const hazards = ofHazards.flatMap(({ after }) => (after?.isHazard ? after : []));
  const hazardIds = hazards.map(({ id }) => id);
  await warnBystanders(tx, hazards);
  await scheduleSecondLook(tx, hazardIds);
  await endWarnings(tx, ofHazards);
  await scheduleExpiries(tx, hazards);
}
