import type { ReactNode } from 'react';
import { Loading } from '@/components/ui/Placeholders';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { RecorderDenied } from './RecorderDenied';

/** Asks for the camera. Until it is allowed, the way to allow it stands in for the children. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  const { permission, ask } = useCameraPermission();
  if (!permission) return <Loading />;
  if (permission === 'granted') return children;
  return <RecorderDenied recorder="camera" onAsk={permission === 'askable' ? ask : undefined} />;
}
