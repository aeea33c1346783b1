import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { stopAll } from '@/services/subscriptions';
import { connectionStore } from '@/store/connection';
import { myLocationStore } from '@/store/myLocation';
import { sessionStore } from '@/store/session';
import { positionUploader } from '../uploader';

/** Offers the newest fix as it arrives, when sharing goes on, and when an outage ends. */
export function useShareMyPosition(): void {
  const services = useServices();
  useEffect(() => {
    const { stores } = services;
    const uploader = positionUploader(services);

    function offerNewest(): void {
      const { fix } = stores.get(myLocationStore).getState();
      if (fix) void uploader.offer(fix);
    }

    offerNewest();
    return stopAll(
      stores.get(myLocationStore).subscribe(offerNewest),
      stores.get(sessionStore).subscribe(offerNewest),
      stores.get(connectionStore).subscribe(offerNewest),
    );
  }, [services]);
}
