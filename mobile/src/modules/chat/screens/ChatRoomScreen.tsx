import { incidentRecords } from '@muster/domain/incidents/incident';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatsCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { Unavailable } from '@/modules/conversations/components/Unavailable';
import { Room } from '../components/Room';
import { useJoinedChannel } from '../hooks/useJoinedChannel';

export function ChatRoomScreen(): ReactElement {
  const { id, objectId } = useLocalSearchParams<{ id: string; objectId?: string }>();
  const { channel, error, retry } = useJoinedChannel(id);
  const incident = useRecord(incidentRecords, id);
  if (channel) return <Room key={id} channel={channel} objectId={objectId} />;

  const openIncident = {
    label: t('chat.openIncident'),
    onPress: () => router.dismissTo(`/incidents/${id}`),
  };
  return (
    <Unavailable
      title={t('chat.title')}
      error={error}
      onRetry={retry}
      missing={{
        icon: ChatsCircleIcon,
        title: t('chat.notMember'),
        message: t(incident ? 'chat.notInIncident' : 'chat.notMemberMessage'),
        action: incident && openIncident,
      }}
    />
  );
}
