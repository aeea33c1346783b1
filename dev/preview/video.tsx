import type { ReactElement } from 'react';
import type { PlayerProps, VideoAdapter } from '@/device/video/types';

/** A browser that cannot play HLS reports an error, as it would for a dead stream. */
function Player({ url, fit, onPlayingChange, onStop }: PlayerProps): ReactElement {
  return (
    <video
      src={url}
      crossOrigin="anonymous"
      autoPlay
      muted
      playsInline
      onPlaying={() => onPlayingChange(true)}
      onWaiting={() => onPlayingChange(false)}
      onEnded={onStop}
      onError={onStop}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

export const previewVideo: VideoAdapter = { Player };
