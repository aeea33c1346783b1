import type { User } from '@muster/domain/accounts/user';
import {
  buildPost,
  mayPin,
  mayRemove,
  type NewPost,
  type Post,
  type PostQuery,
} from '@muster/domain/boards/post';
import { mayRead, viewsWithin, type Byline } from '@muster/domain/conversations/readership';
import type { ReadMark } from '@muster/domain/conversations/readMark';
import { toList, type List } from '@muster/domain/input/list';
import { audiencesOf, pickView } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, notFound } from '../../refusals';
import { recordAudit } from '../audit/record';
import { requireStaff } from '../auth/permissions';
import { checkPartners } from '../conversations/partners';
import { saveReadMark } from '../conversations/readMarks';
import { deletePost, findPost, findPostsOf, insertPost, lockPost } from './queries';
import { publishPost, revisePost, takeOffPhones } from './store';

/** A post, or one of its replies, as the user may see it. */
export function asSeenBy<Entry extends Byline>(user: User, post: Post, entry: Entry): Entry {
  const seen = pickView(viewsWithin(post, entry), audiencesOf(user));
  if (!seen) throw notFound('post');
  return seen;
}

export function requireRemover(user: User, post: Post, entry: Byline): void {
  if (!mayRemove(user, post, entry)) throw forbidden('Only its author or an admin can remove it.');
}

export async function lockAsReader(tx: Transaction, user: User, id: string): Promise<Post> {
  const post = await lockPost(tx, id);
  if (!post || !mayRead(user, post)) throw notFound('post');
  return post;
}

export async function getPost(db: Queryable, user: User, id: string): Promise<Post> {
  const post = await findPost(db, id);
  if (!post) throw notFound('post');
  return asSeenBy(user, post, post);
}

export async function listPosts(db: Queryable, user: User, query: PostQuery): Promise<List<Post>> {
  const posts = await findPostsOf(db, user, query);
  const seen = posts.map((post) => asSeenBy(user, post, post));
  return toList(seen, query.limit);
}

export async function markPost(
  tx: Transaction,
  user: User,
  id: string,
  readSeq: number,
): Promise<ReadMark> {
  const { lastSeq, archived } = await getPost(tx, user, id);
  return saveReadMark(tx, user.id, { id, lastSeq, isOnPhones: !archived }, { readSeq });
}

export async function createPost(tx: Transaction, user: User, input: NewPost): Promise<Post> {
  const author = requireStaff(user);
  const post = buildPost(input, { id: input.id ?? randomUUID(), author, now: tx.now });
  await checkPartners(tx, post);

  if (!(await insertPost(tx, post))) {
    const earlier = await findPost(tx, post.id);
    if (earlier?.authorId !== user.id) throw idTaken();
    return asSeenBy(user, earlier, earlier);
  }
  await publishPost(tx, post, []);
  await markPost(tx, user, post.id, post.lastSeq);
  return post;
}

export async function pinPost(
  tx: Transaction,
  user: User,
  id: string,
  pinned: boolean,
): Promise<Post> {
  const before = await lockAsReader(tx, user, id);
  if (!mayPin(user, before)) {
    throw forbidden('Only the posting department’s dispatchers and admins can pin it.');
  }
  const after = { ...before, pinned, archived: false };
  await revisePost(tx, after);
  return after;
}

export async function removePost(tx: Transaction, user: User, id: string): Promise<void> {
  const post = await lockAsReader(tx, user, id);
  requireRemover(user, post, post);
  await takeOffPhones(tx, id);
  await deletePost(tx, id);
  await recordAudit(tx, {
    departmentId: post.ownerDeptId,
    action: 'deleted',
    actorId: user.id,
    subject: post.title,
  });
}
