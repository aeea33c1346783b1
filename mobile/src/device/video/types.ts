import type { ComponentType } from 'react';

export type Fit = 'cover' | 'contain';

export interface PlayerProps {
  url: string;
  fit: Fit;
  /** False again while the stream stalls. */
  onPlayingChange: (isPlaying: boolean) => void;
  /** The stream cannot be played, or has ended. */
  onStop: () => void;
}

export interface VideoAdapter {
  /** Plays HLS without sound over its parent, and holds a decoder for as long as it is mounted. */
  Player: ComponentType<PlayerProps>;
}
