import { useEffect } from 'react';
import type { PlayerProps, VideoAdapter } from '@/device/video/types';

export interface TestVideo extends VideoAdapter {
  /** The addresses of the streams that hold a decoder now. */
  playing: () => string[];
  cut: (url: string) => void;
}

export function createTestVideo(): TestVideo {
  const players = new Set<PlayerProps>();

  function Player(props: PlayerProps): null {
    useEffect(() => {
      players.add(props);
      props.onPlayingChange(true);
      return () => void players.delete(props);
    }, [props]);
    return null;
  }

  return {
    Player,
    playing: () => [...players].map(({ url }) => url).sort(),
    cut: (url) => [...players].find((player) => player.url === url)?.onStop(),
  };
}
