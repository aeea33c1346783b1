import { toLatLng } from '@muster/domain/geometry/distance';
import type { Fix } from '@muster/domain/geometry/fix';
import { MOVING_UPLOAD_MS } from '@muster/domain/positions/uploadRule';
import { MINUTE_MS } from '@muster/domain/time';
import type { App, Context } from '@muster/server/context';
import type { Transaction } from '@muster/server/database/transaction';
import { whileRunning } from '@muster/server/lifecycle';
import { changeUser } from '@muster/server/modules/accounts/service';
import { reportPositions } from '@muster/server/modules/positions/service';
import sql from 'sql-template-tag';
import { demoAccounts, type AccountKey } from './accounts';
import { atBlock } from './grid';
import type { Scene } from './scene';

interface Whereabouts {
  who: AccountKey;
  block: [east: number, north: number];
  heading?: number;
  minutesAgo?: number;
}

const UNITS: Whereabouts[] = [
  { who: 'engine4', block: [-1.7, 1.6] },
  { who: 'ladder2', block: [1, -3.4], heading: 0 },
  { who: 'patrol12', block: [-3.6, 0] },
  { who: 'patrol7', block: [-2, -5.3], minutesAgo: 7 },
  { who: 'gasCrew2', block: [2.6, -1.4] },
  { who: 'streetCrew1', block: [-8.4, -4], heading: 270 },
];

const BEAT_BLOCKS = 2;
const BEAT_MS = 4 * MINUTE_MS;

/** A unit with a heading drives up and down its street. The others stay where they are. */
function fixOf({ block, heading, minutesAgo = 0 }: Whereabouts, now: Date, drivenMs = 0): Fix {
  const [east, north] = block;
  const recordedAt = new Date(now.getTime() - minutesAgo * MINUTE_MS).toISOString();
  const parked = { ...toLatLng(atBlock(east, north)), accuracyM: 6, heading: null, recordedAt };
  if (heading === undefined) return parked;

  const phase = (2 * Math.PI * drivenMs) / BEAT_MS;
  const ahead = BEAT_BLOCKS * Math.sin(phase);
  const angle = (heading * Math.PI) / 180;
  return {
    ...parked,
    ...toLatLng(atBlock(east + ahead * Math.sin(angle), north + ahead * Math.cos(angle))),
    heading: Math.cos(phase) >= 0 ? heading : (heading + 180) % 360,
  };
}

export async function seedPositions(tx: Transaction, { people }: Scene): Promise<void> {
  for (const unit of UNITS) {
    const { id } = await changeUser(tx, people[unit.who].id, { shareLocation: true });
    await reportPositions(tx, [{ userId: id, fix: fixOf(unit, tx.now) }]);
  }
}

async function reportForAbsentUnits(tx: Transaction): Promise<void> {
  const absent = await tx.all<{ id: string; email: string }>(sql`
    select id, email from users
    where id not in (select user_id from sessions where ended_at is null)`);
  const sent = UNITS.flatMap((unit) => {
    const user = absent.find(({ email }) => email === demoAccounts[unit.who].email);
    if (!user || unit.minutesAgo) return [];
    return { userId: user.id, fix: fixOf(unit, tx.now, tx.now.getTime()) };
  });
  await reportPositions(tx, sent);
}

/** Stands in for the phones of the units that nobody has signed in as, until the server closes. */
export function keepUnitsReporting(app: App, { db, log }: Context): void {
  whileRunning(app, () => {
    const timer = setInterval(() => {
      db.transaction(reportForAbsentUnits).catch((error: unknown) => log.warn(error));
    }, MOVING_UPLOAD_MS);
    return () => clearInterval(timer);
  });
}
