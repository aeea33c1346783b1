import { isStaff } from '@muster/domain/accounts/roles';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { NotePencilIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { ChatList } from '../components/ChatList';

/** Asks where to talk about an object: in a new group, or in a chat that exists. */
export function StartChatScreen(): ReactElement {
  const { objectId } = useLocalSearchParams<{ objectId: string }>();
  const me = useMe();
  const object = useRecord(objectRecords, objectId);
  if (!object || !isStaff(me)) return <NotFoundScreen />;

  return (
    <Screen kind="form" title={t('chat.about', { title: object.title })} body="fixed">
      <ChatList
        onOpen={(id) => router.replace(`/chat/${id}?objectId=${object.id}`)}
        header={
          <Row
            icon={NotePencilIcon}
            iconColor="action"
            title={t('chat.new')}
            detail={t('chat.newAboutObject')}
            onPress={() => router.replace(`/chat/new?objectId=${object.id}`)}
          />
        }
      />
    </Screen>
  );
}
