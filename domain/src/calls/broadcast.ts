import type { RecordKind } from '../sync/feed';

export interface Broadcast {
  id: string;
  channelId: string;
  channelName: string;
  hostId: string;
  hostName: string;
  startedAt: string;
  viewerCount: number;
}

/** Phones keep the broadcasts that are live now in their channels. */
export const broadcastRecords: RecordKind<Broadcast> = { name: 'broadcast' };

/** Without a relay the host's phone sends one stream to each viewer. */
export const MOST_DIRECT_VIEWERS = 6;
