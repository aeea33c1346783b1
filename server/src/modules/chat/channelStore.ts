import { channelRecords, type Channel } from '@muster/domain/chat/channel';
import { KEPT_MESSAGES, messageRecords } from '@muster/domain/chat/message';
import { readersOf } from '@muster/domain/conversations/readership';
import type { Department } from '@muster/domain/organizations/department';
import type { Transaction } from '../../database/transaction';
import type { Happening } from '../../reactions';
import { dropReadMarks } from '../conversations/readMarks';
import { publish, publishTo, unpublish } from '../feed/publish';
import { insertChannel, updateChannel } from './channelQueries';
import { findMessages } from './messageQueries';
import { viewsOfMessages } from './messageViews';

// Every write to channels comes through this file. The caller has checked that it is allowed.

export const channelChanged: Happening<Channel> = { name: 'channel changed' };

/** False when the id is taken. */
export async function addChannel(tx: Transaction, channel: Channel): Promise<boolean> {
  const isNew = await insertChannel(tx, channel);
  if (isNew) await publishTo(tx, channelRecords, channel, readersOf(channel));
  return isNew;
}

export async function addDepartmentChannel(
  tx: Transaction,
  { id, name, orgId }: Department,
): Promise<void> {
  await addChannel(tx, {
    id,
    name,
    scope: 'department',
    orgId,
    ownerDeptId: id,
    departmentIds: [id],
    memberIds: [],
    createdBy: null,
    createdAt: tx.now.toISOString(),
    closed: false,
  });
}

/** Hands a channel and its latest messages to those who may read them now, and to nobody else. */
export async function publishChannel(tx: Transaction, channel: Channel): Promise<void> {
  const kept = await findMessages(tx, channel.id, { limit: KEPT_MESSAGES });
  await publishTo(tx, channelRecords, channel, readersOf(channel));
  await publish(tx, messageRecords, await viewsOfMessages(tx, channel, kept));
}

async function takeOffPhones(tx: Transaction, channelId: string): Promise<void> {
  const kept = await findMessages(tx, channelId, { limit: KEPT_MESSAGES });
  const keptIds = kept.map(({ id }) => id);
  await unpublish(tx, channelRecords, [channelId]);
  await unpublish(tx, messageRecords, keptIds);
  await dropReadMarks(tx, channelId);
}

export async function reviseChannel(tx: Transaction, channel: Channel): Promise<void> {
  await updateChannel(tx, channel);
  await (channel.closed ? takeOffPhones(tx, channel.id) : publishChannel(tx, channel));
  await tx.announce(channelChanged, channel);
}
