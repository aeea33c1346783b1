import type { Transaction } from '@muster/server/database/transaction';
import { createPost, pinPost } from '@muster/server/modules/boards/posts';
import { createReply } from '@muster/server/modules/boards/replies';
import { departmentIdsOf } from './chat';
import { minutesAgo, type Scene } from './scene';

async function seedStaffBoards(tx: Transaction, { people }: Scene): Promise<void> {
  const { fireAdmin, policeAdmin, worksAdmin, utilitiesDispatch } = people;
  const radios = await createPost(minutesAgo(tx, 4400), fireAdmin, {
    scope: 'internal',
    departmentIds: [],
    title: 'Radio channels for mutual aid',
    body: 'Use Tac 3 with the county and Tac 4 with Utilities. Command stays on Fire 1.',
  });
  await pinPost(tx, fireAdmin, radios.id, true);
  await createPost(minutesAgo(tx, 200), people.ladder2, {
    scope: 'internal',
    departmentIds: [],
    title: 'Thermal camera out for repair',
    body: 'Ours is away until Friday. The spare from Station 2 is in the officer’s compartment.',
  });
  await createPost(minutesAgo(tx, 1600), policeAdmin, {
    scope: 'internal',
    departmentIds: [],
    title: 'School zone patrols',
    body: 'Cover Cedar Bend Elementary from 7:30 to 8:15 for the rest of the month.',
  });

  const flushing = await createPost(minutesAgo(tx, 320), utilitiesDispatch, {
    scope: 'cross_agency',
    departmentIds: departmentIdsOf(fireAdmin, policeAdmin, worksAdmin),
    title: 'Low water pressure north of Market Street',
    body: 'We flush the mains on Tuesday from 9:00 to 14:00. Expect about half the usual flow at hydrants.',
  });
  await createReply(minutesAgo(tx, 290), people.fireDispatch, flushing.id, {
    body: 'We will add a tanker to first alarms there. Can you stop if we have a fire?',
  });
  await createReply(minutesAgo(tx, 275), utilitiesDispatch, flushing.id, {
    body: 'Yes. Tell us, and pressure is back within five minutes.',
  });
}

async function seedPublicBoard(tx: Transaction, { people }: Scene): Promise<void> {
  const parking = await createPost(minutesAgo(tx, 2900), people.worksDispatch, {
    scope: 'public',
    departmentIds: [],
    title: 'Winter parking rules',
    body: 'After two inches of snow, keep cars off Market, Mill and Bridge Streets so that plows can pass.',
  });
  await pinPost(tx, people.worksDispatch, parking.id, true);
  await createPost(minutesAgo(tx, 400), people.fireAdmin, {
    scope: 'public',
    departmentIds: [],
    title: 'Free smoke alarms on Saturday',
    body: 'Pick one up at our stand at the farmers’ market. We can also fit it for you.',
  });
}

export async function seedBoards(tx: Transaction, scene: Scene): Promise<void> {
  await seedStaffBoards(tx, scene);
  await seedPublicBoard(tx, scene);
}
