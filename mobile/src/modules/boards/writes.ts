import type { StaffUser } from '@muster/domain/accounts/user';
import {
  buildPost,
  buildReply,
  postRecords,
  replyRecords,
  type NewPost,
  type Post,
} from '@muster/domain/boards/post';
import { t } from '@/configs/translations';
import { effect, type Write } from '@/store/outbox/write';

export function addPost(id: string, author: StaffUser, input: NewPost): Write {
  return {
    label: t('boards.postNamed', { title: input.title }),
    text: input.body,
    subjectId: id,
    request: { via: 'http', method: 'POST', path: '/posts', body: { ...input, id } },
    effects: [effect.add(postRecords, buildPost(input, { id, author, now: new Date() }))],
  };
}

export function addReply(id: string, author: StaffUser, post: Post, body: string): Write {
  const reply = buildReply(post, body, { id, author, now: new Date() });
  return {
    label: t('boards.replyTo', { title: post.title }),
    text: body,
    subjectId: id,
    needs: [post.id],
    request: { via: 'http', method: 'POST', path: `/posts/${post.id}/replies`, body: { id, body } },
    effects: [effect.add(replyRecords, reply)],
  };
}
