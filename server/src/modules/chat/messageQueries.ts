import type { Message, MessageQuery } from '@muster/domain/chat/message';
import sql, { empty } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

const savedColumns = sql`
  id, channel_id, seq, author_id, author_name, author_dept_id, text, attachment_url, object_id,
  call, sent_at`;
const columns = sql`${savedColumns}, false as pending_local`;

export function findMessage(db: Queryable, id: string): Promise<Message | undefined> {
  return db.first(sql`select ${columns} from messages where id = ${id}`);
}

export function findMessageAt(
  db: Queryable,
  channelId: string,
  seq: number,
): Promise<Message | undefined> {
  return db.first(
    sql`select ${columns} from messages where channel_id = ${channelId} and seq = ${seq}`,
  );
}

/** Newest first. */
export function findMessages(
  db: Queryable,
  channelId: string,
  { cursor, limit }: MessageQuery,
): Promise<Message[]> {
  return db.all(sql`
    select ${columns} from messages
    where channel_id = ${channelId} ${cursor === undefined ? empty : sql`and seq < ${cursor}`}
    order by seq desc limit ${limit}`);
}

export async function findLastSeq(db: Queryable, channelId: string): Promise<number> {
  const { seq } = await db.one<{ seq: number | null }>(
    sql`select max(seq) as seq from messages where channel_id = ${channelId}`,
  );
  return seq ?? 0;
}

/** Undefined when the id is taken. */
export function insertMessage(tx: Transaction, message: Message): Promise<Message | undefined> {
  return tx.first(sql`
    insert into messages (${savedColumns})
    select ${savedColumns} from json_populate_recordset(null::messages, ${toJsonRows([message])})
    on conflict (id) do nothing returning ${columns}`);
}

export async function findUsersIn(
  db: Queryable,
  userIds: string[],
  departmentIds: string[],
): Promise<string[]> {
  const users = await db.all<{ id: string }>(sql`
    select id from users where id = any(${userIds}) and department_id = any(${departmentIds})
    order by id`);
  return users.map(({ id }) => id);
}
