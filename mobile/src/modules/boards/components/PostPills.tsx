import type { Post } from '@muster/domain/boards/post';
import type { ReactElement } from 'react';
import { ChatCircleIcon, PushPinIcon, SparkleIcon } from '@/components/ui/icons';
import { PendingPill } from '@/components/ui/PendingPill';
import { Pill, PillRow } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import type { Local } from '@/store/records';
import { useUnreadPart } from '../hooks/useUnreadPosts';

export function PostPills({ post }: { post: Local<Post> }): ReactElement | null {
  const { pinned, pendingLocal, replyCount: count } = post;
  const unread = useUnreadPart()(post);
  if (!unread && !pinned && !pendingLocal && count === 0) return null;
  return (
    <PillRow>
      {unread && (
        <Pill
          tone="action"
          icon={SparkleIcon}
          label={t(unread === 'post' ? 'boards.unread' : 'boards.newReplies')}
        />
      )}
      {pendingLocal && <PendingPill />}
      {pinned && <Pill tone="info" icon={PushPinIcon} label={t('boards.pinned')} />}
      {count > 0 && (
        <Pill tone="muted" icon={ChatCircleIcon} label={t('boards.replies', { count })} />
      )}
    </PillRow>
  );
}
