import { useState, type ReactElement } from 'react';
import type { Fit } from '@/device/video/types';
import { useServices } from '@/hooks/useServices';
import { useTimeout } from '@/hooks/useTimeout';
import { SILENCE_MS } from '../hooks/useSignal';
import { StateBadge } from './StateBadge';

export interface PictureProps {
  url: string;
  fit: Fit;
  onLost: () => void;
}

export function Stream({ url, fit, onLost }: PictureProps): ReactElement {
  const { Player } = useServices().device.video;
  const [isPlaying, setPlaying] = useState(false);
  useTimeout(!isPlaying, SILENCE_MS, onLost);
  return (
    <>
      <Player url={url} fit={fit} onPlayingChange={setPlaying} onStop={onLost} />
      <StateBadge state={isPlaying ? 'live' : 'connecting'} />
    </>
  );
}
