import { alertReadingRecords, alertRecords } from '@muster/domain/alerts/alert';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useStored } from '@/hooks/useStored';
import { newestFirst } from '@/utils/newestFirst';
import { serverAlerts } from '../feed';
import { localAlertsStore, type ShownAlert } from '../localAlerts';

/** Newest first. */
export function useAlerts(): ShownAlert[] {
  const { language } = useMe();
  const local = useStored(localAlertsStore, ({ alerts }) => alerts);
  const shared = useRecords(alertRecords);
  const readings = useRecords(alertReadingRecords);
  return useMemo(
    () => newestFirst([...local, ...serverAlerts({ local, shared, readings, language })]),
    [local, shared, readings, language],
  );
}

export function useUnreadAlertCount(): number {
  return useAlerts().filter(({ isRead }) => !isRead).length;
}
