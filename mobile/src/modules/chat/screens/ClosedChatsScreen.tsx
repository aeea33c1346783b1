import type { Channel } from '@muster/domain/chat/channel';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { ArchiveIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { formatDay } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { ChannelTile } from '../components/ChannelTile';

export function ClosedChatsScreen(): ReactElement {
  const channels = useFetchedList<Channel>('/channels?closed=true');
  return (
    <Screen title={t('chat.closedChats')} body="fixed">
      <List
        {...channels}
        empty={{
          icon: ArchiveIcon,
          title: t('chat.noneClosed'),
          message: t('chat.noneClosedMessage'),
        }}
        renderItem={(channel) => (
          <Row
            leading={<ChannelTile channel={channel} />}
            title={channel.name}
            detail={joinParts(t(`chat.scopes.${channel.scope}`), formatDay(channel.createdAt))}
            onPress={() => router.push(`/chat/${channel.id}`)}
          />
        )}
      />
    </Screen>
  );
}
