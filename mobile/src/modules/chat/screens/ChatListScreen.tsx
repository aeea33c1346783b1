import { isStaff } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { ArchiveIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { ChatList } from '../components/ChatList';

/** A tab for staff. Residents reach it from More, and find the public channels in it. */
export function ChatListScreen(): ReactElement {
  const isTab = isStaff(useMe());
  const add = { label: t('chat.new'), onPress: () => router.push('/chat/new') };
  return (
    <Screen
      kind={isTab ? 'tab' : 'page'}
      title={t(isTab ? 'chat.title' : 'chat.publicTitle')}
      body="fixed"
      add={isTab ? add : undefined}
      actions={
        <IconButton
          icon={ArchiveIcon}
          label={t('chat.closedChats')}
          onPress={() => router.push('/chat/closed')}
        />
      }
    >
      <ChatList onOpen={(id) => router.push(`/chat/${id}`)} />
    </Screen>
  );
}
