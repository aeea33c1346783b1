import { mayRemove, type Post, type Reply } from '@muster/domain/boards/post';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { PendingPill } from '@/components/ui/PendingPill';
import { Text } from '@/components/ui/Text';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useByline } from '@/modules/conversations/hooks/useWording';
import type { Local } from '@/store/records';
import { spacing, themed } from '@/styles/theme';
import { formatMoment } from '@/utils/formatTime';

interface Props {
  post: Post;
  reply: Local<Reply>;
  onRemoved: () => void;
}

export function ReplyRow({ post, reply, onRemoved }: Props): ReactElement {
  const styles = useStyles();
  const byline = useByline(reply);
  const confirm = useConfirm();
  const removal = useOnlineAction((api, id: string) =>
    api.delete(`/replies/${id}`).then(onRemoved),
  );
  const isRemovable = mayRemove(useMe(), post, reply) && !reply.pendingLocal;

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('boards.removeReplyTitle', { byline }),
      message: t('boards.removeReplyMessage'),
      action: t('common.remove'),
    });
    if (isConfirmed) removal.mutate(reply.id);
  }

  return (
    <View style={styles.reply}>
      <View style={styles.heading}>
        <InitialsTile name={reply.authorName ?? byline} />
        <TitleAndDetail title={byline} detail={formatMoment(reply.createdAt)} />
        {reply.pendingLocal && <PendingPill />}
        {isRemovable && (
          <IconButton
            icon={TrashIcon}
            color="muted"
            label={t('boards.removeReply', { byline })}
            onPress={remove}
          />
        )}
      </View>
      <Text selectable>{reply.body}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  reply: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
