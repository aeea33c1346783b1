import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { CameraGate } from '@/modules/camera/components/CameraGate';
import { ArView } from '../components/ArView';
import { CompassGate } from '../components/CompassGate';
import { LocationGate } from '../components/LocationGate';

export function ArScreen(): ReactElement {
  // The view holds the camera and the sensors for as long as it is mounted.
  const isOnScreen = useIsOnScreen();
  return (
    <Screen title={t('ar.title')} body="fixed">
      <CompassGate>
        <LocationGate>
          {(position) => <CameraGate>{isOnScreen && <ArView position={position} />}</CameraGate>}
        </LocationGate>
      </CompassGate>
    </Screen>
  );
}
