import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { CompassIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';

export function CompassGate({ children }: { children: ReactNode }): ReactNode {
  const { compass } = useServices().device;
  const [isAvailable, setAvailable] = useState<boolean | null>(null);
  useEffect(() => {
    compass.isAvailable().then(setAvailable, () => setAvailable(false));
  }, [compass]);

  if (isAvailable === null) return <Loading />;
  if (isAvailable) return children;
  return (
    <Empty
      icon={CompassIcon}
      title={t('ar.noCompass')}
      message={t('ar.noCompassMessage')}
      action={{ label: t('ar.openNearby'), onPress: () => router.replace('/nearby') }}
    />
  );
}
