import { channelRecords, joinEvent, type Channel } from '@muster/domain/chat/channel';
import { useQuery } from '@tanstack/react-query';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { isRefusal } from '@/services/failure';
import type { Services } from '@/services/services';

interface Joined {
  channel: Channel | undefined;
  error: Error | null;
  retry: () => void;
}

async function join({ socket, api }: Services, channelId: string): Promise<Channel> {
  if (socket.isConnected()) return socket.ask(joinEvent, { channelId });
  return (await api.get<Channel>(`/channels/${encodeURIComponent(channelId)}`)).data;
}

/** An open channel comes from the copy. For any other, `join` tells if it is closed or not ours. */
export function useJoinedChannel(channelId: string): Joined {
  const services = useServices();
  const kept = useRecord(channelRecords, channelId);
  const { data, error, refetch } = useQuery({
    // It asks again when the channel leaves the copy.
    queryKey: [joinEvent.name, channelId, kept !== undefined],
    queryFn: () => join(services, channelId),
    gcTime: 0,
  });
  return {
    channel: kept ?? (isRefusal(error) ? undefined : data),
    error,
    retry: () => void refetch(),
  };
}
