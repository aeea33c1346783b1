import type { ReactElement } from 'react';
import { useServices } from '@/hooks/useServices';
import type { Line } from '../line';

export function MyPicture({
  line,
  isOnTop,
}: {
  line: Line;
  isOnTop?: boolean;
}): ReactElement | null {
  const { StreamView } = useServices().device.webrtc;
  if (!line.myStream) return null;
  return (
    <StreamView
      stream={line.myStream}
      fit="cover"
      isMirrored={line.facing === 'front'}
      isOnTop={isOnTop}
    />
  );
}
