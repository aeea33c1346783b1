import { toLatLng } from '@muster/domain/geometry/distance';
import type { Transaction } from '@muster/server/database/transaction';
import { decideReport } from '@muster/server/modules/reports/decisions';
import { createReport } from '@muster/server/modules/reports/service';
import { atBlock } from './grid';
import type { Scene } from './scene';

/** The demo resident's reports: one fixed, one verified and one new. */
export async function seedReports(tx: Transaction, { people, types }: Scene): Promise<void> {
  const { resident, worksDispatch } = people;

  const fixed = await createReport(tx, resident, {
    typeId: types.pothole.id,
    notes: 'In the crosswalk, by the bus stop.',
    ...toLatLng(atBlock(6, -3)),
  });
  await decideReport(tx, worksDispatch, fixed.id, { action: 'verify' });
  await decideReport(tx, worksDispatch, fixed.id, { action: 'mark_fixed' });

  const verified = await createReport(tx, resident, {
    typeId: types.fallenTree.id,
    notes: 'A large limb is blocking the sidewalk.',
    ...toLatLng(atBlock(-4, 4.4)),
  });
  await decideReport(tx, worksDispatch, verified.id, { action: 'verify' });

  await createReport(tx, resident, {
    typeId: types.pothole.id,
    notes: 'Deep enough to catch a bicycle wheel.',
    ...toLatLng(atBlock(1.5, -3)),
  });
}
