import { broadcastRecords, type Broadcast } from '@muster/domain/calls/broadcast';
import { videoSourceRecords, type VideoSource } from '@muster/domain/connectors/videoSource';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { joinParts } from '@/utils/joinParts';

interface BroadcastItem {
  kind: 'broadcast';
  id: string;
  name: string;
  live: true;
  broadcast: Broadcast;
}

export type WallItem = BroadcastItem | VideoSource;

const KIND_RANKS = { broadcast: 0, drone: 1, camera: 2 };
const names = new Intl.Collator(undefined, { numeric: true });

function inWallOrder(a: WallItem, b: WallItem): number {
  return (
    Number(b.live) - Number(a.live) ||
    KIND_RANKS[a.kind] - KIND_RANKS[b.kind] ||
    names.compare(a.name, b.name)
  );
}

function toItem(broadcast: Broadcast): BroadcastItem {
  const name = joinParts(broadcast.hostName, broadcast.channelName);
  return { kind: 'broadcast', id: broadcast.id, name, live: true, broadcast };
}

/** Others' broadcasts, then drones, then cameras, with those out of service last. */
export function useWallItems(): WallItem[] {
  const myId = useMe().id;
  const broadcasts = useRecords(broadcastRecords);
  const sources = useRecords(videoSourceRecords);
  return useMemo(() => {
    const watchable = broadcasts.filter(({ hostId }) => hostId !== myId);
    return [...watchable.map(toItem), ...sources].sort(inWallOrder);
  }, [broadcasts, sources, myId]);
}
