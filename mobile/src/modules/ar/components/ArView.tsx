import type { LatLng } from '@muster/domain/geometry/schema';
import type { ReactElement } from 'react';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { CameraFeed } from '@/modules/camera/components/CameraFeed';
import { useSurroundings } from '../hooks/useSurroundings';
import { Overlay } from './Overlay';

export function ArView({ position }: { position: LatLng }): ReactElement {
  const surroundings = useSurroundings(position);
  useKeepAwake('ar');
  return (
    <CameraFeed>
      <Overlay surroundings={surroundings} />
    </CameraFeed>
  );
}
