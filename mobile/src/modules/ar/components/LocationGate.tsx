import type { LatLng } from '@muster/domain/geometry/schema';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { GpsIcon, GpsSlashIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { useSteadyPosition } from '@/modules/map/hooks/useOrigin';
import { askForLocation } from '@/services/myLocation';
import { myLocationStore } from '@/store/myLocation';

/** Labels follow a walk, but not the jitter of a phone that stands still. */
const STEP_M = 3;

export function LocationGate({
  children,
}: {
  children: (position: LatLng) => ReactNode;
}): ReactNode {
  const services = useServices();
  const access = useStored(myLocationStore, (location) => location.access);
  const position = useSteadyPosition(STEP_M);

  if (!access) return <Loading />;
  if (access.permission !== 'granted') {
    return (
      <Empty
        icon={GpsSlashIcon}
        title={t('ar.locationOff')}
        message={t('ar.locationOffMessage')}
        action={{
          label: t(access.permission === 'denied' ? 'common.openSettings' : 'ar.allowLocation'),
          onPress: () => askForLocation(services).catch(services.device.reportError),
        }}
      />
    );
  }
  if (!access.isPrecise) {
    return (
      <Empty
        icon={GpsIcon}
        title={t('ar.approximate')}
        message={t('ar.approximateMessage')}
        action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (position) return children(position);
  return <Empty icon={GpsIcon} title={t('ar.locating')} message={t('ar.locatingMessage')} />;
}
