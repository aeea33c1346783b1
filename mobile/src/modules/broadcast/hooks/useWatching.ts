import type { Broadcast } from '@muster/domain/calls/broadcast';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { Feed } from '@/modules/calls/peers/link';
import { MySeat, type Ending } from '@/modules/calls/peers/mySeat';

interface Watching extends Feed {
  ending?: Ending;
}

const WAITING: Feed = { status: 'connecting' };

function silence({ stream }: Feed): void {
  for (const track of stream?.getTracks() ?? []) {
    if (track.kind === 'audio') track.enabled = false;
  }
}

/** Holds a viewer's seat for as long as the component is mounted. */
export function useWatching({ id, channelId }: Broadcast, hasSound: boolean): Watching {
  const services = useServices();
  const [watching, setWatching] = useState<Watching>(WAITING);

  useEffect(
    () => (hasSound ? services.device.webrtc.routeSound('video') : undefined),
    [services, hasSound],
  );

  useEffect(() => {
    const seat = new MySeat(
      services,
      { kind: 'broadcast', channelId, callId: id },
      {
        sends: null,
        onChange({ peers: [host], relay }) {
          const feed = relay ?? host ?? WAITING;
          if (!hasSound) silence(feed);
          setWatching(feed);
        },
        onEnd: (ending) => setWatching({ ...WAITING, ending }),
      },
    );
    return () => seat.leave();
  }, [services, id, channelId, hasSound]);

  return watching;
}
