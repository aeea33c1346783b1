import { isInForce, publicAlertRecords, type PublicAlert } from '@muster/domain/alerts/publicAlert';
import { isInside } from '@muster/domain/geometry/distance';
import type { Geometry } from '@muster/domain/geometry/schema';
import { useMemo } from 'react';
import { t } from '@/configs/translations';
import { useWayTo } from '@/hooks/useMyFix';
import { useRecords } from '@/hooks/useRecords';
import { useServerNow } from '@/hooks/useServerNow';
import { useStored } from '@/hooks/useStored';
import { myLocationStore } from '@/store/myLocation';
import { newestFirst } from '@/utils/newestFirst';

/** Those in force, newest first. */
export function usePublicAlerts(): PublicAlert[] {
  const alerts = useRecords(publicAlertRecords);
  const now = useServerNow();
  return useMemo(() => newestFirst(alerts.filter((alert) => isInForce(alert, now))), [alerts, now]);
}

/** "600 m east of you", or that the user is inside. Null without a position. */
export function useHowFar(area: Geometry | undefined): string | null {
  const way = useWayTo(area);
  const isWithin = useStored(myLocationStore, ({ fix }) => !!fix && !!area && isInside(fix, area));
  if (isWithin) return t('publicAlerts.inside');
  return way && t('publicAlerts.away', { way });
}

/** For an entry in the Alerts feed. Null unless it is a public alert. */
export function useHowFarIsAlert(id: string): string | null {
  return useHowFar(useRecords(publicAlertRecords).find(({ alertId }) => alertId === id)?.area);
}
