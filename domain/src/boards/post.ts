import { z } from 'zod';
import { canDispatch, type Viewer } from '../accounts/roles';
import type { StaffUser } from '../accounts/user';
import {
  buildReadership,
  bylineOf,
  bylineSchema,
  needsPartners,
  pickedDepartmentsSchema,
  readershipSchema,
  type Byline,
} from '../conversations/readership';
import { seqSchema } from '../conversations/readMark';
import { idSchema, instantSchema, notesSchema, titleSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import type { RecordKind } from '../sync/feed';

export const boardScopeSchema = z.enum(['internal', 'cross_agency', 'public']);
export type BoardScope = z.infer<typeof boardScopeSchema>;

const entrySchema = bylineSchema.extend({
  id: idSchema,
  scope: boardScopeSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});

export const postSchema = entrySchema.extend({
  ...readershipSchema.shape,
  /** Only a reply has one. */
  parentId: z.null(),
  pinned: z.boolean(),
  replyCount: z.int(),
  /** The post is number 1, and each reply takes the next number. */
  lastSeq: seqSchema,
  /** When it was posted or last replied to. */
  activeAt: instantSchema,
  /** Quiet for so long that phones no longer keep it. */
  archived: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** Its scope and title are those of its post. */
export const replySchema = entrySchema.extend({ parentId: idSchema });
export type Reply = z.infer<typeof replySchema>;

export const newReplySchema = z.object({
  id: idSchema.optional(),
  body: notesSchema.min(1, 'Write a message.'),
});
export type NewReply = z.infer<typeof newReplySchema>;

export const newPostSchema = newReplySchema
  .extend({ scope: boardScopeSchema, departmentIds: pickedDepartmentsSchema, title: titleSchema })
  .superRefine(needsPartners);
export type NewPost = z.infer<typeof newPostSchema>;

export const postChangeSchema = postSchema.pick({ pinned: true });

export const postQuerySchema = listQuerySchema.extend({
  scope: boardScopeSchema.optional(),
  archived: z.stringbool().optional(),
});
export type PostQuery = z.infer<typeof postQuerySchema>;

export const postRecords: RecordKind<Post> = { name: 'post' };
export const replyRecords: RecordKind<Reply> = { name: 'reply' };

interface Origin {
  id: string;
  author: StaffUser;
  now: Date;
}

export function buildPost(input: NewPost, { id, author, now }: Origin): Post {
  return {
    id,
    scope: input.scope,
    title: input.title,
    body: input.body,
    parentId: null,
    ...buildReadership(input, author),
    ...bylineOf(author),
    pinned: false,
    replyCount: 0,
    lastSeq: 1,
    createdAt: now.toISOString(),
    activeAt: now.toISOString(),
    archived: false,
  };
}

export function buildReply(
  { id: parentId, scope, title }: Post,
  body: string,
  { id, author, now }: Origin,
): Reply {
  return { id, parentId, scope, title, body, ...bylineOf(author), createdAt: now.toISOString() };
}

export function mayPin(viewer: Viewer, post: Post): boolean {
  return canDispatch(viewer) && viewer.departmentId === post.ownerDeptId;
}

/** Its author may, and so may the admins of the author's department and of the post's. */
export function mayRemove(viewer: Viewer, post: Post, entry: Byline): boolean {
  if (viewer.role === 'resident') return false;
  const isInCharge = [post.ownerDeptId, entry.authorDeptId].includes(viewer.departmentId ?? '');
  return viewer.id === entry.authorId || (viewer.role === 'admin' && isInCharge);
}
