import { toLatLng } from '@muster/domain/geometry/distance';
import { MINUTE_MS } from '@muster/domain/time';
import type { Transaction } from '@muster/server/database/transaction';
import { changeUser } from '@muster/server/modules/accounts/service';
import { reportPositions } from '@muster/server/modules/positions/service';
import type { AccountKey } from './accounts';
import { atBlock } from './grid';
import type { Scene } from './scene';

interface Whereabouts {
  who: AccountKey;
  block: [east: number, north: number];
  heading?: number;
  minutesAgo?: number;
}

const UNITS: Whereabouts[] = [
  { who: 'engine4', block: [-2, -1] },
  { who: 'ladder2', block: [1, -3.4], heading: 0 },
  { who: 'patrol12', block: [-3.6, 0] },
  { who: 'patrol7', block: [-2, -5.3], minutesAgo: 7 },
  { who: 'gasCrew2', block: [3, 0.6], heading: 180 },
  { who: 'streetCrew1', block: [-8.4, -4], heading: 270 },
];

export async function seedPositions(tx: Transaction, { people }: Scene): Promise<void> {
  for (const { who, block, heading = null, minutesAgo = 0 } of UNITS) {
    const userId = people[who].id;
    const recordedAt = new Date(tx.now.getTime() - minutesAgo * MINUTE_MS).toISOString();
    const fix = { ...toLatLng(atBlock(...block)), accuracyM: 6, heading, recordedAt };
    await changeUser(tx, userId, { shareLocation: true });
    await reportPositions(tx, [{ userId, fix }]);
  }
}
