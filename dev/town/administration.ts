import { toLatLng } from '@muster/domain/geometry/distance';
import { DAY_MS } from '@muster/domain/time';
import type { Transaction } from '@muster/server/database/transaction';
import { acceptAgreement, proposeAgreement } from '@muster/server/modules/agreements/service';
import { requireStaff } from '@muster/server/modules/auth/permissions';
import { createJoinCode } from '@muster/server/modules/joinCodes/service';
import { changeOrganization } from '@muster/server/modules/organizations/service';
import { atBlock } from './grid';
import type { Scene } from './scene';

export async function seedAdministration(tx: Transaction, { people }: Scene): Promise<void> {
  const { fireAdmin, policeAdmin, sheriffAdmin } = people;

  const homeView = { ...toLatLng(atBlock(-0.5, 0)), zoom: 14.3 };
  await changeOrganization(tx, fireAdmin, { homeView });
  await changeOrganization(tx, sheriffAdmin, { homeView });

  for (const admin of Object.values(people).filter(({ role }) => role === 'admin')) {
    await createJoinCode(tx, admin, { role: 'responder', days: 30 });
  }

  const { id } = await proposeAgreement(tx, sheriffAdmin, {
    partnerDeptId: requireStaff(policeAdmin).departmentId,
  });
  await acceptAgreement(tx, policeAdmin, id);
  await proposeAgreement(tx, sheriffAdmin, {
    partnerDeptId: requireStaff(fireAdmin).departmentId,
    expiresAt: new Date(tx.now.getTime() + 180 * DAY_MS).toISOString(),
  });
}
