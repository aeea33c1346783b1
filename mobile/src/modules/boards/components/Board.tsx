import type { BoardScope, Post } from '@muster/domain/boards/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { NewspaperIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useByline } from '@/modules/conversations/hooks/useWording';
import { formatDay } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useBoard } from '../hooks/useBoard';
import { PostPills } from './PostPills';

function PostRow({ post }: { post: Post }): ReactElement {
  return (
    <Row
      title={post.title}
      detail={joinParts(useByline(post), formatDay(post.createdAt))}
      onPress={() => router.push(`/boards/${post.id}`)}
    >
      <Group>
        <Text variant="detail" numberOfLines={2}>
          {post.body}
        </Text>
        <PostPills post={post} />
      </Group>
    </Row>
  );
}

export function Board({ scope }: { scope: BoardScope }): ReactElement {
  return (
    <List
      {...useBoard(scope)}
      empty={{ icon: NewspaperIcon, title: t('boards.none'), message: t(`boards.noneIn.${scope}`) }}
      renderItem={(post) => <PostRow post={post} />}
    />
  );
}
