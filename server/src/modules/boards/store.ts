import { postRecords, replyRecords, type Post, type Reply } from '@muster/domain/boards/post';
import { viewsWithin } from '@muster/domain/conversations/readership';
import { DAY_MS } from '@muster/domain/time';
import type { Transaction } from '../../database/transaction';
import type { Parting } from '../agreements/partners';
import { withdrawn } from '../conversations/partners';
import { dropReadMarks } from '../conversations/readMarks';
import { publish, unpublish } from '../feed/publish';
import { findAllReplies, lockPostsQuietSince, lockPostsSharedUnder, updatePost } from './queries';

const KEPT_ON_PHONES_MS = 30 * DAY_MS;

export async function publishPost(tx: Transaction, post: Post, replies: Reply[]): Promise<void> {
  const publications = replies.map((reply) => ({ id: reply.id, views: viewsWithin(post, reply) }));
  await publish(tx, postRecords, [{ id: post.id, views: viewsWithin(post, post) }]);
  await publish(tx, replyRecords, publications);
}

export async function takeOffPhones(tx: Transaction, postId: string): Promise<void> {
  const replyIds = (await findAllReplies(tx, postId)).map(({ id }) => id);
  await unpublish(tx, postRecords, [postId]);
  await unpublish(tx, replyRecords, replyIds);
  await dropReadMarks(tx, postId);
}

/** Saves a change that may move the post, with all of its replies, onto phones or off them. */
export async function revisePost(tx: Transaction, post: Post): Promise<void> {
  await updatePost(tx, post);
  if (post.archived) await takeOffPhones(tx, post.id);
  else await publishPost(tx, post, await findAllReplies(tx, post.id));
}

export async function archiveQuietPosts(tx: Transaction): Promise<void> {
  const posts = await lockPostsQuietSince(tx, new Date(tx.now.getTime() - KEPT_ON_PHONES_MS));
  for (const post of posts) await revisePost(tx, { ...post, archived: true });
}

export async function withdrawPosts(tx: Transaction, parting: Parting): Promise<void> {
  for (const post of await lockPostsSharedUnder(tx, parting)) {
    await revisePost(tx, withdrawn(post, parting));
  }
}
