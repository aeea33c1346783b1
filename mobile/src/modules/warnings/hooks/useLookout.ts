import { useEffect } from 'react';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { myLocationStore } from '@/store/myLocation';
import { lookout } from '../lookout';
import { keepTracking } from '../tracking';

/** Hands the lookout the fixes that come while the app is open, and keeps the background task running. */
export function useLookout(): void {
  const services = useServices();
  const { alertRadiusM } = useMe();

  useEffect(() => keepTracking(services), [services]);

  useEffect(() => {
    const myLocation = services.stores.get(myLocationStore);
    function see(): void {
      const { fix } = myLocation.getState();
      if (fix) lookout(services).see(fix).catch(services.device.reportError);
    }
    see();
    return myLocation.subscribe((now, before) => now.fix !== before.fix && see());
  }, [services]);

  useEffect(() => lookout(services).review(), [services, alertRadiusM]);
}
