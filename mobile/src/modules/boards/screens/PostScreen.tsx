import { isStaff } from '@muster/domain/accounts/roles';
import { newReplySchema, type Post, type Reply } from '@muster/domain/boards/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { AboveKeyboard } from '@/components/layouts/AboveKeyboard';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { ChatCircleIcon, NewspaperIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { Composer } from '@/modules/conversations/components/Composer';
import { Unavailable } from '@/modules/conversations/components/Unavailable';
import { WhoReads } from '@/modules/conversations/components/WhoReads';
import { useMarkRead } from '@/modules/conversations/hooks/useMarkRead';
import type { Local } from '@/store/records';
import { PostBody } from '../components/PostBody';
import { PostMenu } from '../components/PostMenu';
import { ReplyRow } from '../components/ReplyRow';
import { useThread } from '../hooks/useThread';
import { useUnreadPart } from '../hooks/useUnreadPosts';
import { addReply } from '../writes';

interface Props {
  post: Post;
  replies: Local<Reply>[];
  refresh: () => Promise<unknown>;
}

function ReplyComposer({ post }: { post: Post }): ReactElement | null {
  const { device } = useServices();
  const me = useMe();
  const save = useSave();
  if (!isStaff(me)) return null;
  return (
    <>
      <WhoReads shape="strip" readership={post} />
      <Composer
        subjectId={post.id}
        label={t('boards.reply')}
        schema={newReplySchema.shape.body}
        onSend={(body) => save(addReply(device.randomId(), me, post, body))}
      />
    </>
  );
}

function Thread({ post, replies, refresh }: Props): ReactElement {
  const { id, title, lastSeq } = post;
  const isUnread = useUnreadPart()(post) !== null;
  useMarkRead({ id, path: `/posts/${id}`, name: title, lastSeq, isUnread });

  const list = useRef<FlashListRef<Local<Reply>>>(null);
  const myNewReplyId = replies.filter(({ pendingLocal }) => pendingLocal).at(-1)?.id;
  useEffect(() => {
    if (myNewReplyId) list.current?.scrollToEnd({ animated: true });
  }, [myNewReplyId]);

  return (
    <Screen title={t('boards.postHeader')} body="fixed" actions={<PostMenu post={post} />}>
      <AboveKeyboard>
        <List
          ref={list}
          items={replies}
          header={<PostBody post={post} />}
          refresh={refresh}
          empty={{ icon: ChatCircleIcon, title: t('boards.noReplies') }}
          renderItem={(reply) => <ReplyRow post={post} reply={reply} onRemoved={refresh} />}
        />
        <ReplyComposer post={post} />
      </AboveKeyboard>
    </Screen>
  );
}

export function PostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { post, replies, error, refresh } = useThread(id);
  if (post) return <Thread key={id} post={post} replies={replies} refresh={refresh} />;
  return (
    <Unavailable
      title={t('boards.postHeader')}
      error={error}
      onRetry={refresh}
      missing={{ icon: NewspaperIcon, title: t('boards.gone'), message: t('boards.goneMessage') }}
    />
  );
}
