import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { useQuery } from '@tanstack/react-query';
import { useIsCopyLoaded } from '@/hooks/useIsCopyLoaded';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { connectionStore, freshnessStore } from '@/store/connection';
import type { Local } from '@/store/records';

interface FoundObject {
  object: Local<MapObject> | undefined;
  isLoading: boolean;
}

/** From the phone's copy, or from the server while that copy lacks some objects. */
export function useObject(id: string): FoundObject {
  const { api } = useServices();
  const held = useRecord(objectRecords, id);
  const isLoaded = useIsCopyLoaded();
  const isConnecting = useStored(connectionStore, ({ status }) => status === 'connecting');
  const isCopyWhole = useStored(freshnessStore, (copy) => copy.isCaughtUp && !copy.hasOverflowed);
  const needsServer = !held && !isCopyWhole;
  const path = `/objects/${encodeURIComponent(id)}`;
  const { data, isPending, isError } = useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => (await api.get<MapObject>(path, { signal })).data,
    enabled: needsServer,
    gcTime: 0,
  });

  if (needsServer) return { object: isError ? undefined : data, isLoading: isPending || !isLoaded };
  return { object: held, isLoading: !held && (isConnecting || !isLoaded) };
}
