import type { Post } from '@muster/domain/boards/post';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordTitle } from '@/components/ui/RecordTitle';
import { Text } from '@/components/ui/Text';
import { useByline } from '@/modules/conversations/hooks/useWording';
import { spacing, themed } from '@/styles/theme';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { PostPills } from './PostPills';

export function PostBody({ post }: { post: Post }): ReactElement {
  return (
    <View style={useStyles().post}>
      <View>
        <RecordTitle title={post.title} role="heading" />
        <Text variant="detail" color="muted">
          {joinParts(useByline(post), formatMoment(post.createdAt))}
        </Text>
      </View>
      <Text selectable>{post.body}</Text>
      <PostPills post={post} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  post: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
