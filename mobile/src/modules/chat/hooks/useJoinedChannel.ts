import { channelRecords, joinEvent, type Channel } from '@muster/domain/chat/channel';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { isRefusal } from '@/services/failure';
import { connectedEvent } from '@/services/socket';

interface Joined {
  channel: Channel | undefined;
  error: Error | null;
  retry: () => void;
}

/** An open channel comes from the copy. For any other, `join` tells if it is closed or not ours. */
export function useJoinedChannel(channelId: string): Joined {
  const { socket } = useServices();
  const isOffline = useIsOffline();
  const kept = useRecord(channelRecords, channelId);
  const { data, error, refetch } = useQuery({
    // It asks again when the channel leaves the copy.
    queryKey: [joinEvent.name, channelId, kept !== undefined],
    queryFn: () => socket.ask(joinEvent, { channelId }),
    gcTime: 0,
  });
  useEffect(() => socket.on(connectedEvent, () => void refetch()), [socket, refetch]);

  const isConnecting = !isOffline && !socket.isConnected();
  return {
    channel: kept ?? (isRefusal(error) ? undefined : data),
    error: isConnecting ? null : error,
    retry: () => void refetch(),
  };
}
