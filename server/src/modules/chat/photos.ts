import type { User } from '@muster/domain/accounts/user';
import { photoPathOf, type Message } from '@muster/domain/chat/message';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { notFound } from '../../refusals';
import { getChannel } from './channels';
import { sendMessage, type Sent } from './messages';

type Address = Pick<Message, 'id' | 'channelId'>;

export async function sendPhoto(
  tx: Transaction,
  user: User,
  address: Address,
  content: Buffer,
): Promise<Sent> {
  const draft = { ...address, text: '', attachmentUrl: photoPathOf(address) };
  const sent = await sendMessage(tx, user, draft);
  await tx.run(sql`
    insert into message_photos (message_id, content) values (${address.id}, ${content})
    on conflict do nothing`);
  return sent;
}

export async function getPhoto(db: Queryable, user: User, address: Address): Promise<Buffer> {
  const channel = await getChannel(db, user, address.channelId);
  const photo = await db.first<{ content: Buffer }>(sql`
    select content from message_photos join messages on messages.id = message_id
    where message_id = ${address.id} and channel_id = ${channel.id}`);
  if (!photo) throw notFound('photo');
  return photo.content;
}
