import { isStaff } from '@muster/domain/accounts/roles';
import type { Channel } from '@muster/domain/chat/channel';
import { useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { AboveKeyboard } from '@/components/layouts/AboveKeyboard';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { DotsThreeIcon, LockIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { WatchBanner } from '@/modules/broadcast/components/WatchBanner';
import { CallButtons } from '@/modules/calls/components/CallButtons';
import { JoinBanner } from '@/modules/calls/components/JoinBanner';
import { useMarkRead } from '@/modules/conversations/hooks/useMarkRead';
import { useChats } from '../hooks/useChats';
import { useTranscript } from '../hooks/useTranscript';
import type { Line } from '../transcript';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { RoomMenu } from './RoomMenu';

interface Props {
  channel: Channel;
  /** An object whose card starts out in the composer. */
  objectId?: string;
}

export function Room({ channel, objectId }: Props): ReactElement {
  const { id, name, closed } = channel;
  const me = useMe();
  const transcript = useTranscript(id);
  const list = useRef<FlatList<Line>>(null);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const { lastSeq = 0, unread = 0 } = useChats().find((chat) => chat.id === id) ?? {};
  useMarkRead({ id, path: `/channels/${id}`, name, lastSeq, isUnread: unread > 0 });

  const count = transcript.items.filter(({ entry }) => entry?.state === 'waiting').length;
  const offlineMessage = count > 0 ? t('chat.willSend', { count }) : t('chat.offline');

  return (
    <Screen
      title={name}
      isCrowded
      body="fixed"
      banner={<ConnectionBanner offlineMessage={offlineMessage} />}
      top={
        <>
          <JoinBanner channelId={id} />
          <WatchBanner channelId={id} />
        </>
      }
      actions={
        <>
          <CallButtons channel={channel} />
          <IconButton
            icon={DotsThreeIcon}
            label={t('common.moreActions')}
            onPress={() => setMenuOpen(true)}
          />
        </>
      }
    >
      <AboveKeyboard>
        <MessageList ref={list} transcript={transcript} isClosed={closed} />
        {isStaff(me) && !closed ? (
          <MessageComposer
            channel={channel}
            author={me}
            firstObjectId={objectId}
            onSent={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        ) : (
          <Banner
            shape="strip"
            tone="muted"
            icon={LockIcon}
            message={t(closed ? 'chat.isClosed' : 'chat.readOnly')}
          />
        )}
      </AboveKeyboard>
      {isMenuOpen && <RoomMenu channel={channel} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
