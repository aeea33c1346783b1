import { audiencesOf } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { findRecipients } from '../../src/modules/accounts/recipients';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const idsOf = (users) => users.map(({ id }) => id).sort();

test('an audience’s recipients are exactly the users who hold it', async () => {
  const { db } = world.server.context;
  const users = await db.all(sql`select * from users`);

  for (const name of new Set(users.flatMap(audiencesOf))) {
    const holders = users.filter((user) => audiencesOf(user).includes(name));
    expect(idsOf(await findRecipients(db, [name])), name).toEqual(idsOf(holders));
  }
});
