import type { User } from '@muster/domain/accounts/user';
import type { Transaction } from '@muster/server/database/transaction';
import { createChannel } from '@muster/server/modules/chat/channels';
import { sendMessage } from '@muster/server/modules/chat/messages';
import { GAS_STRIKE_INCIDENT_ID } from './incidents';
import { minutesAgo, type Scene } from './scene';

type Remark = [minutesAgo: number, author: User, text: string, objectId?: string];

export function departmentIdsOf(...people: User[]): string[] {
  return people.flatMap(({ departmentId }) => departmentId ?? []);
}

async function talk(tx: Transaction, channelId: string, remarks: Remark[]): Promise<void> {
  for (const [minutes, author, text, objectId] of remarks) {
    await sendMessage(minutesAgo(tx, minutes), author, { channelId, text, objectId });
  }
}

async function talkInDepartments(tx: Transaction, { people, landmarks }: Scene): Promise<void> {
  const remarks: Remark[] = [
    [1500, people.fireDispatch, 'The key box at the care home has moved.', landmarks.careHome.id],
    [95, people.ladder2, 'Back in service at Station 1.'],
    [140, people.policeDispatch, 'The checkpoint starts at 21:00.', landmarks.checkpoint.id],
    [210, people.worksDispatch, 'The salt delivery is in bay 2.'],
    [180, people.utilitiesDispatch, 'Foundry Street is isolated. Repairs start at noon.'],
  ];
  for (const remark of remarks) {
    const [, author] = remark;
    if (author.departmentId) await talk(tx, author.departmentId, [remark]);
  }
}

export async function seedChat(tx: Transaction, scene: Scene): Promise<void> {
  const { people, landmarks } = scene;
  const { worksDispatch, fireDispatch, policeDispatch } = people;
  await talkInDepartments(tx, scene);
  await talk(tx, GAS_STRIKE_INCIDENT_ID, [
    [12, fireDispatch, 'Utilities and Police are on this incident now.'],
    [5, people.gasCrew2, 'This is the valve we need.', landmarks.valve17.id],
    [3, people.patrol12, 'Mill Street is closed at 3rd.'],
  ]);

  const group = await createChannel(minutesAgo(tx, 75), worksDispatch, {
    name: 'Bridge Street flooding',
    scope: 'cross_agency',
    departmentIds: departmentIdsOf(fireDispatch, policeDispatch),
  });
  await talk(tx, group.id, [
    [70, people.streetCrew1, 'Two feet of water and rising.', landmarks.underpass.id],
    [62, policeDispatch, 'Patrol 7 will hold the west end until barriers arrive.'],
  ]);

  const closures = await createChannel(minutesAgo(tx, 60), worksDispatch, {
    name: 'Road closures',
    scope: 'public',
    departmentIds: [],
  });
  await talk(tx, closures.id, [
    [55, worksDispatch, 'The Bridge Street underpass is closed.', landmarks.underpass.id],
    [8, policeDispatch, 'Mill Street is closed. Please use Walnut Street.'],
  ]);
}
