import type { Agreement, NewAgreement } from '@muster/domain/organizations/agreement';
import type { World } from './world';

export function proposeToSheriff(
  world: World,
  changes: Partial<NewAgreement> = {},
): Promise<Agreement> {
  const partnerDeptId = world.sheriffAdmin.departmentId;
  return world.fireAdmin.post('/agreements', { partnerDeptId, ...changes });
}

/** An active agreement between the city's Fire and the county's Sheriff. */
export async function agreeWithSheriff(
  world: World,
  changes: Partial<NewAgreement> = {},
): Promise<Agreement> {
  const { id } = await proposeToSheriff(world, changes);
  return world.sheriffAdmin.post(`/agreements/${id}/accept`);
}
