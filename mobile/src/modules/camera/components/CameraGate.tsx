import type { ReactNode } from 'react';
import { VideoCameraIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useStored } from '@/hooks/useStored';
import { lineStore } from '@/modules/calls/line';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { RecorderDenied } from './RecorderDenied';

/** Asks for the camera. Until it is allowed, the way to allow it stands in for the children. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  const { permission, ask } = useCameraPermission();
  // Opening the camera a second time would freeze the picture that a call is sending.
  const isInUse = useStored(lineStore, ({ line }) => !!line?.myStream && line.isCameraOn);

  if (isInUse) {
    return (
      <Empty
        icon={VideoCameraIcon}
        title={t('calls.cameraInUse')}
        message={t('calls.cameraInUseMessage')}
      />
    );
  }
  if (!permission) return <Loading />;
  if (permission === 'granted') return children;
  return <RecorderDenied recorder="camera" onAsk={permission === 'askable' ? ask : undefined} />;
}
