import type { Viewer } from '@muster/domain/accounts/roles';
import type { Post, PostQuery, Reply } from '@muster/domain/boards/post';
import { readersOf } from '@muster/domain/conversations/readership';
import type { ListQuery } from '@muster/domain/input/list';
import { audiencesOf } from '@muster/domain/sync/audience';
import sql, { empty, type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { requireCursorRow } from '../../database/paging';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';
import type { Parting } from '../agreements/partners';
import { sharedUnder } from '../conversations/partners';

const savedColumns = sql`
  id, scope, org_id, owner_dept_id, department_ids, author_id, author_name, author_dept_id, title,
  body, pinned, reply_count, last_seq, created_at, active_at, archived`;
const postColumns = sql`${savedColumns}, null as parent_id`;
const replyColumns = sql`
  id, parent_id, scope, title, author_id, author_name, author_dept_id, body, created_at`;

function rowOf(post: Post): Sql {
  const json = toJsonRows([{ ...post, readers: readersOf(post) }]);
  return sql`select ${savedColumns}, readers from json_populate_recordset(null::posts, ${json})`;
}

export function findPost(db: Queryable, id: string): Promise<Post | undefined> {
  return db.first(sql`select ${postColumns} from posts where id = ${id}`);
}

export function lockPost(tx: Transaction, id: string): Promise<Post | undefined> {
  return tx.first(sql`select ${postColumns} from posts where id = ${id} for update`);
}

export function lockPostsSharedUnder(tx: Transaction, parting: Parting): Promise<Post[]> {
  return tx.all(sql`
    select ${postColumns} from posts where ${sharedUnder(parting)} order by id for update`);
}

export function lockPostsQuietSince(tx: Transaction, since: Date): Promise<Post[]> {
  return tx.all(sql`
    select ${postColumns} from posts where not archived and not pinned and active_at < ${since}
    order by id for update`);
}

export function findPostsOf(db: Queryable, viewer: Viewer, query: PostQuery): Promise<Post[]> {
  const listing = {
    table: sql`posts`,
    columns: postColumns,
    keys: ['active_at', 'id'],
    isReadable: sql`readers && ${audiencesOf(viewer)}`,
    filters: { scope: query.scope, archived: query.archived },
  };
  return readablePage(db, listing, query);
}

/** False when the id is taken. */
export async function insertPost(tx: Transaction, post: Post): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into posts (${savedColumns}, readers) ${rowOf(post)} on conflict do nothing returning id`);
  return inserted !== undefined;
}

export function updatePost(tx: Transaction, post: Post): Promise<void> {
  return tx.run(sql`
    update posts set (${savedColumns}, readers) = (${rowOf(post)}) where id = ${post.id}`);
}

export function deletePost(tx: Transaction, id: string): Promise<void> {
  return tx.run(sql`delete from posts where id = ${id}`);
}

export function findReply(db: Queryable, id: string): Promise<Reply | undefined> {
  return db.first(sql`select ${replyColumns} from replies where id = ${id}`);
}

export function findAllReplies(db: Queryable, postId: string): Promise<Reply[]> {
  return db.all(sql`select ${replyColumns} from replies where parent_id = ${postId}`);
}

export async function findReplies(
  db: Queryable,
  postId: string,
  query: ListQuery,
): Promise<Reply[]> {
  await requireCursorRow(db, query, sql`replies`, sql`parent_id = ${postId}`);

  const { cursor, limit } = query;
  const newer = sql`and (created_at, id) > (select created_at, id from replies where id = ${cursor})`;
  return db.all(sql`
    select ${replyColumns} from replies where parent_id = ${postId} ${cursor ? newer : empty}
    order by created_at, id limit ${limit + 1}`);
}

/** Undefined when the id is taken. */
export function insertReply(tx: Transaction, reply: Reply): Promise<Reply | undefined> {
  return tx.first(sql`
    insert into replies (${replyColumns})
    select ${replyColumns} from json_populate_recordset(null::replies, ${toJsonRows([reply])})
    on conflict do nothing returning ${replyColumns}`);
}

export function deleteReply(tx: Transaction, id: string): Promise<Reply | undefined> {
  return tx.first(sql`delete from replies where id = ${id} returning ${replyColumns}`);
}
