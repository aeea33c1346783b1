import type { Viewer } from '@muster/domain/accounts/roles';
import type { Channel, ChannelQuery } from '@muster/domain/chat/channel';
import { readersOf } from '@muster/domain/conversations/readership';
import { audience, audiencesOf } from '@muster/domain/sync/audience';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';
import type { Parting } from '../agreements/partners';
import { sharedUnder } from '../conversations/partners';

const plainColumns = sql`
  id, name, scope, org_id, owner_dept_id, department_ids, dispatcher_ids, created_by, created_at,
  closed`;
// The driver reads a thousand members far faster as JSON than as an array.
const columns = sql`${plainColumns}, to_json(member_ids) as member_ids`;
const savedColumns = sql`${plainColumns}, member_ids, readers`;

function rowOf(channel: Channel): Sql {
  const json = toJsonRows([{ ...channel, readers: readersOf(channel) }]);
  return sql`select ${savedColumns} from json_populate_recordset(null::channels, ${json})`;
}

export function findChannel(db: Queryable, id: string): Promise<Channel | undefined> {
  return db.first(sql`select ${columns} from channels where id = ${id}`);
}

export function lockChannel(tx: Transaction, id: string): Promise<Channel | undefined> {
  return tx.first(sql`select ${columns} from channels where id = ${id} for no key update`);
}

export function lockGroupsSharedUnder(tx: Transaction, parting: Parting): Promise<Channel[]> {
  return tx.all(sql`
    select ${columns} from channels where ${sharedUnder(parting)} order by id for no key update`);
}

export function lockClosedChannelsOf(tx: Transaction, memberId: string): Promise<Channel[]> {
  return tx.all(sql`
    select ${columns} from channels where closed and readers && ${[audience.user(memberId)]}
    order by id for no key update`);
}

export function lockChannelsWithCards(tx: Transaction, objectIds: string[]): Promise<Channel[]> {
  return tx.all(sql`
    select ${columns} from channels
    where not closed and id in (select channel_id from messages where object_id = any(${objectIds}))
    order by id for no key update`);
}

export function findChannelsOf(
  db: Queryable,
  viewer: Viewer,
  query: ChannelQuery,
): Promise<Channel[]> {
  const listing = {
    table: sql`channels`,
    columns,
    keys: ['created_at', 'id'],
    isReadable: sql`readers && ${audiencesOf(viewer)}`,
    filters: { closed: query.closed },
  };
  return readablePage(db, listing, query);
}

/** False when the id is taken. */
export async function insertChannel(tx: Transaction, channel: Channel): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into channels (${savedColumns}) ${rowOf(channel)}
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

export function updateChannel(tx: Transaction, channel: Channel): Promise<void> {
  return tx.run(sql`
    update channels set (${savedColumns}) = (${rowOf(channel)}) where id = ${channel.id}`);
}
