import { useEffect } from 'react';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { onForeground } from '@/services/foreground';
import type { Services } from '@/services/services';
import { myLocationStore } from '@/store/myLocation';
import { lookout } from '../lookout';
import { keepTracking } from '../tracking';
import { msBetween, trail } from '../trail';

/**
 * The screens' fix is from when the app was last open, and indoors no new one may come. A warning's
 * distance and an emergency's place must not go by that while the task has had a later one.
 */
function adoptLatestFix(services: Services): void {
  const myLocation = services.stores.get(myLocationStore);
  const { fix } = myLocation.getState();
  const { latest } = trail(services);
  if (fix && latest && msBetween(fix, latest) >= 0) myLocation.setState({ fix: latest });
}

/** Hands the lookout the fixes that come while the app is open, and keeps the background task running. */
export function useLookout(): void {
  const services = useServices();
  const { alertRadiusM } = useMe();

  useEffect(() => keepTracking(services), [services]);

  useEffect(() => {
    adoptLatestFix(services);
    return onForeground(() => adoptLatestFix(services));
  }, [services]);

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
