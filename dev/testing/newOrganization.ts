import type { Caller } from './caller';
import type { World } from './world';

/** The first admin of an organization that the operator has only just added. */
export async function addEmptyOrganization(world: World): Promise<Caller> {
  const email = 'fire-admin@elkfalls.test';
  await world.anonymous.post('/test/add-department', {
    organization: 'Elk Falls',
    kind: 'city',
    name: 'Fire',
    discipline: 'fire',
    admin: email,
  });
  const admin = await world.signIn(email);
  await admin.patch('/me', { displayName: 'Elk Falls admin' });
  return admin;
}
