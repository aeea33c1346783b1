import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { announceAlerts } from '../announcer';
import { markRead } from '../feed';
import { keepRegisteredForPush } from '../push';

/** Brings alerts to the system's tray, and opens what a tapped notification is about. */
export function useNotifications(): void {
  const services = useServices();

  useEffect(() => {
    announceAlerts(services);
    return keepRegisteredForPush(services);
  }, [services]);

  useEffect(
    () =>
      services.device.notifications.onTap(({ link, alertId }) => {
        if (alertId) markRead(services, [alertId]);
        router.navigate(link);
      }),
    [services],
  );
}
