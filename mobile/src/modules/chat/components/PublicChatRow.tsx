import { isStaff } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatsCircleIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useUnreadMessageCount } from '../hooks/useChats';

/** A resident's way to the public channels. Staff have the Chat tab. */
export function PublicChatRow(): ReactElement | null {
  const me = useMe();
  const count = useUnreadMessageCount();
  if (isStaff(me)) return null;
  return (
    <Row
      icon={ChatsCircleIcon}
      title={t('chat.publicTitle')}
      detail={count > 0 ? t('chat.unread', { count }) : t('chat.publicDetail')}
      onPress={() => router.push('/chat/public')}
    />
  );
}
