import { broadcastRecords, type Broadcast } from '@muster/domain/calls/broadcast';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BroadcastIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { Frame, Stage, StageRow } from '@/modules/calls/components/Stage';
import { goBack } from '@/utils/goBack';
import { BroadcastPlayer } from '../components/BroadcastPlayer';
import { LivePills } from '../components/LivePills';

function Live({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const isFocused = useIsFocused();
  useKeepAwake('watching', isFocused);
  return (
    <>
      <StageRow>
        <LivePills broadcast={broadcast} />
      </StageRow>
      <Frame>{isFocused && <BroadcastPlayer broadcast={broadcast} isFullScreen />}</Frame>
      <Text variant="label" color="muted" centered>
        {t('broadcast.isLive', { name: broadcast.hostName })}
      </Text>
    </>
  );
}

/** A push can open this screen before the copy has heard of the broadcast. */
function NotLive({ id }: { id: string }): ReactElement {
  const { sync } = useServices();
  const isOffline = useIsOffline();
  const { isPending } = useQuery({
    queryKey: ['caught up for broadcast', id],
    queryFn: () => sync.catchUp().then(() => true),
    gcTime: 0,
  });
  if (isPending) return <Loading />;
  return (
    <Empty
      icon={BroadcastIcon}
      title={t(isOffline ? 'broadcast.couldNotWatch' : 'broadcast.ended')}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}

export function WatchScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const broadcast = useRecord(broadcastRecords, id);
  return (
    <Stage title={broadcast?.channelName ?? t('broadcast.title')}>
      {broadcast ? <Live broadcast={broadcast} /> : <NotLive id={id} />}
    </Stage>
  );
}
