import type { User } from '@muster/domain/accounts/user';
import {
  buildReply,
  replyRecords,
  type NewReply,
  type Post,
  type Reply,
} from '@muster/domain/boards/post';
import { toList, type List, type ListQuery } from '@muster/domain/input/list';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { idTaken, notFound } from '../../refusals';
import { recordAudit } from '../audit/record';
import { requireStaff } from '../auth/permissions';
import { unpublish } from '../feed/publish';
import { asSeenBy, getPost, lockAsReader, markPost, requireRemover } from './posts';
import {
  deleteReply,
  findAllReplies,
  findReplies,
  findReply,
  insertReply,
  updatePost,
} from './queries';
import { publishPost } from './store';

export async function listReplies(
  db: Queryable,
  user: User,
  postId: string,
  query: ListQuery,
): Promise<List<Reply>> {
  const post = await getPost(db, user, postId);
  const replies = await findReplies(db, postId, query);
  const seen = replies.map((reply) => asSeenBy(user, post, reply));
  return toList(seen, query.limit);
}

function withReply(post: Post, reply: Reply): Post {
  return {
    ...post,
    replyCount: post.replyCount + 1,
    lastSeq: post.lastSeq + 1,
    activeAt: reply.createdAt,
    archived: false,
  };
}

export async function createReply(
  tx: Transaction,
  user: User,
  parentId: string,
  { id = randomUUID(), body }: NewReply,
): Promise<Reply> {
  const before = await lockAsReader(tx, user, parentId);
  const origin = { id, author: requireStaff(user), now: tx.now };
  const reply = await insertReply(tx, buildReply(before, body, origin));
  if (!reply) {
    const earlier = await findReply(tx, id);
    if (earlier?.authorId !== user.id || earlier.parentId !== parentId) throw idTaken();
    return earlier;
  }

  const after = withReply(before, reply);
  await updatePost(tx, after);
  await publishPost(tx, after, before.archived ? await findAllReplies(tx, parentId) : [reply]);
  await markPost(tx, user, parentId, after.lastSeq);
  return reply;
}

export async function removeReply(tx: Transaction, user: User, id: string): Promise<void> {
  const reply = await findReply(tx, id);
  if (!reply) throw notFound('post');
  const before = await lockAsReader(tx, user, reply.parentId);
  requireRemover(user, before, reply);
  if (!(await deleteReply(tx, id))) return;
  await recordAudit(tx, {
    departmentId: before.ownerDeptId,
    action: 'reply_deleted',
    actorId: user.id,
    subject: before.title,
  });

  const after = { ...before, replyCount: before.replyCount - 1 };
  await updatePost(tx, after);
  await unpublish(tx, replyRecords, [id]);
  if (!after.archived) await publishPost(tx, after, []);
}
