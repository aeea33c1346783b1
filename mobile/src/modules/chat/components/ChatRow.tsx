import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { BellSlashIcon } from '@/components/ui/icons';
import { PendingPill } from '@/components/ui/PendingPill';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { describePastCall } from '@/modules/calls/wording';
import { formatClock, formatDay } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import type { Chat } from '../hooks/useChats';
import { ChannelTile } from './ChannelTile';

function usePreview({ latest }: Chat): string {
  const me = useMe();
  const nameOf = useDepartmentName();
  if (!latest) return t('chat.noMessages');
  if (latest.call) return describePastCall(latest.call);
  const { authorId, authorName, authorDeptId, text } = latest;
  const author = authorId === me.id ? t('chat.you') : (authorName ?? nameOf(authorDeptId));
  return `${author}: ${text || t('chat.photo')}`;
}

function Standing({ chat: { latest, muted, unread } }: { chat: Chat }): ReactElement | null {
  if (latest?.pendingLocal) {
    return <PendingPill />;
  }
  if (muted) {
    const label = joinParts(t('chat.muted'), unread > 0 && String(unread));
    return <Pill tone="muted" icon={BellSlashIcon} label={label} />;
  }
  if (unread === 0) return null;
  return (
    <View aria-label={t('chat.unread', { count: unread })}>
      <Badge count={unread} />
    </View>
  );
}

export function ChatRow({ chat, onPress }: { chat: Chat; onPress: () => void }): ReactElement {
  const sentAt = chat.latest?.sentAt;
  return (
    <Row
      leading={<ChannelTile channel={chat} />}
      title={chat.name}
      detail={usePreview(chat)}
      detailLines={1}
      onPress={onPress}
      trailing={
        <>
          {!!sentAt && (
            <Text variant="detail" color="muted">
              {isToday(sentAt) ? formatClock(sentAt) : formatDay(sentAt)}
            </Text>
          )}
          <Standing chat={chat} />
        </>
      }
    />
  );
}
