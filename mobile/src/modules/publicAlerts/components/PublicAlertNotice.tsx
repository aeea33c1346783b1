import { isStaff } from '@muster/domain/accounts/roles';
import { isInside } from '@muster/domain/geometry/distance';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { MegaphoneIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSteadyPosition } from '@/modules/map/hooks/useOrigin';
import { joinParts } from '@/utils/joinParts';
import { useHowFar, usePublicAlerts } from '../hooks/usePublicAlerts';

/** On a resident's map: the alert whose area they are in, or else the newest. */
export function PublicAlertNotice(): ReactElement | null {
  const alerts = usePublicAlerts();
  const position = useSteadyPosition();
  const alert = alerts.find(({ area }) => position && isInside(position, area)) ?? alerts[0];
  const howFar = useHowFar(alert?.area);
  if (isStaff(useMe()) || !alert) return null;

  const route = alerts.length > 1 ? '/public-alerts' : `/public-alerts/${alert.id}`;
  return (
    <Banner
      shape="floating"
      tone="info"
      icon={MegaphoneIcon}
      message={joinParts(alert.title, howFar)}
      action={{ label: t('publicAlerts.read'), onPress: () => router.push(route) }}
    />
  );
}
