import { randomUUID } from 'node:crypto';
import { createCaller } from '../../../../dev/testing/caller';
import { changeUser, findOrCreateUser } from '../../../src/modules/accounts/service';
import { startSession } from '../../../src/modules/auth/sessions';
import { addDepartment } from '../../../src/modules/organizations/service';

/** In the text of every record that only Fire may see. */
export const SECRET = 'confidential';

/** A new account with a member's rights, so that no call uses up or changes another's caller. */
export function someoneLike({ server, db }, { role, departmentId, orgId }, name = 'outsider') {
  return db.transaction(async (tx) => {
    const { id } = await findOrCreateUser(tx, `${name}-${randomUUID()}@cedarbend.test`);
    const account = { role, departmentId, orgId, displayName: name, isNamed: true };
    const user = await changeUser(tx, id, account);
    return createCaller(server.url, user, await startSession(tx, id, name));
  });
}

/**
 * What a row of the table builds its records with, as a new admin of Fire.
 * The id of each goes into the stage's `secrets`.
 */
export async function createScene(stage) {
  const { server, db, secrets } = stage;

  function keep(record) {
    if (record.id) secrets.add(record.id);
    return record;
  }

  const admin = keep(await someoneLike(stage, server.fireAdmin, SECRET));

  async function addPartnerAdmin() {
    const name = randomUUID();
    const department = { organization: name, kind: 'county', name: 'Rescue', discipline: 'fire' };
    const added = await db.transaction((tx) =>
      addDepartment(tx, { ...department, admin: `${name}@elkfalls.test` }),
    );
    return someoneLike(stage, added.admin);
  }

  return {
    ...stage,
    admin,
    types: server.types,
    keep,
    add: async (path, body?) => keep(await admin.post(path, body)).id,
    addResponder: async () => keep(await someoneLike(stage, server.engine4, SECRET)),
    addResident: async () => keep(await someoneLike(stage, server.resident, SECRET)),
    addPartnerAdmin,
  };
}

/** An example that only names a record which `add` makes, and sends this body. */
export function about(add, body?) {
  return async (fire) => ({ params: { id: await add(fire) }, body });
}

export function sending(body) {
  return () => ({ body });
}
